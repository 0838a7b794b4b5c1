import { makeAutoObservable } from 'mobx';
import { grantRuns, isPremium } from '#core/premium.js';
import { Resource } from './Resource.js';

/** @import { Entitlement } from '#core/premium.js' */
/** @import { AccountStores } from './AccountStores.js' */

/** Whether the person has premium. The server decides; its last answer stands while offline. */
export class PremiumStore {
  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
    /** @type {Resource<Entitlement>} */
    this.entitlement = new Resource(() => stores.api.post('/v1/entitlement/recheck'), {
      shelf: stores.cache,
      name: 'entitlement',
    });
    makeAutoObservable(this, { stores: false, entitlement: false }, { autoBind: true });
    stores.onOpen(this.entitlement.restore);
    stores.onResume(this.recheck);
  }

  get active() {
    const { data } = this.entitlement;
    return data !== undefined && isPremium(data, this.stores.clock.tick);
  }

  get granted() {
    const { data } = this.entitlement;
    return data !== undefined && grantRuns(data, this.stores.clock.tick);
  }

  refresh() {
    return this.entitlement.load();
  }

  /** It never rejects. */
  recheck() {
    return this.entitlement.load();
  }
}
