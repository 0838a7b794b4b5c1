import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

/** @import { Database } from './index.js' */

/** Counts and counters fit a double, and SQLite returns them as numbers too. */
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection fails its own queries. Unheard, its event would also end the process. */
export const ignoreLostConnection = () => {};

/** @param {string} connectionString */
export const connectionOptions = (connectionString) => ({
  connectionString,
  types,
  keepAlive: true,
  connectionTimeoutMillis: 5000,
});

/**
 * @param {string} url
 * @param {number} max
 */
export function openPool(url, max) {
  return new pg.Pool({ ...connectionOptions(url), max })
    .on('error', ignoreLostConnection)
    .on('connect', (client) => client.on('error', ignoreLostConnection));
}

/**
 * @param {string} url
 * @returns {Database}
 */
export function openPostgres(url) {
  const db = new Kysely({ dialect: new PostgresDialect({ pool: openPool(url, 10) }) });
  return {
    db,
    engine: 'postgres',
    rowsOf(columns, rows) {
      const arrays = Object.entries(columns).map(
        ([name, type]) => sql`${rows.map((row) => row[name])}::${sql.raw(type)}[]`,
      );
      const names = Object.keys(columns).map((name) => sql.id(name));
      return sql`(select * from unnest(${sql.join(arrays)}) as given (${sql.join(names)}))`;
    },
    // PostgreSQL keeps nothing in DATA_DIR, and its own vacuum reclaims deleted rows.
    scrub: () => Promise.resolve(),
    close: () => db.destroy(),
  };
}
