/** @import { AccountStores } from './AccountStores.js' */

export class JournalStore {
  draftCount = 0;

  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
