/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, owner }) {
  await db.schema
    .createTable('identities')
    .addColumn('provider', key, required)
    .addColumn('subject', key, required)
    .addColumn('userId', key, owner)
    .addColumn('refreshToken', 'text')
    .addPrimaryKeyConstraint('identities_key', ['provider', 'subject'])
    .execute();
  await db.schema.createIndex('identities_by_user').on('identities').column('userId').execute();
}
