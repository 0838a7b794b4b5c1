import { isPremium } from '#core/premium.js';
import { anyOf } from '../../db/anyOf.js';
import { VendorErasures } from '../../providers/vendorErasures.js';
import { announceChange } from './announceChange.js';
import { StoreChecks } from './StoreChecks.js';
import { toEntitlement } from './tables.js';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { Tables } from './tables.js' */

export class Premium {
  #context;
  /** @type {Kysely<Tables>} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#db = context.db;
    this.erasures = new VendorErasures(context, 'RevenueCat');
    /** Null when RevenueCat is off. */
    this.store = context.settings.REVENUECAT_SECRET_KEY ? new StoreChecks(context) : null;
  }

  /** @param {string} userId */
  async entitlementOf(userId) {
    const [row] = await this.#rows([userId]);
    const entitlement = toEntitlement(userId, row);
    return { ...entitlement, premium: isPremium(entitlement, this.#context.now()) };
  }

  /** @param {string} userId */
  async isPremium(userId) {
    return (await this.entitlementOf(userId)).premium;
  }

  /**
   * Which of these people have premium, in one query.
   * @param {string[]} userIds
   */
  async premiumAmong(userIds) {
    const now = this.#context.now();
    const rows = userIds.length > 0 ? await this.#rows(userIds) : [];
    const entitled = rows.filter((row) => isPremium(toEntitlement(row.userId, row), now));
    return new Set(entitled.map(({ userId }) => userId));
  }

  /** @param {string[]} userIds */
  #rows(userIds) {
    return this.#db
      .selectFrom('entitlements')
      .selectAll()
      .where('userId', 'in', anyOf(this.#context, userIds))
      .execute();
  }

  /**
   * Replaces any earlier grant.
   * @param {string} userId
   * @param {string | null} [until]
   */
  grant(userId, until = null) {
    return this.#writeGrant(userId, { manualGrant: 1, manualGrantUntil: until });
  }

  /** @param {string} userId */
  revoke(userId) {
    return this.#writeGrant(userId, { manualGrant: 0, manualGrantUntil: null });
  }

  /**
   * @param {string} userId
   * @param {{ manualGrant: number, manualGrantUntil: string | null }} grant
   */
  async #writeGrant(userId, grant) {
    await this.#db.transaction().execute(async (trx) => {
      await trx
        .insertInto('entitlements')
        .values({ userId, ...grant })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(grant))
        .execute();
      await announceChange(this.#context, userId, trx);
    });
    return this.entitlementOf(userId);
  }

  /**
   * @param {import('../../db/index.js').Db} trx
   * @param {string} userId
   */
  async erase(trx, userId) {
    if (this.store) await this.erasures.add(userId, trx);
  }

  deleteCustomers() {
    const revenueCat = this.store?.revenueCat;
    return this.erasures.settle(revenueCat ? (id) => revenueCat.deleteCustomer(id) : null);
  }
}
