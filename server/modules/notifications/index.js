import { sendReminders } from './reminders.js';

/** @import { Module } from '../index.js' */

export { fcmSettings as settings } from '../../providers/fcm.js';
export { Notifications as Service } from './Notifications.js';
export { copyReminderTimes as recordsWritten } from './reminders.js';
export { routes } from './routes.js';

/** @type {Module['jobs']} */
export const jobs = [
  {
    name: 'notifications.send',
    schedule: '* * * * *',
    async run(context) {
      const { pushes } = context.services.notifications;
      if (!pushes) return;
      await pushes.sendDelayed();
      await sendReminders(context, pushes);
    },
  },
];

/** @type {Module['exportData']} */
export const exportData = async (userId, { services }) => ({
  deviceTokens: await services.notifications.devicesOf(userId),
});
