import { sharedProgress } from '#core/supporters.js';
import { toIso } from '#core/time.js';
import { notFound } from '../../errors.js';
import { notifyClients, userRoom } from '../../realtime/rooms.js';
import { Invites } from './Invites.js';
import { REVOKED } from './tables.js';

/** @import { Kysely } from 'kysely' */
/** @import { SupportedPerson, SupporterLink } from '#core/supporters.js' */
/** @import { Context } from '../../context.js' */
/** @import { Tables } from './tables.js' */

export class Supporters {
  #context;
  /** @type {Kysely<Tables>} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#db = context.db;
    this.invites = new Invites(context);
  }

  /**
   * An owner's active links, and the open ones whose code still works. Newest first. A supporter
   * whom the owner follows in turn goes by their shared name, which does not give away their posts.
   * @param {string} ownerId
   * @returns {Promise<SupporterLink[]>}
   */
  async linksOf(ownerId) {
    const now = toIso(this.#context.now());
    const rows = await this.#db
      .selectFrom('supporter_links as link')
      .leftJoin('users', 'users.id', 'link.supporterId')
      .select(['link.id', 'status', 'sharedName', 'invitee'])
      .select((eb) => {
        const sharedInTurn = eb
          .selectFrom('supporter_links as back')
          .select('back.sharedName')
          .whereRef('back.recoveryUserId', '=', 'link.supporterId')
          .where('back.supporterId', '=', ownerId)
          .limit(1);
        return eb.fn.coalesce(sharedInTurn, 'displayName').as('supporterName');
      })
      .select(['expiresAt', 'redeemedAt', 'acknowledged'])
      .where('recoveryUserId', '=', ownerId)
      .where('status', '<>', 'revoked')
      .where((eb) => eb('status', '=', 'active').or('expiresAt', '>', now))
      .orderBy('expiresAt', 'desc')
      .execute();
    return rows.map((row) => ({ ...row, acknowledged: row.acknowledged === 1 }));
  }

  /**
   * A second code from the same person replaces the first link, so one Remove ends all access.
   * @param {string} code
   * @param {{ supporterId: string, client: string }} caller
   */
  async redeem(code, caller) {
    const { recoveryUserId, sharedName } = await this.invites.spend(code, caller);
    const pair = { recoveryUserId, supporterId: caller.supporterId };
    const newest = this.#db
      .selectFrom('supporter_links')
      .select('id')
      .where((eb) => eb.and(pair))
      .orderBy('redeemedAt', 'desc')
      .orderBy('id')
      .limit(1);
    await this.#db
      .updateTable('supporter_links')
      .set(REVOKED)
      .where((eb) => eb.and(pair))
      .where('id', '<>', newest)
      .execute();
    await this.#tell(recoveryUserId);
    return { sharedName };
  }

  /**
   * @param {string} ownerId
   * @param {string} id
   */
  async acknowledge(ownerId, id) {
    const { status } = await this.#ownLink(ownerId, id);
    if (status !== 'active') throw notFound('link');
    await this.#db
      .updateTable('supporter_links')
      .set({ acknowledged: 1 })
      .where('id', '=', id)
      .execute();
    await this.#tell(ownerId);
  }

  /**
   * Ends a link, or cancels its code. Doing so twice is no error.
   * @param {string} ownerId
   * @param {string} id
   */
  async revoke(ownerId, id) {
    const { supporterId } = await this.#ownLink(ownerId, id);
    await this.#db.updateTable('supporter_links').set(REVOKED).where('id', '=', id).execute();
    await this.#tell(ownerId);
    if (supporterId) await this.#tell(supporterId);
  }

  /** For a restore: a backup can hold links that their owners have since revoked. */
  async endAll() {
    await this.#db.deleteFrom('supporter_links').execute();
  }

  /**
   * @param {string} supporterId
   * @returns {Promise<SupportedPerson[]>}
   */
  async supportedBy(supporterId) {
    const { services, now } = this.#context;
    const links = await this.#followed(supporterId).select('recoveryUserId').execute();
    return Promise.all(
      links.map(async ({ recoveryUserId: userId, sharedName }) => {
        const [profile, relapses, awarded] = await Promise.all([
          services.sync.find(userId, 'profile', userId),
          services.sync.list(userId, 'relapse'),
          services.sync.list(userId, 'badge'),
        ]);
        return { sharedName, ...sharedProgress({ profile, relapses, awarded }, now()) };
      }),
    );
  }

  /**
   * A supporter's own side of their links, for their export.
   * @param {string} supporterId
   */
  followedBy(supporterId) {
    return this.#followed(supporterId).select('redeemedAt').execute();
  }

  /**
   * An owner who is suspended, or has chosen another role, cannot reach Remove, so nothing is shared.
   * @param {string} supporterId
   */
  #followed(supporterId) {
    return this.#db
      .selectFrom('supporter_links')
      .innerJoin('users', 'users.id', 'recoveryUserId')
      .select('sharedName')
      .where('supporterId', '=', supporterId)
      .where('status', '=', 'active')
      .where((eb) => eb('role', '=', 'recovery').or('role', 'is', null))
      .where('suspendedAt', 'is', null)
      .orderBy('redeemedAt');
  }

  /**
   * @param {string} ownerId
   * @param {string} id
   */
  #ownLink(ownerId, id) {
    return this.#db
      .selectFrom('supporter_links')
      .select(['status', 'supporterId'])
      .where('id', '=', id)
      .where('recoveryUserId', '=', ownerId)
      .executeTakeFirstOrThrow(() => notFound('link'));
  }

  /** @param {string} userId */
  #tell(userId) {
    const notice = { room: userRoom(userId), event: 'supportersChanged', ids: {} };
    return notifyClients(this.#context, notice);
  }
}
