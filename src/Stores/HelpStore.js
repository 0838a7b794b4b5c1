/** @import { AppStores } from './AppStores.js' */

export class HelpStore {
  /** @param {AppStores} app */
  constructor(app) {
    this.app = app;
  }
}
