import { notifyClients } from '../../realtime/rooms.js';
import { announceRooms, channelOf } from './channels.js';
import { lockRooms, nextRevision } from './tables.js';

/** @import { Module } from '../index.js' */
/** @import { ChatDb } from './tables.js' */

const EXPORT_PAGE = 500;

/**
 * All that a person wrote, hidden or not, as pages of JSON texts.
 * @param {ChatDb} db
 * @param {string} userId
 */
async function* ownMessages(db, userId) {
  for (let last = { sentAt: '', id: '' }; ;) {
    const { sentAt, id } = last;
    const rows = await db
      .selectFrom('messages')
      .select(['id', 'roomId', 'senderId', 'body', 'sentAt', 'clientId', 'state'])
      .where('senderId', '=', userId)
      .where((eb) => eb(eb.refTuple('sentAt', 'id'), '>', eb.tuple(sentAt, id)))
      .orderBy('sentAt')
      .orderBy('id')
      .limit(EXPORT_PAGE)
      .execute();
    if (rows.length === 0) return;
    yield rows.map(({ state, ...row }) => JSON.stringify({ ...row, hidden: state !== 'visible' }));
    last = rows[rows.length - 1];
  }
}

/** @type {Module['exportData']} */
export const exportData = async (userId, context) => {
  /** @type {ChatDb} */
  const db = context.db;
  const [conversations, reports, blockedPeople] = await Promise.all([
    db
      .selectFrom('rooms')
      .select(['id', 'therapistId', 'createdAt'])
      .where((eb) => eb.or({ memberId: userId, therapistId: userId }))
      .execute(),
    db
      .selectFrom('reports')
      .select(['id', 'messageId', 'reason', 'createdAt'])
      .where('reporterId', '=', userId)
      .execute(),
    context.services.chat.blocks.list(userId),
  ]);
  return { messages: ownMessages(db, userId), conversations, reports, blockedPeople };
};

/**
 * Takes a person's name off their messages, and their words too if they asked. Their reports,
 * blocks, read marks and conversations as a client go with their row.
 * @type {Module['erase']}
 */
export const erase = async (transaction, { userId, eraseMessages }, context) => {
  /** @type {ChatDb} */
  const trx = transaction;
  const open = await trx
    .selectFrom('rooms')
    .select('id')
    .where((eb) =>
      eb.or([eb('memberId', 'is', null), eb.or({ memberId: userId, therapistId: userId })]),
    )
    .execute();
  // Every room they could write in, so that a message on its way cannot slip past.
  await lockRooms(
    context,
    trx,
    open.map(({ id }) => id),
  );

  const written = trx.selectFrom('messages').where('senderId', '=', userId);
  if (eraseMessages) {
    await trx.deleteFrom('reports').where('messageId', 'in', written.select('id')).execute();
  }
  const rooms = await written.select('roomId').distinct().execute();
  for (const { roomId } of rooms) {
    const revision = await nextRevision(trx, roomId);
    await trx
      .updateTable('messages')
      .set({ senderId: null, clientId: null, asTherapist: 0, revision })
      .$if(eraseMessages, (update) => update.set({ body: '', state: 'erased' }))
      .where((eb) => eb.and({ senderId: userId, roomId }))
      .execute();
  }
  for (const { roomId } of rooms) {
    const notice = { room: channelOf(roomId), event: 'messagesChanged', ids: { roomId } };
    await notifyClients(context, notice, trx);
  }
  await announceRooms(context, await context.services.chat.rooms.partnersOf(userId, trx), trx);
};
