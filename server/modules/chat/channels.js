import { notifyClients, userRoom } from '../../realtime/rooms.js';

/** @import { Context } from '../../context.js' */
/** @import { Db } from '../../db/index.js' */

/**
 * The Socket.IO room of the sockets that have joined a chat room.
 * @param {string} roomId
 */
export const channelOf = (roomId) => `chat:${roomId}`;

/**
 * Has these people's apps read their list of rooms again.
 * @param {Context} context
 * @param {(string | null)[]} userIds
 * @param {Db} [trx]
 */
export async function announceRooms(context, userIds, trx) {
  for (const id of new Set(userIds)) {
    if (id)
      await notifyClients(context, { room: userRoom(id), event: 'roomsChanged', ids: {} }, trx);
  }
}
