import { onlyOnPhones } from './onlyOnPhones.js';

/** @type {typeof import('./purchases.js').purchases} */
export const purchases = {
  obstacle: () => 'browser',
  store: onlyOnPhones,
  customer: onlyOnPhones,
  plans: onlyOnPhones,
  buy: onlyOnPhones,
  restore: onlyOnPhones,
  setbackOf: onlyOnPhones,
  forget: async () => {},
};
