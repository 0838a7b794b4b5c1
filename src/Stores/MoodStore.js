/** @import { AccountStores } from './AccountStores.js' */

export class MoodStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
