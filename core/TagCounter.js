import { rankCounts } from './tally.js';

/** @typedef {readonly { tags: readonly string[] }[]} Entries */

/**
 * Counts a journal's tags from one version of its list to the next. New entries come at the start,
 * so the years behind them are not read again.
 */
export class TagCounter {
  /** @type {Entries} */
  counted = [];

  /** @type {Map<string, number>} */
  counts = new Map();

  /**
   * Every tag in use, commonest first and then by spelling.
   * @param {Entries} entries
   */
  rank(entries) {
    let before = this.counted.length;
    let after = entries.length;
    while (after > 0 && this.counted[before - 1] === entries[after - 1]) {
      before -= 1;
      after -= 1;
    }
    this.add(this.counted.slice(0, before), -1);
    this.add(entries.slice(0, after), 1);
    this.counted = entries;

    const inUse = [...this.counts].filter(([, count]) => count > 0);
    return rankCounts(inUse.sort(([a], [b]) => (a < b ? -1 : 1))).map(({ name }) => name);
  }

  /**
   * @param {Entries} entries
   * @param {1 | -1} step
   */
  add(entries, step) {
    for (const { tags } of entries) {
      for (const tag of tags) this.counts.set(tag, (this.counts.get(tag) ?? 0) + step);
    }
  }
}
