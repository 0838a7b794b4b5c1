import moment from 'moment-timezone';
import { toMillis } from '#core/time.js';
import { readEndDate } from './endDate.js';
import { staffAction } from './staff.js';

/** @import { Staff } from './staff.js' */

/**
 * @param {Staff} staff
 * @param {string} person
 * @param {{ until?: string }} options
 */
async function grant(staff, person, { until }) {
  const { id: userId, displayName, timezone } = await staff.person(person);
  const now = staff.context.now();
  const end = until === undefined ? null : readEndDate(until, { now, timezone });
  const entitlement = await staff.services.premium.grant(userId, end);
  await staff.record({ userId });
  // A day's end reads as 23:59 on that day, and not as 00:00 on the next.
  const lastMinute = end && moment.tz(toMillis(end) - 1, timezone).format('D MMMM YYYY, HH:mm');
  const period = lastMinute ? `through ${lastMinute} (${timezone})` : 'with no end date';
  staff.report(`${displayName} has premium ${period}.`, entitlement);
}

/**
 * @param {Staff} staff
 * @param {string} person
 */
async function revoke(staff, person) {
  const { id: userId, displayName } = await staff.person(person);
  const entitlement = await staff.services.premium.revoke(userId);
  await staff.record({ userId });
  const rest = entitlement.premium ? ' Their store subscription still gives them premium.' : '';
  staff.report(`${displayName} has no grant now.${rest}`, entitlement);
}

/** @param {import('commander').Command} admin */
export function premiumCommands(admin) {
  const premium = admin.command('premium').description('grant and revoke premium');

  premium
    .command('grant')
    .description('give a person premium, whatever the store says; replaces an earlier grant')
    .argument('<person>', 'e-mail address or user id')
    .option('--until <date>', 'its last day in their timezone, such as 2030-03-31')
    .action(staffAction(grant));

  premium
    .command('revoke')
    .description('end a grant; a store subscription is not affected')
    .argument('<person>', 'e-mail address or user id')
    .action(staffAction(revoke));
}
