import { z } from 'zod';
import { ENTITLEMENT_ID } from '#core/premium.js';
import { toIso, toMillis } from '#core/time.js';
import { addressSetting, callVendor, VendorError } from './vendor.js';

export const revenueCatSettings = z
  .object({
    REVENUECAT_SECRET_KEY: z.string().optional(),
    REVENUECAT_WEBHOOK_AUTH: z.string().min(16, 'must be at least 16 characters long').optional(),
    REVENUECAT_SANDBOX: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['accept', 'ignore'], 'must be accept or ignore'))
      .default('accept'),
    REVENUECAT_URL: addressSetting('https://api.revenuecat.com'),
  })
  .refine((given) => given.REVENUECAT_SECRET_KEY || !given.REVENUECAT_WEBHOOK_AUTH, {
    path: ['REVENUECAT_SECRET_KEY'],
    error: 'is needed with REVENUECAT_WEBHOOK_AUTH',
  });

const date = z.iso.datetime({ offset: true }).nullable();
const period = z.object({ expires_date: date, grace_period_expires_date: date.optional() });
const customer = z.object({
  request_date_ms: z.int(),
  subscriber: z.object({
    entitlements: z.record(z.string(), period.extend({ product_identifier: z.string() })),
    subscriptions: z.record(z.string(), period.extend({ is_sandbox: z.boolean() })),
  }),
});

/**
 * When access ends, grace included. A purchase with no expiry lasts for ever.
 * @param {z.output<typeof period>} period
 */
const endOf = ({ expires_date: expiry, grace_period_expires_date: grace }) =>
  expiry === null ? Infinity : Math.max(toMillis(expiry), toMillis(grace ?? 0));

/** RevenueCat's REST API, version 1. A customer's id there is the user's id here. */
export class RevenueCat {
  #settings;

  /** @param {z.output<typeof revenueCatSettings>} settings */
  constructor(settings) {
    this.#settings = settings;
  }

  /**
   * Reading a customer whom RevenueCat does not know creates them.
   * @param {string} customerId
   * @throws {VendorError}
   */
  async read(customerId) {
    const answer = await this.#call('GET', customerId, customer);
    const answeredAt = answer.request_date_ms;
    const end = Math.max(...this.#periodsThatCount(answer.subscriber).map(endOf));
    return {
      answeredAt,
      active: end > answeredAt,
      expiresAt: Number.isFinite(end) ? toIso(end) : null,
    };
  }

  /** @param {z.output<typeof customer>['subscriber']} subscriber */
  #periodsThatCount({ entitlements, subscriptions }) {
    const entitlement = entitlements[ENTITLEMENT_ID];
    if (!entitlement) return [];
    const subscription = subscriptions[entitlement.product_identifier];
    if (subscription?.is_sandbox && this.#settings.REVENUECAT_SANDBOX === 'ignore') {
      // An entitlement names one product, so a test purchase can stand in front of a real one.
      return Object.values(subscriptions).filter((other) => !other.is_sandbox);
    }
    return subscription ? [entitlement, subscription] : [entitlement];
  }

  /**
   * The store goes on billing until the person cancels there.
   * @param {string} customerId
   */
  async deleteCustomer(customerId) {
    try {
      await this.#call('DELETE', customerId, z.unknown());
    } catch (error) {
      if (!(error instanceof VendorError && error.status === 404)) throw error;
    }
  }

  /**
   * @template {z.ZodType} Schema
   * @param {'GET' | 'DELETE'} method
   * @param {string} customerId
   * @param {Schema} schema
   */
  #call(method, customerId, schema) {
    const { REVENUECAT_URL, REVENUECAT_SECRET_KEY } = this.#settings;
    const url = `${REVENUECAT_URL}/v1/subscribers/${encodeURIComponent(customerId)}`;
    const headers = { authorization: `Bearer ${REVENUECAT_SECRET_KEY}` };
    return callVendor(url, { method, headers }, schema);
  }
}
