import { z } from 'zod';
import { tokenVerifier, vouchedEmail } from './identityTokens.js';
import { addressSetting } from './vendor.js';

/** @import { Identity } from './identityTokens.js' */

export const googleSettings = z.object({
  GOOGLE_CLIENT_IDS: z
    .string()
    .transform((list) => list.split(/[\s,;]+/).filter(Boolean))
    .default([]),
  GOOGLE_KEYS_URL: addressSetting('https://www.googleapis.com/oauth2/v3/certs'),
});

/** Sign in with Google. The app's library cannot set a nonce, so none is checked. */
export class Google {
  #now;
  #verify;

  /**
   * @param {z.output<typeof googleSettings>} settings
   * @param {() => number} now
   */
  constructor(settings, now) {
    this.#now = now;
    this.#verify = tokenVerifier({
      keysUrl: settings.GOOGLE_KEYS_URL,
      issuer: ['https://accounts.google.com', 'accounts.google.com'],
      audience: settings.GOOGLE_CLIENT_IDS,
    });
  }

  /**
   * @param {{ identityToken: string }} proof
   * @returns {Promise<Identity>}
   */
  async identify({ identityToken }) {
    const claims = await this.#verify(identityToken, this.#now());
    const email = vouchedEmail(claims, (address) => !!claims.hd || address.endsWith('@gmail.com'));
    return { subject: claims.sub, email, refreshToken: null };
  }
}
