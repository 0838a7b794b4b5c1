import { createAdapter } from '@socket.io/postgres-adapter';
import pg from 'pg';
import { connectionOptions, ignoreLostConnection, openPool } from '../db/postgres.js';

/**
 * Carries broadcasts between nodes. The adapter never gives back a listening connection that has
 * died, which would drain a pool, so it listens on connections of its own.
 * @param {string} url
 * @param {import('pino').Logger} log
 */
export function postgresAdapter(url, log) {
  const pool = openPool(url, 4);
  /** @type {pg.Client | undefined} */
  let listener;
  /** @type {Promise<unknown>} */
  let connecting = Promise.resolve();
  let closed = false;

  const stopListening = () => listener?.removeAllListeners('end').end();

  async function connect() {
    // The adapter retries any refusal for ever, so after closing it is given no answer.
    if (closed) return new Promise(() => {});
    // It asks twice when a connection dies during LISTEN, and two would deliver everything twice.
    void stopListening();
    const client = new pg.Client(connectionOptions(url)).on('error', ignoreLostConnection);
    listener = client;
    connecting = client.connect();
    await connecting;
    return Object.assign(client, { release: () => {} });
  }

  const connections = /** @type {pg.Pool} */ ({ connect, query: pool.query.bind(pool) });
  return {
    adapter: createAdapter(connections, {
      errorHandler: (err) => log.warn({ err }, 'other nodes could not be reached'),
    }),
    /** Resolves when no connection is half open, so the adapter can stop without retrying it. */
    settled: () => connecting.then(() => listener?.query('select 1')).catch(ignoreLostConnection),
    async close() {
      closed = true;
      await Promise.all([stopListening(), pool.end()]);
    },
  };
}
