import { anyOf } from '../../db/anyOf.js';

/** @import { Generated, Kysely, Selectable } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { AccountTables } from '../accounts/index.js' */

/**
 * `seq` numbers a room's messages and `revision` the later changes to them. Both are raised under
 * the room's lock, so they commit in order and a reader that follows them skips nothing.
 * @typedef {object} RoomTable
 * @property {string} id
 * @property {'community' | 'direct'} type
 * @property {string | null} title
 * @property {string | null} description
 * @property {'supporter' | null} audience
 * @property {string | null} memberId The therapist's client, in a direct room.
 * @property {string | null} therapistId
 * @property {string} createdAt
 * @property {Generated<number>} seq
 * @property {Generated<number>} revision
 * @property {string | null} waitingSince
 * @property {Generated<number>} crisisWording
 */

/**
 * `held` is hidden until staff review it, and `removed` is their decision.
 * @typedef {'visible' | 'held' | 'removed' | 'erased'} MessageState
 */

/**
 * @typedef {object} MessageRow
 * @property {string} id
 * @property {string} roomId
 * @property {number} seq
 * @property {string | null} senderId
 * @property {string | null} clientId
 * @property {string} body
 * @property {string} sentAt
 * @property {number} asTherapist Whether the sender was verified at the time. What they wrote
 *   under a pseudonym never gains their professional name.
 * @property {MessageState} state
 * @property {number | null} revision
 * @property {string | null} hiddenBy
 */

/**
 * @typedef {object} Tables
 * @property {AccountTables['users']} users
 * @property {RoomTable} rooms
 * @property {MessageRow} messages
 * @property {{ userId: string, roomId: string, seq: number }} room_reads
 * @property {{ id: string, messageId: string, reporterId: string, reason: string,
 *   createdAt: string, reviewedAt: string | null }} reports
 * @property {{ userId: string, blockedId: string, createdAt: string }} blocks
 */

/** @typedef {Selectable<RoomTable>} RoomRow */
/** @typedef {Kysely<Tables>} ChatDb */

/**
 * Reads rooms and holds them until the transaction ends. SQLite's transaction already holds them.
 * @param {Context} context
 * @param {ChatDb} trx
 * @param {Iterable<string>} ids
 */
export function lockRooms(context, trx, ids) {
  const rooms = trx.selectFrom('rooms').selectAll().where('id', 'in', anyOf(context, ids));
  return (context.engine === 'postgres' ? rooms.orderBy('id').forNoKeyUpdate() : rooms).execute();
}

/**
 * @param {ChatDb} trx
 * @param {string} roomId
 */
export async function nextRevision(trx, roomId) {
  const { revision } = await trx
    .updateTable('rooms')
    .set((eb) => ({ revision: eb('revision', '+', 1) }))
    .where('id', '=', roomId)
    .returning('revision')
    .executeTakeFirstOrThrow();
  return revision;
}
