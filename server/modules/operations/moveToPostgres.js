import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { openDatabase } from '../../db/index.js';
import { SQLITE_FILE } from '../../db/sqlite.js';
import { countAccounts, lockTables, replaceTables } from './copy.js';
import { tablesOf } from './schema.js';

/**
 * Takes the file for this process alone, which SQLite refuses while any other has it open.
 * @param {import('../../db/index.js').Db} sqlite
 */
async function takeSoleUse(sqlite) {
  await sql`pragma busy_timeout = 0`.execute(sqlite);
  await sql`pragma locking_mode = exclusive`.execute(sqlite);
  try {
    await sqlite.transaction().execute(countAccounts);
  } catch (cause) {
    if (Object(cause).code !== 'SQLITE_BUSY') throw cause;
    throw new Error('The SQLite database is in use. Stop the server, then move it.', { cause });
  }
}

/**
 * Copies the SQLite database into an empty PostgreSQL one. The epoch goes with it, so sessions and
 * cursors keep working. That is only true of a copy that misses no write.
 * @param {import('../../context.js').Context} context
 */
export async function moveToPostgres({ db, engine, settings: { DATA_DIR } }) {
  const file = join(DATA_DIR, SQLITE_FILE);
  if (engine !== 'postgres') throw new Error('Set DATABASE_URL to the database to move into.');
  if (!existsSync(file)) throw new Error(`There is no ${file}. Set DATA_DIR as the server has it.`);

  const source = await openDatabase({ DATA_DIR });
  try {
    await takeSoleUse(source.db);
    const tables = await tablesOf(source.db);
    return await db.transaction().execute(async (trx) => {
      const target = { db: trx, engine };
      await lockTables(target, tables, 'access exclusive');
      if ((await countAccounts(trx)) > 0) {
        throw new Error('The database at DATABASE_URL already holds accounts. Use an empty one.');
      }
      await replaceTables(target, source, tables);
      return { file, accounts: await countAccounts(trx) };
    });
  } finally {
    await source.close();
  }
}
