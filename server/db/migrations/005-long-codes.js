/** @type {import('../migrate.js').Migration} */
export async function up(db, { key }) {
  await db.schema.alterTable('sign_in_codes').addColumn('longCodeHash', key).execute();
}
