/** @import { AccountStores } from './AccountStores.js' */

export class LessonStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
  }
}
