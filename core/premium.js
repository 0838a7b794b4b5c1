import { toMillis } from './time.js';

/** @import { Instant } from './time.js' */

/**
 * @typedef {object} Entitlement
 * @property {string} userId
 * @property {boolean} storeActive
 * @property {string | null} storeExpiresAt Null for a purchase that never ends, or for none.
 * @property {boolean} manualGrant
 * @property {string | null} manualGrantUntil Null for a grant with no end.
 * @property {string | null} checkedAt When the store last answered.
 */

/** The entitlement's identifier in RevenueCat. */
export const ENTITLEMENT_ID = 'premium';

/** The socket event that tells a person's devices to read their entitlement again. */
export const ENTITLEMENT_CHANGED = 'entitlementChanged';

/**
 * @param {Pick<Entitlement, 'manualGrant' | 'manualGrantUntil'>} entitlement
 * @param {Instant} now
 */
function grantRuns({ manualGrant, manualGrantUntil }, now) {
  return manualGrant && (manualGrantUntil === null || toMillis(manualGrantUntil) > toMillis(now));
}

/**
 * A grant stands on its own, so no answer from the store can take it away. A subscription ends
 * only when the store says so, since it may have renewed while the store could not be reached.
 * @param {Pick<Entitlement, 'storeActive' | 'manualGrant' | 'manualGrantUntil'>} entitlement
 * @param {Instant} now
 */
export function isPremium(entitlement, now) {
  return entitlement.storeActive || grantRuns(entitlement, now);
}
