/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, owner }) {
  await db.schema
    .createTable('sync_counters')
    .addColumn('userId', key, (column) => owner(column).primaryKey())
    .addColumn('counter', 'bigint', required)
    .execute();

  // The JSON comes last so that SQLite reads the other columns without walking through it.
  await db.schema
    .createTable('records')
    .addColumn('userId', key, owner)
    .addColumn('type', key, required)
    .addColumn('id', key, required)
    .addColumn('seq', 'bigint', required)
    .addColumn('size', 'integer', required)
    .addColumn('listedAt', key)
    .addColumn('edits', 'text')
    .addColumn('json', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['userId', 'type', 'id'])
    .execute();
  await db.schema.createIndex('records_by_seq').on('records').columns(['userId', 'seq']).execute();
}
