import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openContext } from '../../server/context.js';
import { backUp, restore } from '../../server/modules/operations/index.js';

const FOLDER = mkdtempSync(join(tmpdir(), 'sobriety-backups-'));
process.once('exit', () => rmSync(FOLDER, { recursive: true, force: true }));

/** A path that nothing has yet, in a folder that goes when the tests end. */
export const newPath = () => join(FOLDER, randomUUID());

/**
 * A staff command's own connections, without the cost of a process. Use it only while the server is
 * not writing: on SQLite, two writers in one process would block each other.
 */
async function asStaff({ context: { settings } }, work) {
  const context = await openContext(settings);
  return work(context).finally(context.close);
}

/** Gives the backup's path. */
export const backUpServer = async (server) =>
  (await asStaff(server, (context) => backUp(context, newPath()))).file;

export function restoreServer(server, file, options = { replace: true }) {
  const openCopy = (DATA_DIR) =>
    openContext({ ...server.context.settings, DATA_DIR, DATABASE_URL: undefined });
  return asStaff(server, (context) => restore(context, { ...options, file, openCopy }));
}

/** Every row of every table, by the database's own list of them, in an order that engines share. */
export async function contentOf({ db }, { except = [] } = {}) {
  const content = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name === 'socket_io_attachments' || except.includes(name)) continue;
    const rows = await db.selectFrom(name).selectAll().execute();
    content[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return content;
}
