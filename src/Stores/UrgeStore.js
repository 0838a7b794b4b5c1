/** @import { AccountStores } from './AccountStores.js' */

export class UrgeStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
