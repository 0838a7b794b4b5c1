import { onlyOnPhones } from './onlyOnPhones.js';

/** @type {typeof import('./appleSignIn.js').appleSignIn} */
export const appleSignIn = { available: () => false, Button: onlyOnPhones, prove: onlyOnPhones };
