import { onlyOnPhones } from './onlyOnPhones.js';

/** @type {typeof import('./push.js').push} */
export const push = {
  obstacle: () => 'browser',
  acceptInBackground() {},
  permission: onlyOnPhones,
  ask: onlyOnPhones,
  openSettings: onlyOnPhones,
  deviceToken: onlyOnPhones,
  forget: async () => {},
  onNewToken: onlyOnPhones,
  onTap: onlyOnPhones,
};
