import { DAY, HOUR, MINUTE } from '#core/time.js';
import { ApiError } from '../../errors.js';

/** @import { RateLimiter } from '../../limits.js' */

const CODES_BY_CLIENT = { name: 'codes by client', most: 120, per: MINUTE };
const CODES_BY_PAIR = { name: 'codes by pair', most: 10, per: 15 * MINUTE };
const CODES_BY_MAILBOX = { name: 'codes by mailbox', most: 60, per: HOUR };

/** Half a code's life, so whoever is refused has a mail with at least five minutes left on it. */
const CODES_PAST_THE_LIMITS = { name: 'codes past the limits', most: 1, per: 5 * MINUTE };

const GUESSES_BY_CLIENT = { name: 'guesses by client', most: 240, per: MINUTE };
const GUESSES_BY_PAIR = { name: 'guesses by pair', most: 10, per: 15 * MINUTE };
const DAILY_GUESSES_BY_PAIR = { name: 'daily guesses by pair', most: 30, per: DAY };
const GUESSES_BY_MAILBOX = { name: 'guesses by mailbox', most: 100, per: 365 * DAY };

/** @param {unknown} error */
function asLimitReached(error) {
  if (error instanceof ApiError && error.status === 429) return error;
  throw error;
}

/**
 * Strangers can use up any count that names an address, so none of those counts stops its owner:
 * there is always a recent mail in the inbox, and its long code is never refused.
 */
export class SignInLimits {
  #limits;

  /** @param {RateLimiter} limits */
  constructor(limits) {
    this.#limits = limits;
  }

  /**
   * @param {string} email
   * @param {string} client
   * @throws {ApiError} 429.
   */
  async takeMail(email, client) {
    await this.#limits.take(CODES_BY_CLIENT, client);
    try {
      await this.#limits.take(CODES_BY_PAIR, email, client);
      await this.#limits.take(CODES_BY_MAILBOX, email);
    } catch (error) {
      asLimitReached(error);
      await this.#limits.take(CODES_PAST_THE_LIMITS, email).catch((refusal) => {
        const { retryAfter } = asLimitReached(refusal);
        const message = 'A code has just been sent. Use the long code in the newest e-mail.';
        throw new ApiError(429, 'code_already_sent', message, { retryAfter });
      });
    }
  }

  /**
   * One client runs out of six-digit guesses well before the mailbox does.
   * @param {string} email
   * @param {string} client
   * @param {{ isLong: boolean }} guess
   * @throws {ApiError} 429.
   */
  async takeGuess(email, client, { isLong }) {
    await this.#limits.take(GUESSES_BY_CLIENT, client);
    if (isLong) return;
    try {
      await this.#limits.take(GUESSES_BY_PAIR, email, client);
      await this.#limits.take(DAILY_GUESSES_BY_PAIR, email, client);
      await this.#limits.take(GUESSES_BY_MAILBOX, email);
    } catch (error) {
      const { retryAfter } = asLimitReached(error);
      const message = 'Too many codes have been tried. Enter the long code from the same e-mail.';
      throw new ApiError(429, 'use_long_code', message, { retryAfter, fields: { code: message } });
    }
  }

  /**
   * After a right code. Asking for a new one starts nothing again.
   * @param {string} email
   * @param {string} client
   */
  async startAgain(email, client) {
    for (const limit of [CODES_BY_PAIR, GUESSES_BY_PAIR, DAILY_GUESSES_BY_PAIR]) {
      await this.#limits.clear(limit, email, client);
    }
    for (const limit of [CODES_PAST_THE_LIMITS, GUESSES_BY_MAILBOX]) {
      await this.#limits.clear(limit, email);
    }
  }
}
