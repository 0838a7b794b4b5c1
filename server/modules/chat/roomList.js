import { sql } from 'kysely';
import { inboxOrder, UNREAD_REACH } from '#core/chat.js';
import { anyOf } from '../../db/anyOf.js';
import { closuresOf } from './closures.js';
import { namedMessages, notBlockedBy, toMessages } from './messageView.js';

/** @import { User } from '#core/account.js' */
/** @import { Room } from '#core/chat.js' */
/** @import { Context } from '../../context.js' */
/** @import { ChatDb } from './tables.js' */

/**
 * A therapist learns of a conversation with its first message, and nobody starts with a backlog
 * from before their account.
 * @param {ChatDb} db
 * @param {User} user
 */
function roomsOf(db, { id: userId, createdAt }) {
  const readTo = sql`coalesce(room_reads.seq, 0)`;
  const reach = sql`rooms.seq - ${sql.lit(UNREAD_REACH)}`;
  /** @type {import('kysely').RawBuilder<number>} */
  const unreadAfter = sql`case when ${readTo} > ${reach} then ${readTo} else ${reach} end`;
  return db
    .selectFrom('rooms')
    .leftJoin('users', 'users.id', 'memberId')
    .leftJoin('room_reads', (join) =>
      join.onRef('room_reads.roomId', '=', 'rooms.id').on('room_reads.userId', '=', userId),
    )
    .selectAll('rooms')
    .select((eb) => [
      'users.displayName as memberName',
      eb
        .selectFrom('messages')
        .select(eb.fn.countAll().as('count'))
        .whereRef('messages.roomId', '=', 'rooms.id')
        .where('messages.seq', '>', unreadAfter)
        .whereRef('messages.seq', '<=', 'rooms.seq')
        .where('sentAt', '>=', createdAt)
        .where('state', '=', 'visible')
        .where('senderId', 'is distinct from', userId)
        .where(notBlockedBy(userId))
        .as('unread'),
    ])
    .where((eb) =>
      eb.or([
        eb('memberId', 'is', null),
        eb('memberId', '=', userId),
        eb('therapistId', '=', userId).and('rooms.seq', '>', 0),
      ]),
    )
    .orderBy('rooms.createdAt')
    .orderBy('rooms.id')
    .execute();
}

/**
 * @param {Context} context
 * @param {string[]} roomIds
 * @param {string} readerId
 */
async function lastMessages(context, roomIds, readerId) {
  const rows = await namedMessages(context.db)
    .innerJoin('rooms', (join) =>
      join.onRef('rooms.id', '=', 'messages.roomId').onRef('rooms.seq', '=', 'messages.seq'),
    )
    .where('rooms.id', 'in', anyOf(context, roomIds))
    .where('state', '!=', 'erased')
    .where(notBlockedBy(readerId))
    .execute();
  return new Map((await toMessages(context, rows)).map((message) => [message.roomId, message]));
}

/**
 * The community rooms, then the person's conversations in inbox order.
 * @param {Context} context
 * @param {User} user
 * @returns {Promise<Room[]>}
 */
export async function listRooms(context, user) {
  const rows = await roomsOf(context.db, user);
  const direct = rows.filter(({ type }) => type === 'direct');
  const therapistIds = direct.map((row) => row.therapistId).filter((id) => id !== null);
  const [closures, previews, therapists] = await Promise.all([
    closuresOf(context, direct, user.id),
    lastMessages(
      context,
      direct.map(({ id }) => id),
      user.id,
    ),
    context.services.therapists.standingOf(therapistIds),
  ]);

  /**
   * @param {(typeof rows)[number]} row
   * @param {Room['closed']} closed
   * @returns {Room}
   */
  function toRoom({ id, type, description, audience, therapistId, seq, ...row }, closed) {
    const isInbox = therapistId === user.id;
    const therapist = therapistId ? therapists.get(therapistId) : undefined;
    const therapistName = therapist?.status === 'verified' ? therapist.name : null;
    const otherName = isInbox ? row.memberName : therapistName;
    return {
      ...{ id, type, description, audience, therapistId, seq, closed },
      title: type === 'direct' ? otherName : row.title,
      memberIds: [row.memberId, therapistId].filter((member) => member !== null),
      unread: Number(row.unread),
      lastMessage: previews.get(id) ?? null,
      waitingSince: isInbox && !closed ? row.waitingSince : null,
      crisisWording: isInbox && row.crisisWording === 1,
    };
  }

  return [
    ...rows.filter(({ type }) => type === 'community').map((row) => toRoom(row, null)),
    ...direct.map((row, index) => toRoom(row, closures[index])).sort(inboxOrder),
  ];
}
