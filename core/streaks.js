/**
 * An unbroken series of checked-in days, as day numbers.
 * @typedef {{ first: number, last: number }} Streak
 */

/**
 * The most recent streak, and the length of the longest.
 * @param {Iterable<number>} days The day number of every log, in any order.
 */
export function streaksOf(days) {
  /** @type {Streak | null} */
  let latest = null;
  let longest = 0;
  for (const day of Int32Array.from(new Set(days)).sort()) {
    if (latest?.last === day - 1) latest.last = day;
    else latest = { first: day, last: day };
    longest = Math.max(longest, latest.last - latest.first + 1);
  }
  return { latest, longest };
}

/**
 * A streak stays alive until a whole calendar day passes with no log.
 * @param {Streak | null} latest
 * @param {number} today
 */
export function checkInStatus(latest, today) {
  if (!latest || latest.last < today - 1) return { checkedIn: false, streak: 0 };
  return { checkedIn: latest.last >= today, streak: latest.last - latest.first + 1 };
}
