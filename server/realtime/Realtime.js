import { Server } from 'socket.io';
import { validate } from '#core/validation.js';
import { notFound, toApiError } from '../errors.js';
import { SESSIONS_ENDED } from '../modules/accounts/index.js';
import { mergeWrites } from './mergeWrites.js';
import { postgresAdapter } from './postgresAdapter.js';
import { NOTICE, userRoom } from './rooms.js';

/** @import { DefaultEventsMap as Events, Socket } from 'socket.io' */
/** @import { z } from 'zod' */
/** @import { Context } from '../context.js' */
/** @import { Notice } from './rooms.js' */

/**
 * A signed-in socket. It holds ids only: anything else about a person can change while it is open.
 * @typedef {Socket<Events, Events, Events, { userId: string, sessionId: string }>} UserSocket
 */

const LARGEST_PACKET = 256 * 1024;

/** @param {string} sessionId */
const sessionRoom = (sessionId) => `session:${sessionId}`;

/** The Socket.IO server: who may connect, and how events are checked and answered. */
export class Realtime {
  #context;
  #cluster;
  /** @type {Map<string, (input: unknown, socket: UserSocket) => Promise<object | void>>} */
  #handlers = new Map();

  /**
   * @param {import('node:http').Server} server
   * @param {Context} context
   */
  constructor(server, context) {
    const { settings, log, events } = context;
    this.#context = context;
    this.#cluster = settings.DATABASE_URL ? postgresAdapter(settings.DATABASE_URL, log) : null;
    /** @type {Server<Events, Events, Events, UserSocket['data']>} */
    this.io = new Server(server, {
      transports: ['websocket'],
      serveClient: false,
      maxHttpBufferSize: LARGEST_PACKET,
      adapter: this.#cluster?.adapter,
    });
    this.io.engine.on('connection', mergeWrites);
    this.io.use((socket, next) => {
      this.#authenticate(socket).then(
        () => next(),
        (thrown) => {
          const error = toApiError(thrown, log);
          next(Object.assign(new Error(error.message), { data: error.toJSON() }));
        },
      );
    });
    this.io.on('connection', (socket) => this.#welcome(socket));

    events.on(SESSIONS_ENDED, (/** @type {{ sessionIds: string[] }} */ { sessionIds }) => {
      for (const id of sessionIds) this.io.local.in(sessionRoom(id)).disconnectSockets(true);
    });
    events.on(NOTICE, (/** @type {Notice} */ { room, event, ids }) =>
      this.io.local.to(room).emit(event, ids),
    );
  }

  get eventNames() {
    return [...this.#handlers.keys()];
  }

  /**
   * Declares an event that clients send. Its ack is `{ ok: true }` with whatever the handler
   * returns, or `{ ok: false, error }` for whatever it throws.
   * @template {z.ZodType} Schema
   * @param {string} name
   * @param {Schema} schema
   * @param {(input: z.output<Schema>, socket: UserSocket) => Promise<object | void>} handler
   */
  on(name, schema, handler) {
    this.#handlers.set(name, (input, socket) => handler(validate(schema, input ?? {}), socket));
  }

  /** @param {UserSocket} socket */
  async #authenticate(socket) {
    const { sessions } = this.#context.services.accounts;
    const { id, user } = await sessions.authenticate(socket.handshake.auth.token);
    socket.data = { userId: user.id, sessionId: id };
  }

  /** @param {UserSocket} socket */
  #welcome(socket) {
    void socket.join([userRoom(socket.data.userId), sessionRoom(socket.data.sessionId)]);
    // A sign-out between the handshake and the join above would have missed this socket.
    this.#authenticate(socket).catch(() => socket.conn.close());
    socket.onAny((name, ...args) => {
      const ack = typeof args.at(-1) === 'function' ? args.pop() : undefined;
      void this.#answer(name, args[0], socket).then(ack);
    });
  }

  /**
   * @param {string} name
   * @param {unknown} input
   * @param {UserSocket} socket
   */
  async #answer(name, input, socket) {
    try {
      const handler = this.#handlers.get(name);
      if (!handler) throw notFound('event');
      // Checked for each event, so nothing is accepted once a sign-out has been answered.
      await this.#authenticate(socket);
      return { ok: true, ...(await handler(input, socket)) };
    } catch (error) {
      return { ok: false, error: toApiError(error, this.#context.log).toJSON() };
    }
  }

  /** Drops the connections without dismissing the clients, so they reconnect to another node. */
  disconnect() {
    this.io.engine.close();
  }

  async close() {
    await this.#cluster?.settled();
    await this.io.close();
    await this.#cluster?.close();
  }
}
