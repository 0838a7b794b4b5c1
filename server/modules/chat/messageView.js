/** @import { ExpressionBuilder } from 'kysely' */
/** @import { Message } from '#core/chat.js' */
/** @import { Context } from '../../context.js' */
/** @import { ChatDb, MessageRow, Tables } from './tables.js' */

/** @typedef {Omit<MessageRow, 'revision' | 'hiddenBy'> & { displayName: string | null }} NamedRow */

/** @param {ChatDb} db */
export const namedMessages = (db) =>
  db
    .selectFrom('messages')
    .leftJoin('users', 'users.id', 'messages.senderId')
    .selectAll('messages')
    .select('users.displayName');

/** @param {string} readerId */
export const notBlockedBy =
  (readerId) => (/** @type {ExpressionBuilder<Tables, 'messages'>} */ eb) =>
    eb.not(
      eb.exists(
        eb
          .selectFrom('blocks')
          .select('blockedId')
          .where('userId', '=', readerId)
          .whereRef('blockedId', '=', 'messages.senderId'),
      ),
    );

/**
 * The professional names of those who are verified therapists at this moment.
 * @param {Context} context
 * @param {readonly (string | null)[]} userIds
 * @returns {Promise<Map<string | null, string>>}
 */
export async function professionalNames({ services }, userIds) {
  const ids = [...new Set(userIds)].filter((id) => id !== null);
  const standings = ids.length > 0 ? [...(await services.therapists.standingOf(ids))] : [];
  const verified = standings.filter(([, { status }]) => status === 'verified');
  return new Map(verified.map(([id, { name }]) => [id, name]));
}

/**
 * The only way a message reaches a member, and so the one place that withholds hidden text.
 * @param {NamedRow} row
 * @param {string | undefined} professionalName
 * @returns {Message}
 */
export function toMessage(row, professionalName) {
  const signature = row.asTherapist ? professionalName : undefined;
  const hidden = row.state !== 'visible';
  return {
    id: row.id,
    roomId: row.roomId,
    seq: row.seq,
    senderId: row.senderId,
    senderName: signature ?? row.displayName,
    fromTherapist: signature !== undefined,
    body: hidden ? '' : row.body,
    sentAt: row.sentAt,
    clientId: row.clientId,
    hidden,
    erased: row.state === 'erased',
  };
}

/**
 * @param {Context} context
 * @param {NamedRow[]} rows
 */
export async function toMessages(context, rows) {
  const therapistIds = rows.filter((row) => row.asTherapist).map((row) => row.senderId);
  const names = await professionalNames(context, therapistIds);
  return rows.map((row) => toMessage(row, names.get(row.senderId)));
}
