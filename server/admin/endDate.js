import moment from 'moment-timezone';
import { instant } from '#core/fields.js';
import { DAY, instantOf, toIso, toMillis } from '#core/time.js';

const FORMATS = ['YYYY M D', 'D M YYYY', 'M D YYYY'].flatMap((order) =>
  ['M', 'MMM', 'MMMM'].map((month) => order.replace('M', month)),
);

/**
 * Every calendar day that the text could mean, as its wall-clock midnight.
 * @param {string} text
 */
function daysMeantBy(text) {
  const words = text
    .toLowerCase()
    .replace(/(?<=\d)(st|nd|rd|th)\b|\bof\b/g, '')
    .replace(/\bsept\b/, 'sep')
    .match(/\d+|\p{L}+/gu);
  const plain = (words ?? []).join(' ').replace(/\b0(?=\d\b)/g, '');
  const readings = FORMATS.map((format) => moment.utc(plain, format, 'en', true));
  return [...new Set(readings.filter((day) => day.isValid()).map(Number))];
}

/**
 * @param {string} text
 * @param {string} timezone
 */
function endOfDay(text, timezone) {
  const days = daysMeantBy(text);
  if (days.length === 1) return toIso(instantOf(days[0] + DAY, timezone));
  if (days.length === 0) {
    throw new Error(
      `"${text}" is not a date with a day, a month and a four-digit year. ` +
        'Write it like 2030-03-31, "31 March 2030" or 2030-03-31T18:00:00Z.',
    );
  }
  const meanings = days.map((day) => moment.utc(day).format('D MMMM YYYY')).join(' or ');
  throw new Error(
    `"${text}" could mean ${meanings}. Write the month as a word, or the year first.`,
  );
}

/**
 * When something that lasts "until" a typed date ends. A date includes the whole of that day.
 * @param {string} typed
 * @param {{ now: number, timezone: string }} where
 * @throws {Error} With the cause, for a date that is unreadable, ambiguous or past.
 */
export function readEndDate(typed, { now, timezone }) {
  const text = typed.normalize('NFKC').trim();
  const end = instant.safeParse(text.toUpperCase()).data ?? endOfDay(text, timezone);
  if (toMillis(end) <= now) throw new Error(`"${text}" has already passed.`);
  if (!instant.safeParse(end).success) {
    throw new Error(`"${text}" is too far ahead. Give no date for something that never ends.`);
  }
  return end;
}
