import { useEffect } from 'react';
import { prepareSearch } from '#core/journalSearch.js';

const ENTRIES_A_TURN = 200;
const LIST_DRAWN_MS = 300;

/**
 * Readies years of entries for searching, a few at a time so that no touch has to wait.
 * @param {readonly import('#core/records/types.js').JournalEntry[]} entries
 */
export function usePreparedSearch(entries) {
  useEffect(() => {
    let done = 0;
    let timer = setTimeout(function prepareMore() {
      prepareSearch(entries.slice(done, (done += ENTRIES_A_TURN)));
      if (done < entries.length) timer = setTimeout(prepareMore);
    }, LIST_DRAWN_MS);
    return () => clearTimeout(timer);
  }, [entries]);
}
