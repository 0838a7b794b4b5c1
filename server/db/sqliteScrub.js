/** @import Sqlite from 'better-sqlite3' */
/** @import { Database, Db } from './index.js' */

/** Nothing else is served while the file is rewritten, which takes about 10 ms a megabyte. */
const LARGEST_REWRITTEN_AT_ONCE = 32 * 1024 * 1024;
const RETRY_INTERVAL = 250;

/** The header field that SQLite leaves to its application, so the debt outlasts a restart. */
const REWRITE_OWED = 'user_version';

/**
 * `secure_delete` zeroes a deleted row, but not the copies that it left when it moved between
 * pages. Only rewriting the file removes those.
 * @param {Sqlite.Database} sqlite
 * @param {Db} db Holding its one connection keeps this out of other callers' transactions.
 * @returns {Database['scrub']}
 */
export function scrubberOf(sqlite, db) {
  /** @param {string} pragma */
  const read = (pragma) => Number(sqlite.pragma(pragma, { simple: true }));
  /** @type {NodeJS.Timeout | undefined} */
  let retry;

  /** Another process's read pins the log. Waiting for it inside SQLite would stall every request. */
  function emptyLog() {
    const patience = read('busy_timeout');
    sqlite.pragma('busy_timeout = 0');
    try {
      clearTimeout(retry);
      const isBusy = read('wal_checkpoint(truncate)') === 1;
      if (isBusy) retry = setTimeout(tryAgain, RETRY_INTERVAL).unref();
    } finally {
      sqlite.pragma(`busy_timeout = ${patience}`);
    }
  }

  /** It fails once the database is closed, and the nightly scrub then finishes the work. */
  function tryAgain() {
    db.connection()
      .execute(async () => emptyLog())
      .catch(() => {});
  }

  return ({ nightly = false } = {}) =>
    db.connection().execute(async () => {
      const isSmall = read('page_count') * read('page_size') <= LARGEST_REWRITTEN_AT_ONCE;
      try {
        if (isSmall || (nightly && read(REWRITE_OWED))) {
          sqlite.exec('vacuum');
          sqlite.pragma(`${REWRITE_OWED} = 0`);
        } else if (!nightly) sqlite.pragma(`${REWRITE_OWED} = 1`);
      } finally {
        emptyLog();
      }
    });
}
