import { sum } from './tally.js';
import { addCalendar, DAY, HOUR, MINUTE, toMillis, wallTime } from './time.js';

/** @import { Instant } from './time.js' */
/** @import { Profile, Relapse } from './records/types.js' */

/**
 * One unbroken stretch of sobriety. The current run has no end and no relapse.
 * @typedef {object} Run
 * @property {string} startAt
 * @property {string | null} endedAt
 * @property {string} timezone
 * @property {Relapse | null} relapse The reset that ended it.
 */

/**
 * Days turn over at the start's clock time, so a clock change neither adds nor removes one.
 * @param {{ startAt: Instant, now: Instant, timezone: string }} run
 */
export function soberDays({ startAt, now, timezone }) {
  /** @param {number} days */
  const reached = (days) => addCalendar(startAt, days, 'days', timezone) <= toMillis(now);
  let days = Math.max(0, Math.floor((wallTime(now, timezone) - wallTime(startAt, timezone)) / DAY));
  while (reached(days + 1)) days += 1;
  while (days > 0 && !reached(days)) days -= 1;
  return days;
}

/**
 * Whole days, and the hours and minutes since the last of them turned over.
 * @param {{ startAt: Instant, now: Instant, timezone: string }} run
 */
export function soberTime(run) {
  const days = soberDays(run);
  const turnedAt = addCalendar(run.startAt, days, 'days', run.timezone);
  const rest = Math.max(0, toMillis(run.now) - turnedAt);
  return { days, hours: Math.floor(rest / HOUR), minutes: Math.floor((rest % HOUR) / MINUTE) };
}

/**
 * Every run, oldest first, ending with the current one. Two offline devices can each log the same
 * reset, so runs that share a start count once and none reaches into the next.
 * @param {Profile} profile
 * @param {readonly Relapse[]} relapses
 * @returns {Run[]}
 */
export function runsOf(profile, relapses) {
  /** @type {Run[]} */
  const runs = [
    { startAt: profile.startAt, endedAt: null, timezone: profile.timezone, relapse: null },
  ];
  const latestFirst = relapses
    .map((relapse) => ({ relapse, endedAt: relapse.endedAt ?? relapse.newStartAt }))
    .sort(
      (a, b) =>
        toMillis(b.relapse.previousStartAt) - toMillis(a.relapse.previousStartAt) ||
        toMillis(a.endedAt) - toMillis(b.endedAt),
    );
  for (const { relapse, endedAt } of latestFirst) {
    const next = runs[runs.length - 1];
    if (relapse.previousStartAt >= next.startAt) continue;
    runs.push({
      startAt: relapse.previousStartAt,
      endedAt: endedAt < next.startAt ? endedAt : next.startAt,
      timezone: relapse.timezone,
      relapse,
    });
  }
  return runs.reverse();
}

/**
 * @param {Run} run
 * @param {Instant} now
 */
export function runDays({ startAt, endedAt, timezone }, now) {
  return soberDays({ startAt, now: endedAt ?? now, timezone });
}

/**
 * @param {readonly Run[]} runs
 * @param {Instant} now
 */
export function runTotals(runs, now) {
  const lengths = runs.map((run) => runDays(run, now));
  return { longest: Math.max(0, ...lengths), total: sum(lengths) };
}
