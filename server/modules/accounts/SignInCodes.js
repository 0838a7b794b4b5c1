import { randomInt } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, HOUR, MINUTE, toIso } from '#core/time.js';
import { ApiError } from '../../errors.js';
import { hashOf } from '../../hash.js';
import { smtpSender } from '../../providers/mail.js';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { Tables } from './tables.js' */

const MINUTES_VALID = 10;
const NEWEST_CODES_TRIED = 3;

/*
 * One client runs out of tries well before the mailbox does, so a stranger cannot spend the owner's
 * share. Many strangers together can, but every count lapses within a day.
 */
const CODES_BY_CLIENT = { name: 'codes by client', most: 120, per: MINUTE };
const CODES_BY_PAIR = { name: 'codes by pair', most: 10, per: 15 * MINUTE };
const CODES_BY_MAILBOX = { name: 'codes by mailbox', most: 60, per: HOUR };
const GUESSES_BY_CLIENT = { name: 'guesses by client', most: 240, per: MINUTE };
const GUESSES_BY_PAIR = { name: 'guesses by pair', most: 10, per: 15 * MINUTE };
const DAILY_GUESSES_BY_PAIR = { name: 'daily guesses by pair', most: 30, per: DAY };
const GUESSES_BY_MAILBOX = { name: 'guesses by mailbox', most: 100, per: DAY };

/**
 * Anyone may see this in an inbox or on a lock screen, so it does not say what the app is for.
 * @param {string} code
 */
const mailWith = (code) => ({
  subject: 'Your sign-in code',
  text:
    `Your sign-in code is ${code}\n\nIt works once, for ${MINUTES_VALID} minutes.\n` +
    'If you did not ask for it, you can ignore this message.\n',
});

/** One-time codes. Nothing here reads the accounts, so no answer can tell who has one. */
export class SignInCodes {
  #context;
  /** @type {Kysely<Tables>} */
  #db;
  #sendMail;

  /** @param {Context} context */
  constructor(context) {
    const { SMTP_URL, MAIL_FROM } = context.settings;
    this.#context = context;
    this.#db = context.db;
    this.#sendMail = SMTP_URL ? smtpSender(SMTP_URL, MAIL_FROM) : null;
  }

  /**
   * @param {string} email
   * @param {{ client: string, isProxied: boolean }} caller
   */
  async send(email, { client, isProxied }) {
    const { limits, now, print, log } = this.#context;
    if (isProxied && !this.#sendMail) {
      const message = 'This server is behind a proxy, so it needs SMTP_URL to send sign-in codes.';
      throw new ApiError(503, 'mail_unavailable', message);
    }
    await limits.take(CODES_BY_CLIENT, client);
    await limits.take(CODES_BY_PAIR, email, client);
    await limits.take(CODES_BY_MAILBOX, email);

    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const emailHash = hashOf(email);
    await this.#db
      .insertInto('sign_in_codes')
      .values({
        emailHash,
        codeHash: hashOf(email, code),
        clientHash: hashOf(email, client),
        position: sql`(select coalesce(max("position"), 0) + 1 from sign_in_codes where "emailHash" = ${emailHash})`,
        expiresAt: toIso(now() + MINUTES_VALID * MINUTE),
      })
      .execute();

    if (!this.#sendMail) return print(`Sign-in code for ${email}: ${code}`);
    await this.#sendMail({ to: email, ...mailWith(code) }).catch((err) => {
      log.error({ err }, 'a sign-in mail was not sent');
      const message = 'The code could not be sent. Check the address, or try again in a moment.';
      throw new ApiError(503, 'mail_unavailable', message);
    });
  }

  /**
   * Uses a code up. Only a right one starts the count of guesses again.
   * @param {string} email
   * @param {string} code
   * @param {string} client
   * @throws {ApiError}
   */
  async redeem(email, code, client) {
    const { limits } = this.#context;
    await limits.take(GUESSES_BY_CLIENT, client);
    await limits.take(GUESSES_BY_PAIR, email, client);
    await limits.take(DAILY_GUESSES_BY_PAIR, email, client);
    await limits.take(GUESSES_BY_MAILBOX, email);

    const codeHash = hashOf(email, code);
    const isRight = (await this.#liveCodes(email, client)).includes(codeHash);
    if (!isRight || !(await this.#spend(email, codeHash))) {
      const message = 'That code is not right, or it has expired. Check it, or ask for a new one.';
      throw new ApiError(422, 'wrong_code', message, { fields: { code: message } });
    }
    for (const limit of [CODES_BY_PAIR, GUESSES_BY_PAIR, DAILY_GUESSES_BY_PAIR]) {
      await limits.clear(limit, email, client);
    }
    await limits.clear(GUESSES_BY_MAILBOX, email);
  }

  /**
   * Only the newest few count, or asking for many would improve a guesser's odds. Those this client
   * asked for are counted apart, so a stranger's requests cannot push the owner's code out.
   * @param {string} email
   * @param {string} client
   */
  async #liveCodes(email, client) {
    const codes = await this.#db
      .selectFrom('sign_in_codes')
      .select(['codeHash', 'clientHash'])
      .where('emailHash', '=', hashOf(email))
      .where('expiresAt', '>', toIso(this.#context.now()))
      .orderBy('position', 'desc')
      .execute();
    const ownHash = hashOf(email, client);
    return [codes, codes.filter(({ clientHash }) => clientHash === ownHash)]
      .flatMap((list) => list.slice(0, NEWEST_CODES_TRIED))
      .map(({ codeHash }) => codeHash);
  }

  /**
   * Of two requests with the same code, only one finds a row to delete.
   * @param {string} email
   * @param {string} codeHash
   */
  async #spend(email, codeHash) {
    const { numDeletedRows } = await this.#db
      .deleteFrom('sign_in_codes')
      .where('emailHash', '=', hashOf(email))
      .where('codeHash', '=', codeHash)
      .executeTakeFirstOrThrow();
    return numDeletedRows > 0;
  }

  /**
   * @param {Kysely<Tables>} trx
   * @param {string} email
   */
  async forget(trx, email) {
    await trx.deleteFrom('sign_in_codes').where('emailHash', '=', hashOf(email)).execute();
  }

  async sweep() {
    const now = toIso(this.#context.now());
    await this.#db.deleteFrom('sign_in_codes').where('expiresAt', '<=', now).execute();
  }
}
