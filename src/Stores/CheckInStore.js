import {
  computed,
  computedStruct,
  makeAutoObservable,
  observableRef,
  reaction,
  runInAction,
} from 'mobx';
import { LOG_TYPES, timeOf } from '#core/records/types.js';
import { checkInStatus, streaksOf } from '#core/streaks.js';
import { dayNumber } from '#core/time.js';

/** @import { SyncedRecord } from '#core/records/types.js' */
/** @import { Streak } from '#core/streaks.js' */
/** @import { AccountStores } from './AccountStores.js' */

const COPY = 'streak';

/** Whether today has a log, and how many days in a row have. */
export class CheckInStore {
  /**
   * The latest streak as last worked out, so that Home need not wait for years of logs.
   * @type {Streak | null}
   */
  remembered = null;

  /** @param {AccountStores} stores */
  constructor(stores) {
    this.stores = stores;
    this.daysByType = LOG_TYPES.map((type) =>
      computed(() => {
        const logs = /** @type {readonly SyncedRecord[]} */ (stores.records.list(type));
        return new Set(logs.map((log) => dayNumber(timeOf(type, log), String(log.timezone))));
      }),
    );
    makeAutoObservable(this, {
      stores: false,
      daysByType: false,
      remembered: observableRef,
      streaks: computedStruct,
      status: computedStruct,
    });

    stores.onOpen(async () => {
      /** @type {Streak | undefined} */
      const remembered = await stores.cache.get(COPY);
      runInAction(() => (this.remembered = remembered ?? null));
    });
    stores.onClose(
      reaction(
        () => this.streaks,
        // The logs are the record. This copy only shortens the next launch.
        (streaks) => void stores.cache.set(COPY, streaks?.latest ?? null).catch(() => {}),
      ),
    );
  }

  /** Null until the logs are loaded. A day that has not come yet, anywhere, is left out. */
  get streaks() {
    if (!this.stores.records.logsLoaded) return null;
    const days = this.daysByType.flatMap((set) => [...set.get()]);
    const latestDay = this.stores.clock.today + 1;
    return streaksOf(days.filter((day) => day <= latestDay));
  }

  get status() {
    const latest = this.streaks ? this.streaks.latest : this.remembered;
    return checkInStatus(latest, this.stores.clock.today);
  }
}
