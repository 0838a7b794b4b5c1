/** @import { Module } from '../index.js' */

export { routes } from './routes.js';
export { Supporters as Service } from './Supporters.js';

/** @type {Module['jobs']} */
export const jobs = [
  {
    name: 'supporters.sweep',
    schedule: '17 * * * *',
    run: ({ services }) => services.supporters.invites.sweep(),
  },
];

/** @type {Module['exportData']} */
export const exportData = async (userId, { services: { supporters } }) => ({
  supporterLinks: await supporters.linksOf(userId),
  supporting: await supporters.followedBy(userId),
});
