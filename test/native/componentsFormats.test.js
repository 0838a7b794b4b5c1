import { formatDayTime, formatRelativeDay, plural } from '../../src/Strings/formats.js';

const NEW_YEAR_IN_LONDON = '2026-01-01T05:00:00Z';

test('a day is read in the given timezone, with its year only when that is not this one', () => {
  const now = '2026-06-01T12:00:00Z';
  expect(formatDayTime(NEW_YEAR_IN_LONDON, 'Europe/London', 'en-GB', now)).toMatch(
    /^1 January, 0?5:00$/,
  );
  expect(formatDayTime(NEW_YEAR_IN_LONDON, 'America/Los_Angeles', 'en-GB', now)).toBe(
    '31 December 2025, 21:00',
  );
});

test.each([
  ['2026-01-01T23:59:00Z', 'Today'],
  ['2026-01-02T00:00:00Z', 'Yesterday'],
  ['2026-01-03T00:00:00Z', '1 January'],
  ['2025-12-31T12:00:00Z', '1 January 2026'],
])('seen at %s, New Year is "%s"', (now, words) => {
  expect(formatRelativeDay(NEW_YEAR_IN_LONDON, 'Europe/London', 'en-GB', now)).toBe(words);
});

test('a count agrees with its noun', () => {
  const days = plural('day');
  expect([0, 1, 3650].map((count) => days(count, 'en-GB'))).toEqual([
    '0 days',
    '1 day',
    '3,650 days',
  ]);
});
