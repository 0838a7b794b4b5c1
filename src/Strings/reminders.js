export const reminders = {
  title: 'Notifications',
  daily: 'Daily check-in reminder',
  dailyHint: 'Skipped on days you have already checked in.',
  time: 'Reminder time',
  /** @param {string} time */
  incomplete: (time) => `Enter the hour and minutes. Until then it stays at ${time}.`,
  alerts: 'Chat alerts are on',
  alertsDetail: 'For one-to-one messages. They never show who wrote or what was said.',
  /** @param {boolean} withReminders */
  off: (withReminders) => `${withReminders ? 'Reminders and chat' : 'Chat'} alerts are off here`,
  reasons: {
    askable: 'Allow notifications to get them. Their wording is discreet.',
    denied: 'To turn them on, open this app in your phone’s settings and allow notifications.',
    failed: 'This phone could not be connected for notifications. Check your connection.',
    browser: 'This browser cannot get notifications. They go to the phone app, once allowed there.',
    build: 'This version of the app cannot get notifications.',
    server: 'This service does not send notifications at the moment.',
  },
  allow: 'Allow notifications',
  openSettings: 'Open phone settings',
};
