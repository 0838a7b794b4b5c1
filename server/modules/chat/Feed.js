import { anyOf } from '../../db/anyOf.js';
import { userRoom } from '../../realtime/rooms.js';
import { repeatEvery } from '../../repeatEvery.js';
import { channelOf } from './channels.js';
import { namedMessages, toMessages } from './messageView.js';

/** @import { Server } from 'socket.io' */
/** @import { Message } from '#core/chat.js' */
/** @import { Context } from '../../context.js' */
/** @import { UserSocket } from '../../realtime/Realtime.js' */
/** @import { ChatDb } from './tables.js' */

/** @typedef {{ id: string, seq: number }} Head */
/** @typedef {Head & { turn: Promise<void> }} Watched `seq` is the last one emitted here. */

const ROOMS_ADVANCED = 'chat:advanced';
const SWEEP_INTERVAL = 1000;
const READ_AT_ONCE = 200;

/**
 * Emits each room's messages to this node's sockets, in order and once each. Nodes tell each other
 * only how far a room has got, and a sweep finds what a node stored and died before telling.
 */
export class Feed {
  #context;
  /** @type {ChatDb} */
  #db;
  /** @type {Server | undefined} */
  #io;
  /** @type {Map<string, Watched>} */
  #watched = new Map();

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#db = context.db;
  }

  /**
   * @param {Server} io
   * @returns {() => Promise<void>} Stops it.
   */
  start(io) {
    this.#io = io;
    io.on(ROOMS_ADVANCED, (/** @type {Head[]} */ heads) => this.#follow(heads));
    const stopSweeping = repeatEvery(SWEEP_INTERVAL, () => this.#sweep(io).catch(this.#putOff));
    return async () => {
      await Promise.all([stopSweeping(), ...[...this.#watched.values()].map(({ turn }) => turn)]);
    };
  }

  /**
   * From now on the socket gets every message after `seq`, and perhaps a few before it.
   * @param {UserSocket} socket
   * @param {Head} room
   */
  async subscribe(socket, { id, seq }) {
    if (!this.#watched.has(id)) this.#watched.set(id, { id, seq, turn: Promise.resolve() });
    await socket.join(channelOf(id));
  }

  /** @param {Message[]} messages Just committed by this node. */
  publish(messages) {
    const heads = [...new Map(messages.map(({ roomId, seq }) => [roomId, seq]))].map(
      ([id, seq]) => ({ id, seq }),
    );
    this.#follow(heads, messages);
    if (heads.length > 0 && this.#context.engine === 'postgres') {
      this.#io?.serverSideEmit(ROOMS_ADVANCED, heads);
    }
  }

  /**
   * @param {Head[]} heads
   * @param {Message[]} [inHand] Spares a read when they are the very next ones.
   */
  #follow(heads, inHand = []) {
    for (const { id, seq } of heads) {
      const room = this.#watched.get(id);
      if (!room || room.seq >= seq) continue;
      const messages = inHand.filter(({ roomId }) => roomId === id);
      room.turn = room.turn.then(() => this.#advance(room, seq, messages)).catch(this.#putOff);
    }
  }

  /**
   * @param {Watched} room
   * @param {number} target
   * @param {Message[]} inHand
   */
  async #advance(room, target, inHand) {
    if (inHand[0]?.seq === room.seq + 1) await this.#emit(room, inHand);
    while (room.seq < target) {
      const rows = await namedMessages(this.#db)
        .where('roomId', '=', room.id)
        .where('seq', '>', room.seq)
        .orderBy('seq')
        .limit(READ_AT_ONCE)
        .execute();
      if (rows.length === 0) return;
      await this.#emit(room, await toMessages(this.#context, rows));
    }
  }

  /**
   * One query and one encoding serve every recipient: those who block a sender are left out.
   * @param {Watched} room
   * @param {Message[]} messages
   */
  async #emit(room, messages) {
    const senderIds = messages.map(({ senderId }) => senderId).filter((id) => id !== null);
    const blocks = await this.#context.services.chat.blocks.against(senderIds);
    const listeners = this.#io?.local.to(channelOf(room.id));
    for (const message of messages) {
      const blockers = blocks.filter(({ blockedId }) => blockedId === message.senderId);
      listeners?.except(blockers.map(({ userId }) => userRoom(userId))).emit('message', message);
      room.seq = message.seq;
    }
  }

  /** @param {Server} io */
  async #sweep(io) {
    for (const id of this.#watched.keys()) {
      if (!io.sockets.adapter.rooms.has(channelOf(id))) this.#watched.delete(id);
    }
    if (this.#watched.size === 0) return;
    const ids = anyOf(this.#context, this.#watched.keys());
    this.#follow(
      await this.#db.selectFrom('rooms').select(['id', 'seq']).where('id', 'in', ids).execute(),
    );
  }

  /** @param {unknown} err */
  #putOff = (err) => this.#context.log.warn({ err }, 'chat delivery waits for the next sweep');
}
