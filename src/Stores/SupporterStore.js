/** @import { AccountStores } from './AccountStores.js' */

export class SupporterStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
