import { DAY, MINUTE } from '#core/time.js';
import { ApiError } from '../../errors.js';
import { Fcm } from '../../providers/fcm.js';
import { Pushes } from './Pushes.js';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { Session } from '../accounts/index.js' */
/** @import { Tables } from './tables.js' */

/** Past this, the alert already on the phone stands for the rest. */
const ALERTS = { name: 'chat alert', most: 3, per: MINUTE };

export class Notifications {
  #context;
  /** @type {Kysely<Tables>} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    const { settings, now, log } = context;
    const account = settings.FCM_KEY_FILE;
    this.#context = context;
    this.#db = context.db;
    /** Null when FCM is off. */
    this.pushes = account
      ? new Pushes(context, new Fcm(account, { url: settings.FCM_URL, now, log }))
      : null;
  }

  /**
   * A session has one token and a token one session, so ending the session silences the device,
   * and a phone that changes hands stops getting the last person's pushes.
   * @param {Session} session
   * @param {{ token: string, platform: string }} device
   */
  async register({ id: sessionId, user }, { token, platform }) {
    if (!this.pushes) throw new ApiError(404, 'push_off', 'This server sends no notifications.');
    await this.#db.transaction().execute(async (trx) => {
      await trx
        .deleteFrom('device_tokens')
        .where((eb) => eb.or({ sessionId, token }))
        .where((eb) => eb.not(eb.and({ sessionId, token })))
        .execute();
      const holder = { userId: user.id, sessionId, platform };
      await trx
        .insertInto('device_tokens')
        .values({ token, ...holder })
        .onConflict((conflict) => conflict.column('token').doUpdateSet(holder))
        .execute();
    });
  }

  /** @param {Session} session */
  async unregister({ id }) {
    await this.#db.deleteFrom('device_tokens').where('sessionId', '=', id).execute();
  }

  /** @param {string} userId */
  devicesOf(userId) {
    return this.#db
      .selectFrom('device_tokens')
      .select(['userId', 'token', 'platform'])
      .where('userId', '=', userId)
      .orderBy('token')
      .execute();
  }

  /**
   * Tells someone of a direct message that has been stored. Sending it never waits on this.
   * @param {{ roomId: string, userId: string }} recipient
   */
  alertMessage({ roomId, userId }) {
    this.#alert(roomId, userId).catch((err) => {
      if (!(err instanceof ApiError)) this.#context.log.error({ err }, 'a chat alert failed');
    });
  }

  /**
   * @param {string} roomId
   * @param {string} userId
   */
  async #alert(roomId, userId) {
    if (!this.pushes) return;
    const tokens = await this.pushes.tokensOf([userId]);
    if (tokens.length === 0) return;
    await this.#context.limits.take(ALERTS, userId, roomId);
    await this.pushes.send(tokens, { kind: 'message', roomId }, this.#context.now() + DAY);
  }
}
