import { sql } from 'kysely';

/** @import { ColumnDefinitionBuilder } from 'kysely' */

/** Their ids are the same in every installation, so moving a database never doubles them. */
const FIRST_ROOMS = [
  ['Welcome', 'Say hello, or just listen for a while.', null],
  ['First 30 days', 'The early days, one at a time.', null],
  ['Right now', 'Company for a craving or a hard night.', null],
  ['Family and friends', 'For people supporting someone they love.', 'supporter'],
].map(([title, description, audience], index) => ({
  id: `c4a70000-0000-4000-8000-00000000000${index + 1}`,
  type: 'community',
  title,
  description,
  audience,
  createdAt: new Date(0).toISOString(),
}));

/** @type {import('../migrate.js').Migration} */
export async function up(db, { key, required, primary, owner }) {
  /** @param {ColumnDefinitionBuilder} column */
  const counter = (column) => column.notNull().defaultTo(0);
  /** @param {ColumnDefinitionBuilder} column */
  const outlivesUser = (column) => column.references('users.id').onDelete('set null');
  /** @param {string} parent */
  const partOf = (parent) => (/** @type {ColumnDefinitionBuilder} */ column) =>
    column.notNull().references(parent).onDelete('cascade');
  /** @param {string} table @param {string} name @param {string[]} columns */
  const index = (table, name, columns) =>
    db.schema.createIndex(`${table}_${name}`).on(table).columns(columns);

  await db.schema
    .createTable('rooms')
    .addColumn('id', key, primary)
    .addColumn('type', 'text', required)
    .addColumn('title', 'text')
    .addColumn('description', 'text')
    .addColumn('audience', 'text')
    .addColumn('memberId', key, (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('therapistId', key, outlivesUser)
    .addColumn('createdAt', key, required)
    .addColumn('seq', 'bigint', counter)
    .addColumn('revision', 'bigint', counter)
    .addColumn('waitingSince', key)
    .addColumn('crisisWording', 'integer', counter)
    .execute();
  await index('rooms', 'by_pair', ['memberId', 'therapistId']).unique().execute();
  await index('rooms', 'by_therapist', ['therapistId']).execute();
  await db.insertInto('rooms').values(FIRST_ROOMS).execute();

  await db.schema
    .createTable('messages')
    .addColumn('id', key, primary)
    .addColumn('roomId', key, partOf('rooms.id'))
    .addColumn('seq', 'bigint', required)
    .addColumn('senderId', key, outlivesUser)
    .addColumn('clientId', key)
    .addColumn('body', 'text', required)
    .addColumn('sentAt', key, required)
    .addColumn('asTherapist', 'integer', required)
    .addColumn('state', 'text', (column) => column.notNull().defaultTo('visible'))
    .addColumn('revision', 'bigint')
    .addColumn('hiddenBy', key, outlivesUser)
    .execute();
  await index('messages', 'in_order', ['roomId', 'seq']).unique().execute();
  await index('messages', 'once', ['senderId', 'clientId']).unique().execute();
  await index('messages', 'by_sender', ['senderId', 'sentAt']).execute();
  await index('messages', 'changed', ['roomId', 'revision'])
    .where(sql.ref('revision'), 'is not', null)
    .execute();
  await index('messages', 'by_moderator', ['hiddenBy'])
    .where(sql.ref('hiddenBy'), 'is not', null)
    .execute();
  await index('messages', 'held', ['state']).where(sql.ref('state'), '=', 'held').execute();

  await db.schema
    .createTable('room_reads')
    .addColumn('userId', key, owner)
    .addColumn('roomId', key, partOf('rooms.id'))
    .addColumn('seq', 'bigint', required)
    .addPrimaryKeyConstraint('room_reads_key', ['userId', 'roomId'])
    .execute();
  await index('room_reads', 'by_room', ['roomId']).execute();

  await db.schema
    .createTable('reports')
    .addColumn('id', key, primary)
    .addColumn('messageId', key, partOf('messages.id'))
    .addColumn('reporterId', key, owner)
    .addColumn('reason', 'text', required)
    .addColumn('createdAt', key, required)
    .addColumn('reviewedAt', key)
    .execute();
  await index('reports', 'once', ['messageId', 'reporterId']).unique().execute();
  await index('reports', 'by_reporter', ['reporterId']).execute();

  await db.schema
    .createTable('blocks')
    .addColumn('userId', key, owner)
    .addColumn('blockedId', key, owner)
    .addColumn('createdAt', key, required)
    .addPrimaryKeyConstraint('blocks_key', ['userId', 'blockedId'])
    .execute();
  await index('blocks', 'by_blocked', ['blockedId']).execute();
}
