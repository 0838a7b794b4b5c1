#!/usr/bin/env node
import { Command } from 'commander';
import { adminCommand } from './admin/index.js';
import { printableLines } from './admin/output.js';

const program = new Command('sobriety')
  .description('The Sobriety Recovery Tracker server and its staff console.')
  .showHelpAfterError('Add --help to see how this command is used.');

program
  .command('serve')
  .description('run the server, with settings from the environment')
  .action(async () => {
    // Loaded here so that staff commands start without the HTTP stack.
    const { serve } = await import('./serve.js');
    await serve(process.env);
  });

program
  .command('demo')
  .description('run the server on a throwaway database of sample data')
  .action(async () => {
    const { demo } = await import('./demo/index.js');
    await demo(process.env);
  });

adminCommand(program);

try {
  await program.parseAsync();
} catch (error) {
  const reason = error instanceof Error ? error.message : String(error);
  console.error(printableLines(reason));
  process.exit(1);
}
