/** @import { AccountStores } from './AccountStores.js' */

export class TherapistStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
