/** @import { AccountStores } from './AccountStores.js' */

export class ChatStore {
  unreadCount = 0;
  unsentCount = 0;

  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
