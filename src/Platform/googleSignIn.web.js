import { onlyOnPhones } from './onlyOnPhones.js';

/** @type {typeof import('./googleSignIn.js').googleSignIn} */
export const googleSignIn = { available: () => false, Button: onlyOnPhones, prove: onlyOnPhones };
