/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required }) {
  await db.schema
    .createTable('vendor_erasures')
    .addColumn('vendor', key, required)
    .addColumn('subject', key, required)
    .addColumn('tryAt', key, required)
    .addColumn('giveUpAt', key, required)
    .addPrimaryKeyConstraint('vendor_erasures_key', ['vendor', 'subject'])
    .execute();
}
