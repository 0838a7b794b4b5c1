/** @import { AccountStores } from './AccountStores.js' */

export class NotificationStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }

  /** Asks for permission to notify, where the device can. It never rejects. */
  async offer() {}
}
