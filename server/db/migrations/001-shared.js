import { sql } from 'kysely';
import { startEpoch } from '../epoch.js';

/** @type {import('../migrate.js').Migration} */
export async function up(db, { engine, key, bytes, required, primary }) {
  await db.schema.createTable('epoch').addColumn('id', key, primary).execute();
  await startEpoch(db);

  await db.schema.createTable('event_counter').addColumn('seq', 'bigint', required).execute();
  await db.insertInto('event_counter').values({ seq: 0 }).execute();
  await db.schema
    .createTable('events')
    .addColumn('seq', 'bigint', primary)
    .addColumn('topic', 'text', required)
    .addColumn('payload', 'text', required)
    .addColumn('createdAt', key, required)
    .execute();

  await db.schema
    .createTable('rate_limits')
    .addColumn('key', key, primary)
    .addColumn('used', 'integer', required)
    .addColumn('expiresAt', key, required)
    .execute();

  await db.schema
    .createTable('job_claims')
    .addColumn('name', key, primary)
    .addColumn('nextRunAt', key, required)
    .execute();

  if (engine === 'postgres') {
    // Socket.IO's adapter passes packets too large for NOTIFY through this table.
    await db.schema
      .createTable('socket_io_attachments')
      .addColumn('id', 'bigserial', primary)
      .addColumn('created_at', 'timestamptz', (column) => column.defaultTo(sql`now()`))
      .addColumn('payload', bytes)
      .execute();
  }
}
