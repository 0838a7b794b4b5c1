import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */
/** @import { Database, Db } from '../../db/index.js' */
/** @import { Table } from './schema.js' */

/** @typedef {Pick<Database, 'db' | 'engine'>} Side One end of a copy, inside its transaction. */
/** @typedef {Record<string, unknown>} Row */

const ROWS_AT_ONCE = 500;
const FILES_AT_ONCE = 8;

/** @param {Table[]} tables */
const namesOf = (tables) => sql.join(tables.map(({ name }) => sql.table(name)));

/**
 * A table's rows, a few at a time, so that memory does not grow with the database.
 * @param {Side} side
 * @param {Table} table
 * @param {RawBuilder<boolean>} [where]
 * @returns {AsyncGenerator<Row[]>}
 */
export async function* batchesOf({ db, engine }, { name, holdsFiles }, where = sql`true`) {
  const size = holdsFiles ? FILES_AT_ONCE : ROWS_AT_ONCE;
  const query = db.selectFrom(name).selectAll().where(where);
  if (engine === 'sqlite') {
    const batch = [];
    for await (const row of query.stream()) {
      if (batch.push(row) < size) continue;
      yield batch.splice(0);
      // SQLite never waits for anything, so Ctrl-C would otherwise be heard only after the commit.
      await nextTurn();
    }
    if (batch.length > 0) yield batch;
    return;
  }
  await sql`declare batches no scroll cursor for ${query}`.execute(db);
  /** @type {RawBuilder<Row>} */
  const fetch = sql`fetch ${sql.lit(size)} from batches`;
  for (let rows; ({ rows } = await fetch.execute(db)).rows.length > 0;) yield rows;
  await sql`close batches`.execute(db);
}

/**
 * Holds tables until the transaction ends. A SQLite transaction already holds them all.
 * @param {Side} side
 * @param {Table[]} tables
 * @param {'access share' | 'access exclusive'} mode
 */
export async function lockTables({ db, engine }, tables, mode) {
  if (engine === 'postgres') {
    await sql`lock table ${namesOf(tables)} in ${sql.raw(mode)} mode`.execute(db);
  }
}

/**
 * Makes the target's tables hold exactly the source's rows.
 * @param {Side} target
 * @param {Side} source
 * @param {Table[]} tables Each after those it refers to.
 */
export async function replaceTables(target, source, tables) {
  if (target.engine === 'postgres') await sql`truncate ${namesOf(tables)}`.execute(target.db);
  else for (const { name } of tables.toReversed()) await target.db.deleteFrom(name).execute();

  for (const table of tables) {
    for await (const rows of batchesOf(source, table)) {
      await target.db.insertInto(table.name).values(rows).execute();
    }
  }
}

/** @param {Db} db */
export async function countAccounts(db) {
  const { accounts } = await db
    .selectFrom('users')
    .select((eb) => eb.fn.countAll().as('accounts'))
    .executeTakeFirstOrThrow();
  return Number(accounts);
}
