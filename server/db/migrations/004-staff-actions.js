/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary }) {
  // The record of an action outlives the account it was about, and then names nobody.
  await db.schema
    .createTable('staff_actions')
    .addColumn('id', key, primary)
    .addColumn('at', key, required)
    .addColumn('action', 'text', required)
    .addColumn('userId', key, (column) => column.references('users.id').onDelete('set null'))
    .addColumn('targetId', key)
    .execute();
}
