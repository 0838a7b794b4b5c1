import { accountsCommands } from './accounts.js';
import { chatCommands } from './chat.js';
import { lessonsCommands } from './lessons.js';
import { logCommand } from './log.js';
import { operationsCommands } from './operations.js';
import { premiumCommands } from './premium.js';
import { therapistsCommands } from './therapists.js';

/** @param {import('commander').Command} program */
export function adminCommand(program) {
  const admin = program
    .command('admin')
    .description("staff commands; give them the server's DATA_DIR or DATABASE_URL")
    .option('--json', 'print JSON instead of a table')
    .configureHelp({ showGlobalOptions: true });
  accountsCommands(admin);
  premiumCommands(admin);
  therapistsCommands(admin);
  chatCommands(admin);
  lessonsCommands(admin);
  operationsCommands(admin);
  logCommand(admin);
}
