import { DEFAULT_EMOTIONS } from '#core/emotions.js';

/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary }) {
  await db.schema
    .createTable('emotions')
    .addColumn('id', key, primary)
    .addColumn('family', 'text', required)
    .addColumn('label', 'text', required)
    .addColumn('color', 'text', required)
    .addColumn('position', 'integer', required)
    .execute();
  await db
    .insertInto('emotions')
    .values(DEFAULT_EMOTIONS.map((emotion, position) => ({ ...emotion, position })))
    .execute();
}
