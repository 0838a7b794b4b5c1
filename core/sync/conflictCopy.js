import { derivedId } from '../records/ids.js';

/** @import { SyncedRecord } from '../records/types.js' */

/**
 * @param {SyncedRecord} a
 * @param {SyncedRecord} b
 */
export function sameWords(a, b) {
  return a.body === b.body && a.title === b.title;
}

/**
 * The marked copy that keeps a journal entry's losing text, or null when no words would be lost.
 * Its id comes from those words, so they are kept once however often the conflict is replayed.
 * @param {SyncedRecord} loser
 * @param {SyncedRecord} winner
 * @returns {SyncedRecord | null}
 */
export function conflictCopy(loser, winner) {
  if (loser.deletedAt || sameWords(loser, winner)) return null;
  return { ...loser, id: derivedId(loser.id, loser.title, loser.body), conflictOf: loser.id };
}
