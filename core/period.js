import { DAY, localParts, toIso } from './time.js';

/** How far back patterns reach without premium. */
export const FREE_DAYS = 30;

/**
 * The last `days` calendar days up to and including `today`, or all of them when `days` is null.
 * @typedef {{ today: number, days: number | null }} Period
 */

/**
 * A log with its place in the week where it was made.
 * @template Log
 * @typedef {{ log: Log, day: number, hour: number, weekday: number }} Placed
 */

/**
 * The logs of a period, each read in its own timezone. One made further east may be dated
 * tomorrow, and is kept. Any later one comes from a wrong clock, and waits for its day.
 * @template {string} Field
 * @template {Record<Field, string> & { timezone: string }} Log
 * @param {readonly Log[]} logs Newest first.
 * @param {Field} timeField
 * @param {Period} period
 * @returns {Placed<Log>[]}
 */
export function logsIn(logs, timeField, { today, days }) {
  const firstDay = days === null ? -Infinity : today - days + 1;
  // No zone is a day from UTC, so the years before this need not be read.
  const earliest = days === null ? '' : toIso((firstDay - 1) * DAY);
  const placed = [];
  for (const log of logs) {
    if (log[timeField] < earliest) break;
    const { day, hour, weekday } = localParts(log[timeField], log.timezone);
    if (day >= firstDay && day <= today + 1) placed.push({ log, day, hour, weekday });
  }
  return placed;
}
