/** @import { RecordType, SyncedRecord } from '../records/types.js' */

export const MAX_CHANGES_PER_SYNC = 500;

/** How many earlier edits of one record a change may name, and the server remembers. */
export const EDITS_REMEMBERED = 32;

/**
 * @typedef {object} Change
 * @property {RecordType} type
 * @property {SyncedRecord} record
 * @property {string | null} [baseUpdatedAt] The stamp of the server's version that this edit
 *   started from; null for a new record. Without it, no conflict can be told from a plain edit.
 * @property {string[]} [replaces] Keys of this device's own earlier edits since that version. One
 *   of them may have arrived unanswered, and is then no rival.
 */

/** @typedef {{ code: string, message: string, fields?: Record<string, string> }} Refusal */

/**
 * @typedef {object} ChangeResult
 * @property {string | null} id
 * @property {'applied' | 'superseded' | 'refused'} status
 * @property {Refusal} [error]
 */

/**
 * @typedef {object} SyncResponse
 * @property {ChangeResult[]} results One for each change, in the order sent.
 * @property {Change[]} changes
 * @property {string} cursor
 * @property {boolean} more
 * @property {string} serverTime
 * @property {boolean} [restarted] The cursor came from before a restore, so this pull starts from
 *   the beginning and the device should push everything it has.
 */
