import { randomInt } from 'node:crypto';
import { ApiError } from './errors.js';

export const newSixDigitCode = () => String(randomInt(1_000_000)).padStart(6, '0');

/** @param {string} message Shown beside the field. */
export const wrongCode = (message) =>
  new ApiError(422, 'wrong_code', message, { fields: { code: message } });
