/** @import { Context } from '../context.js' */
/** @import { Db } from '../db/index.js' */

export const NOTICE = 'realtime.notice';

/** @typedef {{ room: string, event: string, ids: object }} Notice */

/**
 * The Socket.IO room that holds all of one person's sockets.
 * @param {string} userId
 */
export const userRoom = (userId) => `user:${userId}`;

/**
 * Emits to a room's sockets on every node, from anywhere, a staff command included. The notice is
 * stored on its way, so it carries ids and never anyone's text.
 * @param {Context} context
 * @param {Notice} notice
 * @param {Db} [transaction]
 */
export const notifyClients = ({ events }, notice, transaction) =>
  events.publish(NOTICE, notice, transaction);
