import { parseArgs } from 'node:util';
import { script } from './support/commands.js';
import { installIfStale } from './support/install.js';
import { buildWeb } from './support/webBuild.js';

const { values } = parseArgs({ options: { quick: { type: 'boolean' } } });

await script(async () => {
  await installIfStale();
  await buildWeb(values);
});
