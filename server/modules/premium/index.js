/** @import { Module } from '../index.js' */

export { Premium as Service } from './Premium.js';
export { routes } from './routes.js';

/** @type {Module['exportData']} */
export const exportData = async (userId, { services }) => ({
  entitlement: await services.premium.entitlementOf(userId),
});
