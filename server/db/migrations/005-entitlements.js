/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, owner }) {
  /** @param {import('kysely').ColumnDefinitionBuilder} column */
  const zero = (column) => required(column).defaultTo(0);
  await db.schema
    .createTable('entitlements')
    .addColumn('userId', key, (column) => owner(column).primaryKey())
    .addColumn('storeActive', 'integer', zero)
    .addColumn('storeExpiresAt', key)
    .addColumn('manualGrant', 'integer', zero)
    .addColumn('manualGrantUntil', key)
    .addColumn('checkedAt', key)
    .addColumn('answeredAt', 'bigint', zero)
    .addColumn('requests', 'integer', zero)
    .addColumn('recheckAt', key)
    .execute();
  await db.schema.createIndex('entitlements_due').on('entitlements').column('recheckAt').execute();
}
