const NAMES = { apple: 'Apple', google: 'Google' };

/** @typedef {keyof typeof NAMES} Provider */

export const providers = {
  or: 'or',
  signingIn: 'Signing in',
  /** @param {Provider} provider */
  failed: (provider) =>
    `Signing in with ${NAMES[provider]} did not work. Try again, or use your e-mail address.`,
  /** @param {Provider[]} missing */
  notHere: (missing) =>
    `Sign-in with ${missing.map((provider) => NAMES[provider]).join(' or ')} is not available here. If you use it on a phone, enter the e-mail address shown in Settings there.`,
};
