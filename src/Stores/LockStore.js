/** @import { AccountStores } from './AccountStores.js' */

export class LockStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
