import { ValidationError } from '#core/validation.js';
import { isMissingReference, isOutage, isUnstorableText } from './db/faults.js';

/** @import { Refusal } from '#core/sync/protocol.js' */

/** A refusal meant for the caller, over HTTP, on the socket or at the staff console. */
export class ApiError extends Error {
  /**
   * @param {number} status
   * @param {string} code
   * @param {string} message
   * @param {{ fields?: Record<string, string>, retryAfter?: number }} [details] `retryAfter` is
   *   in seconds.
   */
  constructor(status, code, message, { fields, retryAfter } = {}) {
    super(message);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.fields = fields;
    this.retryAfter = retryAfter;
  }

  /** @returns {Refusal} */
  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

/** @param {string} what */
export const notFound = (what) => new ApiError(404, 'not_found', `There is no such ${what}.`);

/**
 * What the caller is told about anything thrown. Only faults of the server's own are logged.
 * @param {unknown} error
 * @param {Pick<import('pino').BaseLogger, 'warn' | 'error'>} log
 */
export function toApiError(error, log) {
  if (error instanceof ApiError) return error;
  if (error instanceof ValidationError) {
    return new ApiError(422, 'invalid', error.message, { fields: error.fields });
  }
  if (isUnstorableText(error)) {
    return new ApiError(422, 'invalid', 'Text cannot hold the character U+0000.');
  }
  if (isMissingReference(error)) {
    return new ApiError(409, 'conflict', 'Something this depends on has just been removed.');
  }
  if (isOutage(error)) {
    log.warn({ err: error }, 'the database is unavailable');
    const message = 'The server cannot reach its database. Try again in a moment.';
    return new ApiError(503, 'unavailable', message, { retryAfter: 5 });
  }
  log.error({ err: error }, 'unexpected error');
  return new ApiError(500, 'internal', 'Something went wrong on the server. Try again later.');
}
