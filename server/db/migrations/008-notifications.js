/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary, owner }) {
  await db.schema
    .createTable('device_tokens')
    .addColumn('token', key, primary)
    .addColumn('userId', key, owner)
    .addColumn('sessionId', key, (column) =>
      required(column).references('sessions.id').onDelete('cascade'),
    )
    .addColumn('platform', 'text', required)
    .execute();
  await db.schema.createIndex('tokens_by_user').on('device_tokens').column('userId').execute();
  await db.schema
    .createIndex('tokens_by_session')
    .on('device_tokens')
    .column('sessionId')
    .execute();

  await db.schema
    .createTable('delayed_pushes')
    .addColumn('token', key, (column) =>
      required(column).references('device_tokens.token').onDelete('cascade'),
    )
    .addColumn('data', key, required)
    .addColumn('expiresAt', key, required)
    .addPrimaryKeyConstraint('delayed_pushes_key', ['token', 'data'])
    .execute();

  await db.schema
    .createTable('reminders')
    .addColumn('userId', key, (column) => owner(column).primaryKey())
    .addColumn('time', key)
    .addColumn('lastDay', 'integer', (column) => required(column).defaultTo(0))
    .addColumn('lastAt', key)
    .addColumn('lastTimezone', 'text')
    .execute();
  await db.schema
    .createIndex('users_by_timezone')
    .on('users')
    .columns(['timezone', 'id'])
    .execute();
}
