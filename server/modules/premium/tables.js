/** @import { Generated } from 'kysely' */
/** @import { Entitlement } from '#core/premium.js' */
/** @import { AccountTables } from '../accounts/index.js' */

/**
 * @typedef {object} EntitlementTable
 * @property {string} userId
 * @property {Generated<number>} storeActive
 * @property {string | null} storeExpiresAt
 * @property {Generated<number>} manualGrant
 * @property {string | null} manualGrantUntil
 * @property {string | null} checkedAt
 * @property {Generated<number>} answeredAt The stored answer's time on RevenueCat's own clock.
 * @property {Generated<number>} requests Counts the rechecks asked for.
 * @property {string | null} recheckAt When the store is next to be asked, if ever.
 */

/** @typedef {Pick<AccountTables, 'users'> & { entitlements: EntitlementTable }} Tables */

/**
 * @param {string} userId
 * @param {import('kysely').Selectable<EntitlementTable>} [row]
 * @returns {Entitlement}
 */
export const toEntitlement = (userId, row) => ({
  userId,
  storeActive: row?.storeActive === 1,
  storeExpiresAt: row?.storeExpiresAt ?? null,
  manualGrant: row?.manualGrant === 1,
  manualGrantUntil: row?.manualGrantUntil ?? null,
  checkedAt: row?.checkedAt ?? null,
});
