import { setImmediate as nextTurn } from 'node:timers/promises';
import { LOG_TYPES } from '#core/records/types.js';
import { dueReminderTimes } from '#core/reminders.js';
import { DAY, dayNumber, HOUR, toIso } from '#core/time.js';
import { SENT_AT_ONCE } from './Pushes.js';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from '../../context.js' */
/** @import { SyncTables, Written } from '../sync/index.js' */
/** @import { Pushes } from './Pushes.js' */
/** @import { Tables } from './tables.js' */

/** @typedef {{ now: number, timezone: string } & ReturnType<typeof dueReminderTimes>} Turn */

/** How long FCM keeps trying a phone that is off. */
const LIFETIME = HOUR;

/** Crossing the date line starts a new day at once, which is no reason for another reminder. */
const GAP_AFTER_TRAVEL = 12 * HOUR;

/**
 * Copies reminder times out of the profiles just stored. Writing a log costs no statement.
 * @param {Kysely<Tables>} trx
 * @param {Written[]} written
 */
export async function copyReminderTimes(trx, written) {
  const profiles = written.filter(
    ({ type, userId, record }) => type === 'profile' && record.id === userId,
  );
  if (profiles.length === 0) return;
  const rows = profiles.map(({ userId, record }) => ({
    userId,
    time: /** @type {string | undefined} */ (record.reminderTime) ?? null,
  }));
  await trx
    .insertInto('reminders')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet((eb) => ({ time: eb.ref('excluded.time') })),
    )
    .execute();
}

/**
 * @param {Kysely<Tables>} db
 * @param {Turn} turn
 */
async function findDue(db, { now, timezone, day, first, last }) {
  const rows = await db
    .selectFrom('users')
    .innerJoin('reminders', 'reminders.userId', 'users.id')
    .select('reminders.userId')
    .where('timezone', '=', timezone)
    .where((eb) => eb.between('time', first, last))
    .where('lastDay', '<', day)
    .where((eb) =>
      eb.or([
        eb('lastAt', 'is', null),
        eb('lastTimezone', '=', timezone),
        eb('lastAt', '<=', toIso(now - GAP_AFTER_TRAVEL)),
      ]),
    )
    .where('role', '=', 'recovery')
    .execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Marks the day as dealt with before anything is sent. Only one node can win each person's day.
 * @param {Kysely<Tables>} db
 * @param {string[]} userIds
 * @param {Turn} turn
 */
async function claim(db, userIds, { now, timezone, day }) {
  const rows = await db
    .updateTable('reminders')
    .set({ lastDay: day, lastAt: toIso(now), lastTimezone: timezone })
    .where('userId', 'in', userIds)
    .where('lastDay', '<', day)
    .returning('userId')
    .execute();
  return rows.map(({ userId }) => userId);
}

/**
 * Those with no log on the day. A log counts in its own timezone, and none is a day from UTC.
 * @param {Kysely<SyncTables>} db
 * @param {string[]} userIds
 * @param {Turn} turn
 */
async function notCheckedIn(db, userIds, { day }) {
  if (userIds.length === 0) return [];
  const nearby = await db
    .selectFrom('records')
    .select(['userId', 'listedAt', 'json'])
    .where('userId', 'in', userIds)
    .where('type', 'in', LOG_TYPES)
    .where((eb) => eb.between('listedAt', toIso((day - 1) * DAY), toIso((day + 2) * DAY)))
    .execute();
  const today = nearby.filter(
    ({ listedAt, json }) => listedAt && dayNumber(listedAt, JSON.parse(json).timezone) === day,
  );
  const checkedIn = new Set(today.map(({ userId }) => userId));
  return userIds.filter((userId) => !checkedIn.has(userId));
}

/**
 * Sends the reminders that are due, a timezone at a time, with other work in between.
 * @param {Context} context
 * @param {Pushes} pushes
 */
export async function sendReminders(context, pushes) {
  /** @type {Kysely<Tables>} */
  const db = context.db;
  const now = context.now();
  for (const { timezone } of await db.selectFrom('users').select('timezone').distinct().execute()) {
    const turn = { now, timezone, ...dueReminderTimes(now, timezone) };
    const due = await findDue(db, turn);
    for (let start = 0; start < due.length; start += SENT_AT_ONCE) {
      const claimed = await claim(db, due.slice(start, start + SENT_AT_ONCE), turn);
      const tokens = await pushes.tokensOf(await notCheckedIn(context.db, claimed, turn));
      await pushes.send(tokens, { kind: 'reminder' }, now + LIFETIME);
      await nextTurn();
    }
    await nextTurn();
  }
}
