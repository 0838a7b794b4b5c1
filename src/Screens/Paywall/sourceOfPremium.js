import { toMillis } from '#core/time.js';
import { formatDate } from '../../Strings/formats.js';
import { premium as text } from '../../Strings/premium.js';

/**
 * Says where someone's premium comes from. A subscription is named first, since it costs money.
 * @param {import('../../Stores/AccountStores.js').AccountStores} stores
 */
export function sourceOfPremium({ premium, clock }) {
  const { storeActive, manualGrantUntil: end } = premium.entitlement.data ?? {};
  if (storeActive) return text.subscribed;
  // A grant that ends at midnight belongs to the day before.
  return text.granted(end ? formatDate(toMillis(end) - 1, clock.timezone, clock.locale) : null);
}
