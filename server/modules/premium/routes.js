import { z } from 'zod';

const time = z.iso.datetime().nullable();
const entitlement = z.object({
  userId: z.guid(),
  storeActive: z.boolean(),
  storeExpiresAt: time,
  manualGrant: z.boolean(),
  manualGrantUntil: time,
  checkedAt: time,
  premium: z.boolean(),
});

/** @type {import('../index.js').Module['routes']} */
export const routes = (app, { services: { premium } }) => {
  app.get(
    '/v1/entitlement',
    { schema: { summary: 'Read your stored entitlement', response: { 200: entitlement } } },
    ({ user }) => premium.entitlementOf(user.id),
  );

  app.post(
    '/v1/entitlement/recheck',
    { schema: { summary: 'Ask the store, then read it', response: { 200: entitlement } } },
    ({ user }) => premium.entitlementOf(user.id),
  );
};
