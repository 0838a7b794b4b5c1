import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { email } from '#core/account.js';
import { VENDOR_TIMEOUT, VendorError } from './vendor.js';

/** @import { JWTPayload, JWTVerifyGetKey } from 'jose' */

/**
 * Who a provider says someone is. `email` is null unless the provider is authoritative for it.
 * @typedef {{ subject: string, email: string | null, refreshToken: string | null }} Identity
 */

/** A sign-in that proves nothing. `code` says which check failed. */
export class IdentityRefused extends Error {
  name = 'IdentityRefused';

  /** @param {string} code */
  constructor(code) {
    super('The identity token was refused.');
    this.code = code;
  }
}

/**
 * Checks a provider's tokens: signature, issuer, audience and expiry.
 * @param {{ keysUrl: string, issuer: string[], audience: string[] }} provider
 * @returns {(token: string, now: number) => Promise<JWTPayload & { sub: string }>}
 */
export function tokenVerifier({ keysUrl, issuer, audience }) {
  const published = createRemoteJWKSet(new URL(keysUrl), { timeoutDuration: VENDOR_TIMEOUT });
  /** @type {JWTVerifyGetKey} */
  const keys = (header, token) =>
    published(header, token).catch((cause) => {
      const isTokensFault =
        cause instanceof errors.JWKSNoMatchingKey ||
        cause instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokensFault ? cause : new VendorError(0, { cause });
    });

  return async (token, now) => {
    const { payload } = await jwtVerify(token, keys, {
      algorithms: ['RS256'],
      issuer,
      audience,
      requiredClaims: ['exp', 'sub'],
      currentDate: new Date(now),
      clockTolerance: 5,
    }).catch((error) => {
      throw error instanceof errors.JOSEError ? new IdentityRefused(error.code) : error;
    });
    return { ...payload, sub: String(payload.sub) };
  };
}

/**
 * The token's address, if the provider both verified it and hosts it. Any other mailbox may have
 * changed hands since it was verified, and its last holder must not open the next one's journal.
 * @param {JWTPayload} claims Apple may give `email_verified` as a string.
 * @param {(address: string) => boolean} isHosted
 */
export function vouchedEmail(claims, isHosted) {
  const address = email.safeParse(claims.email).data;
  return address && String(claims.email_verified) === 'true' && isHosted(address) ? address : null;
}
