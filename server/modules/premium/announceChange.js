import { ENTITLEMENT_CHANGED } from '#core/premium.js';
import { notifyClients, userRoom } from '../../realtime/rooms.js';

/**
 * @param {import('../../context.js').Context} context
 * @param {string} userId
 * @param {import('../../db/index.js').Db} trx
 */
export const announceChange = (context, userId, trx) =>
  notifyClients(context, { room: userRoom(userId), event: ENTITLEMENT_CHANGED, ids: {} }, trx);
