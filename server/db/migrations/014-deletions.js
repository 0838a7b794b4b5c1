/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary, owner }) {
  await db.schema
    .createTable('deleted_accounts')
    .addColumn('id', key, primary)
    .addColumn('eraseMessages', 'integer', required)
    .execute();

  await db.schema
    .createTable('former_sessions')
    .addColumn('id', key, primary)
    .addColumn('userId', key, owner)
    .execute();
  await db.schema
    .createIndex('former_sessions_by_user')
    .on('former_sessions')
    .column('userId')
    .execute();
}
