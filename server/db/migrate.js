import { readdir } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

/** @import { ColumnDefinitionBuilder } from 'kysely' */
/** @import { Database, Db } from './index.js' */

const FOLDER = new URL('migrations/', import.meta.url);

/** @param {Database['engine']} engine */
function columnsFor(engine) {
  return {
    engine,
    /** Text compared byte by byte on both engines: ids, hashes and ISO times. */
    key: sql.raw(engine === 'postgres' ? 'text collate "C"' : 'text'),
    bytes: sql.raw(engine === 'postgres' ? 'bytea' : 'blob'),
    /** @param {ColumnDefinitionBuilder} column */
    required: (column) => column.notNull(),
    /** @param {ColumnDefinitionBuilder} column */
    primary: (column) => column.notNull().primaryKey(),
    /**
     * The person a row belongs to. The row goes when they do.
     * @param {ColumnDefinitionBuilder} column
     */
    owner: (column) => column.notNull().references('users.id').onDelete('cascade'),
  };
}

/** @typedef {(db: Db, columns: ReturnType<typeof columnsFor>) => Promise<void>} Migration */

/**
 * Runs the files in migrations/ that have not run yet, in one transaction under a lock.
 * @param {Database} database
 */
export async function migrate({ db, engine }) {
  async function getMigrations() {
    const files = (await readdir(FOLDER)).filter((file) => file.endsWith('.js'));
    const entries = files.map(async (file) => {
      /** @type {{ up: Migration }} */
      const { up } = await import(new URL(file, FOLDER).href);
      return [file.slice(0, -3), { up: (/** @type {Db} */ trx) => up(trx, columnsFor(engine)) }];
    });
    return Object.fromEntries(await Promise.all(entries));
  }
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
