import { ACCOUNT_DELETED } from './DeletionRecord.js';
import { RESTORED } from './restore.js';

/** @import { Module } from '../index.js' */
/** @import { Deletions } from './deletionFile.js' */

export { backUp } from './backUp.js';
export { DeletionRecord as Service } from './DeletionRecord.js';
export { moveToPostgres } from './moveToPostgres.js';
export { restore } from './restore.js';

/**
 * There are no routes. Each node keeps its file of deletions for as long as it serves.
 * @type {Module['routes']}
 */
export const routes = async (app, { events, services: { operations } }) => {
  events.on(ACCOUNT_DELETED, (/** @type {Deletions} */ deletions) => operations.append(deletions));
  events.on(RESTORED, () => operations.catchUp());
  app.addHook('onClose', () => operations.catchUp());
  await operations.catchUp();
};

/**
 * A restore ends every session, but someone may have signed in again before this node hears of it.
 * @type {Module['sockets']}
 */
export const sockets = ({ io }, { events, services: { accounts } }) => {
  events.on(RESTORED, () =>
    Promise.all(
      [...io.sockets.sockets.values()].map((socket) =>
        accounts.sessions
          .authenticate(socket.handshake.auth.token)
          .catch(() => socket.disconnect(true)),
      ),
    ),
  );
};

/** @type {Module['erase']} */
export const erase = (trx, erasure, { services }) => services.operations.add(trx, erasure);
