/** @import { AccountStores } from './AccountStores.js' */

export class PremiumStore {
  active = false;

  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
