import { ApiError } from '../../errors.js';
import { hashOf } from '../../hash.js';
import { Apple } from '../../providers/apple.js';
import { Google } from '../../providers/google.js';
import { IdentityRefused } from '../../providers/identityTokens.js';
import { VendorError } from '../../providers/vendor.js';
import { VendorErasures } from '../../providers/vendorErasures.js';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { Db } from '../../db/index.js' */
/** @import { Identity } from '../../providers/identityTokens.js' */

/** @typedef {keyof typeof NAMES} Provider */

/**
 * @typedef {{ identities: { provider: Provider, subject: string, userId: string,
 *   refreshToken: string | null } }} Tables
 */

const NAMES = { apple: 'Apple', google: 'Google' };

/** Which account each Apple or Google identity opens. A provider that is off is null. */
export class Identities {
  #context;
  #revocations;
  /** @type {Kysely<Tables>} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    const { settings, now } = context;
    this.#context = context;
    this.#db = context.db;
    this.#revocations = new VendorErasures(context, NAMES.apple);
    this.apple = settings.APPLE_CLIENT_ID ? new Apple(settings, now) : null;
    this.google = settings.GOOGLE_CLIENT_IDS.length > 0 ? new Google(settings, now) : null;
  }

  /**
   * @param {Provider} provider
   * @param {Promise<Identity> | undefined} identifying The provider's check, if it is on.
   */
  async signIn(provider, identifying) {
    const name = NAMES[provider];
    if (!identifying) {
      throw new ApiError(404, 'provider_off', `This server does not offer sign-in with ${name}.`);
    }
    const identity = await identifying.catch((err) => {
      throw this.#refusalFor(err, name);
    });
    const userId = await this.#db
      .transaction()
      .execute((trx) => this.#accountFor(trx, provider, identity));
    const session = await this.#context.services.accounts.sessions.start(userId);
    return { ...session, identityKey: hashOf(provider, identity.subject) };
  }

  /**
   * @param {unknown} err
   * @param {string} name
   */
  #refusalFor(err, name) {
    const { log } = this.#context;
    if (err instanceof IdentityRefused) {
      log.info({ provider: name, check: err.code }, 'an identity token was refused');
      const message = `That sign-in with ${name} could not be confirmed. Please try again.`;
      return new ApiError(401, 'invalid_identity', message);
    }
    if (!(err instanceof VendorError)) return err;
    log.warn({ err, provider: name }, 'a sign-in provider gave no usable answer');
    const message = `${name} cannot be reached just now. Try again, or sign in by e-mail.`;
    return new ApiError(503, 'provider_unavailable', message, { retryAfter: 30 });
  }

  /**
   * The address matters only the first time. After that an identity keeps its account.
   * @param {Db} transaction
   * @param {Provider} provider
   * @param {Identity} identity
   */
  async #accountFor(transaction, provider, { subject, email, refreshToken }) {
    /** @type {Kysely<Tables>} */
    const trx = transaction;
    const known = await trx
      .updateTable('identities')
      .set({ refreshToken })
      .where((eb) => eb.and({ provider, subject }))
      .returning('userId')
      .executeTakeFirst();
    if (known) return known.userId;

    const { id } = await this.#context.services.accounts.findOrCreate(email, transaction);
    const { userId } = await trx
      .insertInto('identities')
      .values({ provider, subject, userId: id, refreshToken })
      .onConflict((conflict) =>
        conflict.columns(['provider', 'subject']).doUpdateSet({ refreshToken }),
      )
      .returning('userId')
      .executeTakeFirstOrThrow();
    // Another sign-in made the account first. Throwing rolls the spare one back.
    if (userId !== id) throw new ApiError(409, 'conflict', 'Please try signing in again.');
    return userId;
  }

  /** @param {string} userId */
  of(userId) {
    return this.#db
      .selectFrom('identities')
      .select(['provider', 'subject'])
      .where('userId', '=', userId)
      .orderBy('provider')
      .execute();
  }

  /**
   * @param {Db} transaction
   * @param {string} userId
   */
  async erase(transaction, userId) {
    /** @type {Kysely<Tables>} */
    const trx = transaction;
    const erased = await trx
      .deleteFrom('identities')
      .where('userId', '=', userId)
      .returning('refreshToken')
      .execute();
    for (const { refreshToken } of erased) {
      if (refreshToken) await this.#revocations.add(refreshToken, transaction);
    }
  }

  revokeTokens() {
    const { apple } = this;
    return this.#revocations.settle(apple && ((token) => apple.revoke(token)));
  }
}
