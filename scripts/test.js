// Usage: test.js [stage…] [options for the stage's runner]
import { script, ScriptError, stopWithNpm } from './support/commands.js';
import { installIfStale } from './support/install.js';
import { stages } from './test/stages.js';

const args = process.argv.slice(2);
const firstOption = args.findIndex((arg) => !stages.some(({ name }) => name === arg));
const options = firstOption === -1 ? [] : args.splice(firstOption);
const chosen = stages.filter(({ name }) => args.length === 0 || args.includes(name));

stopWithNpm();

await script(async () => {
  if (options.length > 0 && chosen.length > 1) {
    const names = stages.map(({ name }) => name).join(', ');
    throw new ScriptError(`There is no stage "${options[0]}". The stages are: ${names}.`);
  }
  await installIfStale();
  // Only now, because it imports packages.
  const { runSuite } = await import('./test/runSuite.js');
  process.exitCode = (await runSuite(chosen, options)) ? 0 : 1;
});
