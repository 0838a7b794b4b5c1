import { sql } from 'kysely';

/** @import { RawBuilder } from 'kysely' */
/** @import { Db } from '../../db/index.js' */

/**
 * @typedef {object} Table
 * @property {string} name
 * @property {string[]} key
 * @property {boolean} holdsFiles
 * @property {{ from: string, table: string, to: string }[]} references
 */

/**
 * @param {Db} sqlite
 * @param {string} name
 * @returns {Promise<Table>}
 */
async function describe(sqlite, name) {
  /** @type {RawBuilder<{ name: string, type: string, pk: number }>} */
  const columnList = sql`select * from pragma_table_info(${name})`;
  /** @type {RawBuilder<Table['references'][number]>} */
  const referenceList = sql`select * from pragma_foreign_key_list(${name})`;
  const { rows: columns } = await columnList.execute(sqlite);
  return {
    name,
    key: columns.filter(({ pk }) => pk > 0).map((column) => column.name),
    holdsFiles: columns.some(({ type }) => type.toLowerCase() === 'blob'),
    references: (await referenceList.execute(sqlite)).rows,
  };
}

/**
 * Every table that the migrations made, each after those it refers to. One end of any copy is a
 * SQLite file, and its schema speaks for both.
 * @param {Db} sqlite
 */
export async function tablesOf(sqlite) {
  const found = await sqlite.introspection.getTables();
  /** @type {Table[]} */
  const waiting = [];
  for (const { name, isView } of found) if (!isView) waiting.push(await describe(sqlite, name));

  /** @param {Table} table */
  const isReady = ({ references }) =>
    references.every(({ table }) => !waiting.some(({ name }) => name === table));
  const ordered = [];
  while (waiting.length > 0) {
    const next = waiting.findIndex(isReady);
    if (next < 0) throw new Error('Tables that refer to each other in a circle cannot be copied.');
    ordered.push(...waiting.splice(next, 1));
  }
  return ordered;
}
