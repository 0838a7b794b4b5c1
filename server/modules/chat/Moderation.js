import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { REPORTS_TO_HIDE } from '#core/chat.js';
import { HOUR, toIso } from '#core/time.js';
import { anyOf } from '../../db/anyOf.js';
import { ApiError, notFound } from '../../errors.js';
import { notifyClients } from '../../realtime/rooms.js';
import { channelOf } from './channels.js';
import { namedMessages, professionalNames } from './messageView.js';
import { lockRooms, nextRevision } from './tables.js';

/** @import { Context } from '../../context.js' */
/** @import { ChatDb, MessageRow, MessageState } from './tables.js' */

const REPORTING = { name: 'reports', most: 120, per: HOUR };

export class Moderation {
  #context;
  /** @type {ChatDb} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#db = context.db;
  }

  /**
   * A person's report counts once, even after staff have reviewed it.
   * @param {string} messageId
   * @param {string} reporterId
   * @param {string} reason
   */
  async report(messageId, reporterId, reason) {
    const { services, limits, now } = this.#context;
    const { roomId, senderId } = await this.#find(messageId);
    await services.chat.rooms.enter(roomId, reporterId);
    if (senderId === reporterId) {
      throw new ApiError(422, 'own_message', 'You cannot report your own message.');
    }
    await limits.take(REPORTING, reporterId);
    await this.#withMessage(roomId, messageId, async (trx, message) => {
      await trx
        .insertInto('reports')
        .values({ id: randomUUID(), messageId, reporterId, reason, createdAt: toIso(now()) })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
      if (message.state !== 'visible') return;
      const open = await trx
        .selectFrom('reports')
        .select('id')
        .where('messageId', '=', messageId)
        .where('reviewedAt', 'is', null)
        .execute();
      if (open.length >= REPORTS_TO_HIDE) await this.#setState(trx, message, 'held');
    });
  }

  /**
   * @param {string} messageId
   * @param {string} therapistId
   */
  async hide(messageId, therapistId) {
    const { roomId } = await this.#find(messageId);
    const room = await this.#context.services.chat.rooms.enter(roomId, therapistId);
    const verified = await professionalNames(this.#context, [therapistId]);
    if (room.type !== 'community' || !verified.has(therapistId)) {
      const reason = 'Only a verified therapist can hide a message, and only in a community room.';
      throw new ApiError(403, 'forbidden', reason);
    }
    await this.#withMessage(roomId, messageId, async (trx, message) => {
      if (message.state === 'visible') await this.#setState(trx, message, 'held', therapistId);
    });
  }

  /**
   * Staff's decision, which closes the reports made so far.
   * @param {string} messageId
   * @param {'visible' | 'removed'} state
   */
  async review(messageId, state) {
    const { roomId } = await this.#find(messageId);
    await this.#withMessage(roomId, messageId, async (trx, message) => {
      await trx
        .updateTable('reports')
        .set({ reviewedAt: toIso(this.#context.now()) })
        .where('messageId', '=', messageId)
        .where('reviewedAt', 'is', null)
        .execute();
      await this.#setState(trx, message, state);
    });
  }

  /** What waits for staff, oldest first: held messages, and any with a report not yet reviewed. */
  async queue() {
    const reports = await this.#db
      .selectFrom('reports')
      .select(['messageId', 'reason'])
      .where('reviewedAt', 'is', null)
      .orderBy('createdAt')
      .execute();
    const held = await this.#db
      .selectFrom('messages')
      .select('id')
      .where('state', '=', sql.lit('held'))
      .execute();
    /** @type {Map<string, string[]>} */
    const reasons = new Map(held.map(({ id }) => [id, []]));
    for (const { messageId, reason } of reports) {
      reasons.set(messageId, [...(reasons.get(messageId) ?? []), reason]);
    }
    const messages = await namedMessages(this.#db)
      .innerJoin('rooms', 'rooms.id', 'roomId')
      .select('rooms.title')
      .where('messages.id', 'in', anyOf(this.#context, reasons.keys()))
      .orderBy('messages.id')
      .execute();
    return messages.map((message) => ({ ...message, reasons: reasons.get(message.id) ?? [] }));
  }

  /** @param {string} id */
  async #find(id, db = this.#db) {
    const message = await db
      .selectFrom('messages')
      .selectAll()
      .where('id', '=', id)
      .where('state', '!=', 'erased')
      .executeTakeFirst();
    if (!message) throw notFound('message');
    return message;
  }

  /**
   * Under the room's lock, so that reports made at once are all counted.
   * @param {string} roomId
   * @param {string} messageId
   * @param {(trx: ChatDb, message: MessageRow) => Promise<void>} work
   */
  #withMessage(roomId, messageId, work) {
    return this.#db.transaction().execute(async (trx) => {
      await lockRooms(this.#context, trx, [roomId]);
      await work(trx, await this.#find(messageId, trx));
    });
  }

  /**
   * @param {ChatDb} trx
   * @param {MessageRow} message
   * @param {MessageState} state
   * @param {string | null} [hiddenBy]
   */
  async #setState(trx, { id, roomId }, state, hiddenBy = null) {
    const revision = await nextRevision(trx, roomId);
    await trx
      .updateTable('messages')
      .set({ state, revision, hiddenBy })
      .where('id', '=', id)
      .execute();
    const event = state === 'visible' ? 'messagesChanged' : 'messageHidden';
    const ids = { roomId, messageId: id };
    await notifyClients(this.#context, { room: channelOf(roomId), event, ids }, trx);
  }
}
