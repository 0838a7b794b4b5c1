import { existsSync } from 'node:fs';
import { open, rename, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { sql } from 'kysely';
import { openDatabase } from '../../db/index.js';
import { SQLITE_FILE } from '../../db/sqlite.js';
import { seal } from './backupFile.js';
import { lockTables, replaceTables } from './copy.js';
import { tablesOf } from './schema.js';
import { inScratchFolder } from './scratchFolder.js';

/** @import { Db } from '../../db/index.js' */

/**
 * Each writes one moment of the database into a folder's SQLite file, and holds up no writer.
 * @type {Record<'sqlite' | 'postgres', (db: Db, folder: string) => Promise<void>>}
 */
const snapshot = {
  async sqlite(db, folder) {
    const file = join(folder, SQLITE_FILE);
    await writeFile(file, '', { mode: 0o600 });
    await sql`vacuum into ${file}`.execute(db);
  },

  async postgres(db, folder) {
    const copy = await openDatabase({ DATA_DIR: folder });
    try {
      // A write-ahead log would need the room for everything twice.
      await sql`pragma journal_mode = delete`.execute(copy.db);
      const tables = await tablesOf(copy.db);
      const reading = db.transaction().setIsolationLevel('repeatable read');
      await reading.execute(async (trx) => {
        const source = { db: trx, engine: /** @type {const} */ ('postgres') };
        // Without the lock, a restore or a migration could empty a table under the snapshot.
        await lockTables(source, tables, 'access share');
        await copy.db
          .transaction()
          .execute((target) => replaceTables({ ...copy, db: target }, source, tables));
      });
    } finally {
      await copy.close();
    }
  },
};

/**
 * Writes a backup, which takes its name only once it is whole and on disk.
 * @param {import('../../context.js').Context} context
 * @param {string} path
 */
export async function backUp({ db, engine }, path) {
  const file = resolve(path);
  if (existsSync(file)) throw new Error(`${file} already exists. Name a new file.`);
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`);

  return inScratchFolder(`${file}.partial-`, async (folder) => {
    await snapshot[engine](db, folder);
    const accounts = seal(join(folder, SQLITE_FILE));
    await rename(join(folder, SQLITE_FILE), file);
    const parent = await open(dirname(file));
    await parent.sync().finally(() => parent.close());
    return { file, accounts };
  });
}
