import { appleSettings } from '../../providers/apple.js';
import { googleSettings } from '../../providers/google.js';

/** @import { Module } from '../index.js' */

export { Identities as Service } from './Identities.js';
export { routes } from './routes.js';

export const settings = appleSettings.safeExtend(googleSettings.shape);

/** @type {Module['jobs']} */
export const jobs = [
  {
    name: 'identities.revokeTokens',
    schedule: '* * * * *',
    run: ({ services }) => services.identities.revokeTokens(),
  },
];

/** @type {Module['exportData']} */
export const exportData = async (userId, { services }) => ({
  identities: await services.identities.of(userId),
});

/** @type {Module['erase']} */
export const erase = (trx, { userId }, { services }) => services.identities.erase(trx, userId);
