/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary, owner }) {
  await db.schema
    .createTable('supporter_links')
    .addColumn('id', key, primary)
    .addColumn('recoveryUserId', key, owner)
    .addColumn('supporterId', key, (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('status', key, required)
    .addColumn('sharedName', 'text', required)
    .addColumn('invitee', 'text')
    .addColumn('codeHash', key, (column) => column.unique())
    .addColumn('slot', 'integer')
    .addColumn('expiresAt', key, required)
    .addColumn('redeemedAt', key)
    .addColumn('acknowledged', 'integer', required)
    .addUniqueConstraint('one_invite_a_slot', ['recoveryUserId', 'slot'])
    .execute();
  await db.schema
    .createIndex('links_by_supporter')
    .on('supporter_links')
    .column('supporterId')
    .execute();
}
