import { exportKey } from '#core/export.js';
import { RECORD_TYPES } from '#core/records/types.js';
import { deleteCounter } from './queries.js';

/** @import { Module } from '../index.js' */

export { routes } from './routes.js';
export { Sync as Service } from './Sync.js';

/** @typedef {import('./writeGroup.js').Written} Written */
/** @typedef {import('./queries.js').Tables} SyncTables */

/**
 * Each value is read as it is sent: pages of records, each record as JSON text.
 * @type {Module['exportData']}
 */
export const exportData = async (userId, { services }) =>
  Object.fromEntries(
    RECORD_TYPES.map((type) => [exportKey(type), services.sync.pages(userId, type)]),
  );

/**
 * A write locks the counter before the user. Erasure does the same, so the two never deadlock.
 * @type {Module['erase']}
 */
export const erase = (trx, { userId }) => deleteCounter(trx, userId);
