import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { root, script, ScriptError } from './support/commands.js';
import { expoExport } from './support/expoExport.js';
import { installIfStale } from './support/install.js';

/** The first eight bytes of every Hermes bytecode file, little-endian. */
const HERMES_MAGIC = 0x1f1903c103bc1fc6n;

const platforms = ['ios', 'android'];
const folder = join(root, 'dist', 'native');

await script(async () => {
  await installIfStale();
  await expoExport(platforms, folder);
  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of platforms) {
    const bundle = await readFile(join(folder, fileMetadata[platform].bundle));
    if (bundle.readBigUInt64LE() !== HERMES_MAGIC) {
      throw new ScriptError(`The ${platform} bundle is not Hermes bytecode.`);
    }
    console.log(`${platform}: ${(bundle.length / 1e6).toFixed(1)} MB of Hermes bytecode`);
  }
});
