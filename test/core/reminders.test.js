import assert from 'node:assert/strict';
import { test } from 'node:test';
import { dueReminderTimes } from '#core/reminders.js';
import { DAY, MINUTE, toIso } from '#core/time.js';

/** The first minute of each local day at which a time is due, over two days. */
function firstDue(time, timezone, from) {
  const byDay = new Map();
  for (let now = Date.parse(from); now < Date.parse(from) + 2 * DAY; now += MINUTE) {
    const { day, first, last } = dueReminderTimes(now, timezone);
    if (first <= time && time <= last && !byDay.has(day)) byDay.set(day, toIso(now).slice(5, 16));
  }
  return [...byDay.values()];
}

test('a time that the clocks skip is due once they have passed it', () => {
  const due = firstDue('02:15', 'America/Los_Angeles', '2026-03-07T08:00Z');
  assert.deepEqual(due, ['03-07T10:15', '03-08T10:00']);
});

test('a time that the clocks repeat is due on its first pass', () => {
  const due = firstDue('01:30', 'America/Los_Angeles', '2026-10-31T07:00Z');
  assert.deepEqual(due, ['10-31T08:30', '11-01T08:30']);
});

test('the first and last minutes of a day are due on that day alone', () => {
  const midnight = '2026-06-01T18:15Z';
  assert.deepEqual(firstDue('00:00', 'Asia/Kathmandu', midnight), ['06-01T18:15', '06-02T18:15']);
  assert.deepEqual(firstDue('23:59', 'Asia/Kathmandu', midnight), ['06-02T18:14', '06-03T18:14']);
});
