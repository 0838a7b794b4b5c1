import { HOUR, toIso } from '#core/time.js';
import { anyOf } from '../../db/anyOf.js';
import { ApiError, notFound } from '../../errors.js';
import { notifyClients, userRoom } from '../../realtime/rooms.js';
import { announceRooms } from './channels.js';
import { professionalNames } from './messageView.js';

/** @import { BlockedPerson } from '#core/chat.js' */
/** @import { Context } from '../../context.js' */
/** @import { ChatDb } from './tables.js' */

const CHANGES = { name: 'blocks', most: 120, per: HOUR };

export class Blocks {
  #context;
  /** @type {ChatDb} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#db = context.db;
  }

  /**
   * @param {string} userId
   * @returns {Promise<BlockedPerson[]>}
   */
  async list(userId) {
    const people = await this.#db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blockedId')
      .select(['users.id', 'displayName'])
      .where('userId', '=', userId)
      .orderBy('blocks.createdAt', 'desc')
      .execute();
    const names = await professionalNames(
      this.#context,
      people.map(({ id }) => id),
    );
    return people.map(({ id, displayName }) => ({ id, name: names.get(id) ?? displayName }));
  }

  /**
   * @param {string} userId
   * @param {string} blockedId
   */
  async add(userId, blockedId) {
    if (userId === blockedId) throw new ApiError(422, 'invalid', 'You cannot block yourself.');
    await this.#context.limits.take(CHANGES, userId);
    if (!(await this.#context.services.accounts.find(blockedId))) throw notFound('person');
    await this.#db
      .insertInto('blocks')
      .values({ userId, blockedId, createdAt: toIso(this.#context.now()) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await this.#announce(userId, blockedId);
  }

  /**
   * @param {string} userId
   * @param {string} blockedId
   */
  async remove(userId, blockedId) {
    const removed = await this.#db
      .deleteFrom('blocks')
      .where((eb) => eb.and({ userId, blockedId }))
      .returning('blockedId')
      .executeTakeFirst();
    if (removed) await this.#announce(userId, blockedId);
  }

  /**
   * The blocked person hears nothing, unless the two have a conversation that this opens or closes.
   * @param {string} userId
   * @param {string} otherId
   */
  async #announce(userId, otherId) {
    await notifyClients(this.#context, { room: userRoom(userId), event: 'blocksChanged', ids: {} });
    const shared = await this.#db
      .selectFrom('rooms')
      .select('id')
      .where('memberId', 'in', [userId, otherId])
      .where('therapistId', 'in', [userId, otherId])
      .executeTakeFirst();
    if (shared) await announceRooms(this.#context, [otherId]);
  }

  /**
   * Every block on any of these people.
   * @param {string[]} blockedIds
   */
  against(blockedIds) {
    return this.#db
      .selectFrom('blocks')
      .select(['userId', 'blockedId'])
      .where('blockedId', 'in', anyOf(this.#context, blockedIds))
      .execute();
  }
}
