const APP_NAME = 'Recovery Tracker';

export const navigation = {
  getHelp: 'Get help',
  /** @param {string | undefined} title */
  pageTitle: (title) => (title ? `${title} · ${APP_NAME}` : APP_NAME),
};
