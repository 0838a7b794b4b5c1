import { credentialsOf } from '#core/therapists.js';
import { HOUR, toIso } from '#core/time.js';
import { ApiError, notFound } from '../../errors.js';
import { redrawPhoto } from './photo.js';
import {
  profiles,
  standing,
  toProfile,
  toTherapist,
  withAccounts,
  writePhoto,
  writeProfile,
} from './queries.js';

/** @import { Kysely } from 'kysely' */
/** @import { TherapistForm, TherapistStatus } from '#core/therapists.js' */
/** @import { Context } from '../../context.js' */
/** @import { Db } from '../../db/index.js' */
/** @import { Tables } from './queries.js' */

/** @typedef {{ status: TherapistStatus, name: string, takingClients: boolean }} Standing */

/** Published when a therapist is verified or suspended, or is pending again. */
export const STANDING_CHANGED = 'therapists.standingChanged';

const SAVES = { name: 'therapist profile saves', most: 60, per: HOUR };

export class Therapists {
  #context;
  /** @type {Kysely<Tables>} */
  #db;

  /** @param {Context} context */
  constructor(context) {
    this.#context = context;
    this.#db = context.db;
  }

  /**
   * Someone with no profile is left out.
   * @param {string[]} userIds
   * @param {Db} [db] The caller's transaction, if it is in one.
   * @returns {Promise<Map<string, Standing>>}
   */
  async standingOf(userIds, db = this.#db) {
    if (userIds.length === 0) return new Map();
    const rows = await withAccounts(db)
      .select(['profile.userId', 'name', 'takingClients', standing.as('status')])
      .where('profile.userId', 'in', [...new Set(userIds)])
      .execute();
    return new Map(
      rows.map(({ userId, status, name, takingClients }) => [
        userId,
        { status, name, takingClients: takingClients === 1 },
      ]),
    );
  }

  /** The verified therapists, with those who take new clients first. */
  async directory() {
    const rows = await profiles(this.#db)
      .where(standing, '=', 'verified')
      .orderBy('takingClients', 'desc')
      .orderBy('credentials')
      .execute();
    return rows.map(toTherapist);
  }

  /**
   * For staff: every profile, the longest unchanged first.
   * @param {TherapistStatus} [status]
   */
  async all(status) {
    const query = profiles(this.#db).select(['email', 'updatedAt']).orderBy('updatedAt');
    const rows = await (status ? query.where(standing, '=', status) : query).execute();
    return rows.map((row) => ({ ...toProfile(row), email: row.email, updatedAt: row.updatedAt }));
  }

  /** @param {string} userId */
  async profileOf(userId) {
    const row = await profiles(this.#db).where('profile.userId', '=', userId).executeTakeFirst();
    return row ? toProfile(row) : null;
  }

  /**
   * Until a therapist is verified, and while they are suspended, only they can see their photo.
   * @param {string} userId
   * @param {string} viewerId
   */
  async photoOf(userId, viewerId) {
    const row = await withAccounts(this.#db)
      .innerJoin('therapist_photos as photo', 'photo.userId', 'profile.userId')
      .select('photo.data')
      .where('profile.userId', '=', userId)
      .$if(viewerId !== userId, (query) => query.where(standing, '=', 'verified'))
      .executeTakeFirst();
    return row?.data ?? null;
  }

  /**
   * @param {string} userId
   * @param {TherapistForm} form
   */
  async save(userId, { photo: upload, specialties, languages, ...form }) {
    const { limits, events, now } = this.#context;
    await limits.take(SAVES, userId);
    await this.#protectPseudonym(userId);
    const photo = typeof upload === 'string' ? await redrawPhoto(upload) : upload;
    await this.#db.transaction().execute(async (trx) => {
      const before = (await this.standingOf([userId], trx)).get(userId);
      const { status } = await writeProfile(trx, {
        ...form,
        userId,
        specialties: JSON.stringify(specialties),
        languages: JSON.stringify(languages),
        credentials: credentialsOf(form),
        updatedAt: toIso(now()),
      });
      if (photo !== undefined) await writePhoto(trx, userId, photo);
      if (before && before.status !== status) {
        await events.publish(STANDING_CHANGED, {}, trx);
      }
    });
  }

  /**
   * An account has one id, on its messages and in the directory, so a first profile would put a
   * real name to everything it wrote as a member.
   * @param {string} userId
   */
  async #protectPseudonym(userId) {
    if (await this.profileOf(userId)) return;
    if (!(await this.#context.services.chat.hasWritten(userId))) return;
    throw new ApiError(
      409,
      'has_member_messages',
      'This account has written in chat under a pseudonym, and a profile would put your real name to those messages. Sign in with another e-mail address for your practice.',
    );
  }

  /**
   * @param {string} userId
   * @param {boolean} takingClients
   */
  async setTakingClients(userId, takingClients) {
    const { numUpdatedRows } = await this.#db
      .updateTable('therapist_profiles')
      .set({ takingClients: +takingClients })
      .where('userId', '=', userId)
      .executeTakeFirstOrThrow();
    if (!numUpdatedRows) throw notFound('therapist profile');
  }

  /**
   * Verifies a profile as staff saw it. False if its name or licence has changed since.
   * @param {{ userId: string, name: string, licenceNo: string }} checked
   */
  verify(checked) {
    return this.#setStatus(checked.userId, 'verified', credentialsOf(checked));
  }

  /** @param {string} userId */
  suspend(userId) {
    return this.#setStatus(userId, 'suspended');
  }

  /**
   * @param {string} userId
   * @param {TherapistStatus} status
   * @param {string} [credentials]
   */
  #setStatus(userId, status, credentials) {
    return this.#db.transaction().execute(async (trx) => {
      let update = trx.updateTable('therapist_profiles').where('userId', '=', userId);
      if (credentials) update = update.where('credentials', '=', credentials);
      const { numUpdatedRows } = await update.set({ status }).executeTakeFirstOrThrow();
      if (numUpdatedRows) await this.#context.events.publish(STANDING_CHANGED, {}, trx);
      return numUpdatedRows > 0;
    });
  }
}
