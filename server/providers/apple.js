import { createPrivateKey, hash } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';
import { z } from 'zod';
import { IdentityRefused, tokenVerifier, vouchedEmail } from './identityTokens.js';
import { addressSetting, callVendor, fileSetting, VendorError } from './vendor.js';

/** @import { KeyObject } from 'node:crypto' */
/** @import { Identity } from './identityTokens.js' */

const ISSUER = 'https://appleid.apple.com';

/** The mailboxes that Apple hosts or relays. */
const HOSTED = /@(icloud\.com|me\.com|mac\.com|privaterelay\.appleid\.com|private\.icloud\.com)$/;

const credentials = {
  APPLE_CLIENT_ID: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
  APPLE_KEY_ID: z.string().optional(),
  APPLE_KEY_FILE: fileSetting('a Sign in with Apple key (.p8)', (pem) => {
    const key = createPrivateKey(pem);
    if (key.asymmetricKeyDetails?.namedCurve !== 'prime256v1') throw new Error('Not a P-256 key.');
    return key;
  }),
};

/** All four or none: without the key, a deleted account's token could not be revoked. */
export const appleSettings = z
  .object({ ...credentials, APPLE_URL: addressSetting(ISSUER) })
  .superRefine((/** @type {Record<string, unknown>} */ given, context) => {
    const names = Object.keys(credentials);
    const present = names.find((name) => given[name]);
    for (const name of present ? names.filter((other) => !given[other]) : []) {
      context.addIssue({ code: 'custom', path: [name], message: `is needed with ${present}` });
    }
  });

const tokens = z.object({ refresh_token: z.string(), id_token: z.jwt() });

/** @param {unknown} error */
const isInvalidGrant = (error) =>
  error instanceof VendorError && Object(error.body).error === 'invalid_grant';

/** Sign in with Apple. */
export class Apple {
  #settings;
  #now;
  #verify;

  /**
   * @param {z.output<typeof appleSettings>} settings With every credential set.
   * @param {() => number} now
   */
  constructor(settings, now) {
    this.#settings = settings;
    this.#now = now;
    this.#verify = tokenVerifier({
      keysUrl: `${settings.APPLE_URL}/auth/keys`,
      issuer: [ISSUER],
      audience: [String(settings.APPLE_CLIENT_ID)],
    });
  }

  /**
   * The code works once, so exchanging it also stops a sign-in from being replayed.
   * @param {{ identityToken: string, nonce: string, authorizationCode: string }} proof
   * @returns {Promise<Identity>}
   */
  async identify({ identityToken, nonce, authorizationCode: code }) {
    const claims = await this.#verify(identityToken, this.#now());
    if (claims.nonce !== hash('sha256', nonce)) throw new IdentityRefused('WRONG_NONCE');
    const form = { grant_type: 'authorization_code', code };
    const granted = await this.#post('/auth/token', form, tokens).catch((error) => {
      throw isInvalidGrant(error) ? new IdentityRefused('SPENT_CODE') : error;
    });
    if (decodeJwt(granted.id_token).sub !== claims.sub) throw new IdentityRefused('OTHERS_CODE');
    return {
      subject: claims.sub,
      email: vouchedEmail(claims, (email) => HOSTED.test(email)),
      refreshToken: granted.refresh_token,
    };
  }

  /** @param {string} token A refresh token. */
  async revoke(token) {
    const form = { token, token_type_hint: 'refresh_token' };
    await this.#post('/auth/revoke', form, z.unknown()).catch((error) => {
      if (!isInvalidGrant(error)) throw error;
    });
  }

  /**
   * @template {z.ZodType} Schema
   * @param {string} path
   * @param {Record<string, string>} form
   * @param {Schema} schema
   */
  async #post(path, form, schema) {
    const { APPLE_URL, APPLE_CLIENT_ID, APPLE_TEAM_ID, APPLE_KEY_ID, APPLE_KEY_FILE } =
      this.#settings;
    const iat = Math.floor(this.#now() / 1000);
    const claims = { iss: APPLE_TEAM_ID, sub: APPLE_CLIENT_ID, aud: ISSUER, iat, exp: iat + 300 };
    const secret = await new SignJWT(claims)
      .setProtectedHeader({ alg: 'ES256', kid: APPLE_KEY_ID })
      .sign(/** @type {KeyObject} */ (APPLE_KEY_FILE));
    const client = { client_id: String(APPLE_CLIENT_ID), client_secret: secret };
    const body = new URLSearchParams({ ...client, ...form });
    return callVendor(APPLE_URL + path, { method: 'POST', body }, schema);
  }
}
