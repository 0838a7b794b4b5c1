import { openContext } from '../context.js';
import { backUp, moveToPostgres, restore } from '../modules/operations/index.js';
import { staffAction } from './staff.js';

/** @import { Staff } from './staff.js' */

const ABOUT_RESTORING = `
It is all or nothing. Everyone is signed out, supporter links end, and deleted accounts
stay deleted. Stop the servers first if you can. Leaving them running is safe, but they
stall or answer 503 until it is done.`;

/** @param {number} count */
const inAccounts = (count) => `${count} ${count === 1 ? 'account' : 'accounts'}`;

/**
 * @param {Staff} staff
 * @param {string} path
 */
async function runBackup(staff, path) {
  const result = await backUp(staff.context, path);
  await staff.record();
  staff.report(`Backed up ${inAccounts(result.accounts)} to ${result.file}.`, result);
}

/**
 * @param {Staff} staff
 * @param {string} file
 * @param {{ replace?: boolean, deletions?: string[] }} options
 */
async function runRestore(staff, file, options) {
  const { context } = staff;
  /** @param {string} DATA_DIR */
  const openCopy = (DATA_DIR) =>
    openContext({ ...context.settings, DATA_DIR, DATABASE_URL: undefined });
  const result = await restore(context, { ...options, file, openCopy });
  await staff.record();
  staff.report(
    `Restored ${inAccounts(result.accounts)}, leaving out ${result.deletedAgain} deleted since ` +
      'the backup. Everyone must sign in again, and supporter links have ended.',
    result,
  );
}

/** @param {Staff} staff */
async function runMove(staff) {
  const result = await moveToPostgres(staff.context);
  await staff.record();
  staff.report(
    `Moved ${inAccounts(result.accounts)}. Start the server with DATABASE_URL, and once it ` +
      `works, delete ${result.file}: it still holds everyone's data.`,
    result,
  );
}

/** @param {import('commander').Command} admin */
export function operationsCommands(admin) {
  admin
    .command('backup')
    .description('write one moment of the database to a file, while the server runs')
    .argument('<file>', 'a file that does not exist yet')
    .action(staffAction(runBackup));

  admin
    .command('restore')
    .description('put a backup into the database')
    .argument('<file>', 'a backup, from either kind of database')
    .option('--replace', 'allow it when the database already holds accounts')
    .option(
      '--deletions <file>',
      'also keep out the accounts deleted in this deletions.log or later backup; may be repeated',
      (file, /** @type {string[] | undefined} */ files) => [...(files ?? []), file],
    )
    .addHelpText('after', ABOUT_RESTORING)
    .action(staffAction(runRestore));

  admin
    .command('move-to-postgres')
    .description("copy a stopped server's SQLite data from DATA_DIR into an empty DATABASE_URL")
    .action(staffAction(runMove));
}
