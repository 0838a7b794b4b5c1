/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary, owner }) {
  await db.schema
    .createTable('users')
    .addColumn('id', key, primary)
    .addColumn('email', key, (column) => column.unique())
    .addColumn('role', 'text')
    .addColumn('displayName', 'text', required)
    .addColumn('createdAt', key, required)
    .addColumn('timezone', 'text', required)
    .addColumn('locale', 'text', required)
    .addColumn('acceptsRoomRules', 'integer', required)
    .addColumn('suspendedAt', key)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('id', key, primary)
    .addColumn('userId', key, owner)
    .addColumn('expiresAt', key, required)
    .execute();
  await db.schema.createIndex('sessions_by_user').on('sessions').column('userId').execute();

  await db.schema.createTable('deleted_sessions').addColumn('id', key, primary).execute();

  await db.schema
    .createTable('sign_in_codes')
    .addColumn('emailHash', key, required)
    .addColumn('codeHash', key, required)
    .addColumn('longCodeHash', key, required)
    .addColumn('clientHash', key, required)
    .addColumn('position', 'integer', required)
    .addColumn('expiresAt', key, required)
    .execute();
  await db.schema.createIndex('codes_by_email').on('sign_in_codes').column('emailHash').execute();
}
