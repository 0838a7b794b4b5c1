/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, bytes, required, owner }) {
  await db.schema
    .createTable('therapist_profiles')
    .addColumn('userId', key, (column) => owner(column).primaryKey())
    .addColumn('name', 'text', required)
    .addColumn('bio', 'text', required)
    .addColumn('specialties', 'text', required)
    .addColumn('languages', 'text', required)
    .addColumn('licenceNo', 'text', required)
    .addColumn('credentials', key, required)
    .addColumn('status', key, required)
    .addColumn('takingClients', 'integer', required)
    .addColumn('updatedAt', key, required)
    .execute();

  await db.schema
    .createTable('therapist_photos')
    .addColumn('userId', key, (column) => owner(column).primaryKey())
    .addColumn('version', key, required)
    .addColumn('data', bytes, required)
    .execute();
}
