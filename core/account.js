import { z } from 'zod';
import * as field from './fields.js';
import { messages } from './messages.js';

export const ROLES = /** @type {const} */ (['recovery', 'supporter', 'therapist']);
export const DISPLAY_NAME_LIMIT = 40;

/** @typedef {(typeof ROLES)[number]} Role */

/**
 * The signed-in person, as only they see themselves.
 * @typedef {object} User
 * @property {string} id
 * @property {string | null} email Null when a sign-in provider gave no address it vouches for.
 * @property {Role | null} role Null until chosen.
 * @property {string} displayName
 * @property {string} createdAt
 * @property {string} timezone
 * @property {string} locale
 * @property {boolean} acceptsRoomRules
 */

/**
 * Why a token no longer works: the `error.code` of a 401. Each asks something else of a device.
 * @typedef {'unauthorized' | 'account_deleted' | 'server_restored'} SessionEnd
 */

export const email = z
  .string(messages.notAnEmail)
  .trim()
  .toLowerCase()
  .max(254, messages.notAnEmail)
  .regex(z.regexes.html5Email, messages.notAnEmail)
  .regex(/@.+\../, messages.notAnEmail);

/** A code, with whatever spaces or dashes came along when it was copied. */
const copiedCode = z
  .string(messages.notACode)
  .max(40, messages.notACode)
  .overwrite((text) => text.normalize('NFKC').replace(/[\s.‐-―-]/g, ''));

export const sixDigitCode = copiedCode.regex(/^\d{6}$/, messages.notACode);

/** A sign-in mail also has a code of this many letters, which is too long to guess. */
export const LONG_CODE_LENGTH = 16;

const signInCode = copiedCode
  .toUpperCase()
  .regex(new RegExp(`^(\\d{6}|[A-Z]{${LONG_CODE_LENGTH}})$`), messages.notASignInCode);

/** @param {string} tag */
function canonicalLocale(tag) {
  try {
    return Intl.getCanonicalLocales(tag.trim().replace(/_/g, '-'))[0];
  } catch {
    return '';
  }
}

export const codeRequest = z.object({ email });
export const codeAnswer = z.object({ email, code: signInCode });

export const userPatch = z
  .object({
    role: field.oneOf(ROLES),
    displayName: field.label(DISPLAY_NAME_LIMIT),
    timezone: field.timezone,
    locale: z.string().max(85).overwrite(canonicalLocale).min(1, messages.notALocale),
    acceptsRoomRules: z.boolean(),
  })
  .partial();

/** @typedef {z.output<typeof userPatch>} UserPatch */
