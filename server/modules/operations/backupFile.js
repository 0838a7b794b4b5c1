import { createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import Sqlite from 'better-sqlite3';
import { SQLITE_FILE } from '../../db/sqlite.js';

/** @import { Db } from '../../db/index.js' */

/** "SOBR". A finished backup has it, and a database in use, whose log may hold more, does not. */
const APPLICATION_ID = 0x534f4252;

/** Places in the header; see https://sqlite.org/fileformat.html. */
const HEADER = { size: 100, pageSize: 16, pageCount: 28, applicationId: 68 };

/**
 * Marks a SQLite file as a finished backup. The commit also flushes it to disk.
 * @param {string} file
 * @returns {number} How many accounts it holds.
 */
export function seal(file) {
  const sqlite = new Sqlite(file);
  try {
    sqlite.pragma('journal_mode = DELETE');
    sqlite.pragma('synchronous = FULL');
    sqlite.pragma(`application_id = ${APPLICATION_ID}`);
    return Number(sqlite.prepare('select count(*) from users').pluck().get());
  } finally {
    sqlite.close();
  }
}

/**
 * @param {string} file
 * @returns {Promise<'whole' | 'truncated' | 'other'>}
 */
export async function kindOf(file) {
  const header = Buffer.alloc(HEADER.size);
  let handle;
  try {
    handle = await open(file);
    await handle.read(header, 0, HEADER.size, 0);
    if (header.readUInt32BE(HEADER.applicationId) !== APPLICATION_ID) return 'other';
    const size = header.readUInt16BE(HEADER.pageSize) * header.readUInt32BE(HEADER.pageCount);
    return (await handle.stat()).size < size ? 'truncated' : 'whole';
  } catch (cause) {
    throw new Error(`Cannot read ${file} (${Object(cause).code}).`, { cause });
  } finally {
    await handle?.close();
  }
}

/**
 * @param {string} file
 * @returns {string[] | null} The migrations that it has had, or null if it is damaged.
 */
function migrationsOf(file) {
  const sqlite = new Sqlite(file);
  try {
    if (sqlite.pragma('integrity_check(1)', { simple: true }) !== 'ok') return null;
    sqlite.pragma('application_id = 0');
    return sqlite.prepare('select name from kysely_migration').pluck().all().map(String);
  } catch (error) {
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(Object(error).code)) return null;
    throw error;
  } finally {
    sqlite.close();
  }
}

/**
 * Copies a backup into a folder, to be opened as a DATA_DIR, or refuses it with the cause.
 * @param {string} file
 * @param {string} folder
 * @param {Db} current A database of this release.
 */
export async function unpack(file, folder, current) {
  const kind = await kindOf(file);
  if (kind === 'other') throw new Error(`${file} is not a backup made by "sobriety admin backup".`);
  if (kind === 'truncated') throw new Error(`${file} is incomplete: its end is missing.`);

  const copy = join(folder, SQLITE_FILE);
  await pipeline((await open(file)).createReadStream(), createWriteStream(copy, { mode: 0o600 }));
  const migrations = migrationsOf(copy);
  if (!migrations) throw new Error(`${file} is damaged. Use another copy or an earlier backup.`);
  const known = await current.selectFrom('kysely_migration').select('name').execute();
  const later = migrations.find((name) => !known.some((each) => each.name === name));
  if (later) {
    throw new Error(`${file} is from a later release (migration ${later}). Upgrade, then restore.`);
  }
}
