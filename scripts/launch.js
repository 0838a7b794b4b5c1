// Usage: launch.js <file> [arguments]. Makes a fresh clone ready, then runs the file.
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { root, script, stopWithNpm } from './support/commands.js';
import { installIfStale } from './support/install.js';
import { buildWebIfStale } from './support/webBuild.js';

stopWithNpm();

await script(async () => {
  await installIfStale();
  await buildWebIfStale();

  // In this process, not a child, so that signals and the exit code need no passing on.
  const file = join(root, process.argv[2]);
  process.argv.splice(1, 2, file);
  await import(pathToFileURL(file).href);
});
