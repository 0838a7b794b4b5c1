export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  dismiss: 'Dismiss',
  save: 'Save',
  undo: 'Undo',
  retry: 'Try again',
  loading: 'Loading',
  search: 'Search',
  choose: 'Choose',
  noMatches: 'Nothing matches that.',
  today: 'Today',
  yesterday: 'Yesterday',
  notLoaded: 'This could not be loaded',
  failed: 'That did not work. Please try again.',
  cannotOpen: 'This device cannot open that',
  /** @param {string} url */
  openElsewhere(url) {
    const [, scheme, number] = /^(tel|sms):([^?&]+)/.exec(url) ?? [];
    if (!number) return `Try ${url.replace(/^mailto:/, '')} on another device.`;
    return `${scheme === 'tel' ? 'Call' : 'Text'} ${decodeURIComponent(number)} from any phone.`;
  },
  draft: {
    resumed: 'Your unsaved changes are back.',
    discard: 'Discard them',
    failed: 'This device could not keep a draft. Save before you leave this screen.',
  },
  leave: {
    title: 'Leave without saving?',
    message: 'What you have entered here will not be kept.',
    confirm: 'Leave',
    stay: 'Keep editing',
  },
  crashTitle: 'Something went wrong',
  crashMessage: 'It was nothing you did. What you have saved is still here.',
  /** @param {string} label */
  dateOf: (label) => `${label} date`,
  /** @param {string} label */
  timeOf: (label) => `${label} time`,
  /** @param {string} count @param {string} limit */
  countOfLimit: (count, limit) => `${count} / ${limit}`,
  /** @param {string} title @param {number} count */
  withUnread: (title, count) => `${title}, ${count} unread`,
};
