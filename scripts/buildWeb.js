import { parseArgs } from 'node:util';
import { script } from './support/commands.js';
import { buildWeb } from './support/webBuild.js';

const { values } = parseArgs({ options: { quick: { type: 'boolean' } } });

await script(() => buildWeb(values));
