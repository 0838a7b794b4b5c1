import { sql } from 'kysely';

/**
 * PostgreSQL checks a foreign key row by row, which was a quarter of a large push. Every writer of
 * records holds the owner's counter, so the counter's own key does the checking and this the rest.
 */
const RECORDS_GO_WITH_COUNTER = sql`
  create function delete_records() returns trigger language plpgsql as $$
    begin delete from records where "userId" = old."userId"; return null; end $$;
  create trigger delete_records after delete on sync_counters
    for each row execute function delete_records()`;

/** @type {import('../migrate.js').Migration} */
export async function up(db, { engine, key, required, owner }) {
  await db.schema
    .createTable('sync_counters')
    .addColumn('userId', key, (column) => owner(column).primaryKey())
    .addColumn('counter', 'bigint', required)
    .execute();

  // The JSON comes last so that SQLite reads the other columns without walking through it.
  await db.schema
    .createTable('records')
    .addColumn('userId', key, engine === 'postgres' ? required : owner)
    .addColumn('type', key, required)
    .addColumn('id', key, required)
    .addColumn('seq', 'bigint', required)
    .addColumn('size', 'integer', required)
    .addColumn('listedAt', key)
    .addColumn('edits', 'text')
    .addColumn('json', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['userId', 'type', 'id'])
    .execute();

  // Being partial keeps each index to queries on its own column. With few statistics, PostgreSQL
  // would also use it to find one record by id, and so walk the person's whole history.
  /** @type {(name: string, own: string, columns: string[]) => Promise<void>} */
  const index = (name, own, columns) =>
    db.schema
      .createIndex(name)
      .on('records')
      .columns(columns)
      .where(sql.ref(own), 'is not', null)
      .execute();
  await index('records_by_seq', 'seq', ['userId', 'seq']);
  await index('records_by_time', 'listedAt', ['userId', 'type', 'listedAt', 'id']);
  if (engine === 'postgres') await RECORDS_GO_WITH_COUNTER.execute(db);
}
