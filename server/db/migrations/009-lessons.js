/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, bytes, required, primary }) {
  await db.schema
    .createTable('lessons')
    .addColumn('id', key, primary)
    .addColumn('slug', key, required)
    .addColumn('title', 'text', required)
    .addColumn('summary', 'text')
    .addColumn('audience', 'text', required)
    .addColumn('topic', 'text', required)
    .addColumn('premium', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('readingMinutes', 'integer', required)
    .addColumn('coverHash', key)
    .addColumn('publishedAt', key)
    .addColumn('updatedAt', key, required)
    .addColumn('pictures', 'text', required)
    .addColumn('bodyMarkdown', 'text', required)
    .execute();

  await db.schema
    .createTable('lesson_pictures')
    .addColumn('lessonId', key, (column) =>
      column.notNull().references('lessons.id').onDelete('cascade'),
    )
    .addColumn('hash', key, required)
    .addColumn('data', bytes, required)
    .addPrimaryKeyConstraint('lesson_pictures_key', ['lessonId', 'hash'])
    .execute();

  await db.schema.createTable('lesson_sets').addColumn('name', key, primary).execute();
}
