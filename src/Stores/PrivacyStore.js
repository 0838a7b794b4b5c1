/** @import { AccountStores } from './AccountStores.js' */

export class PrivacyStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
