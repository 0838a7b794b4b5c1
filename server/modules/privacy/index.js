/** @import { Module } from '../index.js' */

export { settings } from './operatorLinks.js';
export { routes } from './routes.js';

/** @type {Module['jobs']} */
export const jobs = [
  {
    name: 'privacy.scrub',
    schedule: '40 9 * * *',
    run: ({ scrub }) => scrub({ nightly: true }),
  },
];
