/** @import { Socket } from 'socket.io' */

/**
 * Engine.IO writes each waiting packet to the network on its own, and in a busy room those system
 * calls are nearly all the work. Holding the connection during a flush makes them one.
 * @param {Socket['conn']} connection
 */
export function mergeWrites(connection) {
  const network = connection.request.socket;
  connection.on('flush', () => network.cork()).on('drain', () => network.uncork());
}
