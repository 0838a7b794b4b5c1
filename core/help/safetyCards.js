import { soberDays } from '../runs.js';
import { DAY, toMillis } from '../time.js';

/** @import { Craving, Profile, Relapse, SubstanceKind } from '../records/types.js' */
/** @import { Instant } from '../time.js' */

/** @type {SubstanceKind[]} */
const NEITHER_ALCOHOL_NOR_SEDATIVE = ['opioids', 'stimulants', 'cannabis', 'nicotine', 'behaviour'];

/** @type {SubstanceKind[]} */
const LOW_OVERDOSE_RISK = ['cannabis', 'nicotine', 'behaviour'];

const FIRST_WEEK_DAYS = 7;
const AFTER_USE_LASTS = 3 * DAY;

/**
 * No answer, or "other", rules nothing out.
 * @param {readonly SubstanceKind[]} kinds
 * @param {SubstanceKind[]} exempt
 */
const isRuledOut = (kinds, exempt) =>
  kinds.length > 0 && kinds.every((kind) => exempt.includes(kind));

/**
 * Whether to say that stopping suddenly can be dangerous.
 * @param {Pick<Profile, 'startAt' | 'timezone' | 'substanceKinds'>} profile
 * @param {Instant} now
 */
export function warnsOfWithdrawal({ startAt, timezone, substanceKinds }, now) {
  return (
    !isRuledOut(substanceKinds, NEITHER_ALCOHOL_NOR_SEDATIVE) &&
    soberDays({ startAt, now, timezone }) < FIRST_WEEK_DAYS
  );
}

/**
 * Whether to say, after a reset or a "used", that tolerance has dropped.
 * @param {readonly SubstanceKind[]} substanceKinds
 */
export const warnsOfTolerance = (substanceKinds) => !isRuledOut(substanceKinds, LOW_OVERDOSE_RISK);

/**
 * Whether a reset or a "used" dates from the last three days. One that a wrong clock dated far
 * ahead does not count.
 * @param {readonly Pick<Relapse, 'newStartAt'>[]} relapses
 * @param {readonly Pick<Craving, 'occurredAt' | 'outcome'>[]} cravings Newest first.
 * @param {Instant} now
 */
export function usedLately(relapses, cravings, now) {
  /** @param {string} instant */
  const age = (instant) => toMillis(now) - toMillis(instant);
  /** @param {string} instant */
  const isRecent = (instant) => Math.abs(age(instant)) < AFTER_USE_LASTS;
  // This is asked every second, so it reads no further back than it must.
  for (const { outcome, occurredAt } of cravings) {
    if (age(occurredAt) >= AFTER_USE_LASTS) break;
    if (outcome === 'used' && isRecent(occurredAt)) return true;
  }
  return relapses.some(({ newStartAt }) => isRecent(newStartAt));
}
