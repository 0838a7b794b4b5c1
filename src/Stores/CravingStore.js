/** @import { AccountStores } from './AccountStores.js' */

export class CravingStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
