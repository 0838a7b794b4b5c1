// This runs before any package is installed, so it and its imports use Node alone.
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { root, run, ScriptError } from './commands.js';

/** @param {string} path */
const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));

function isInstalled() {
  // npm writes this last, so an install that was cut short has none.
  if (!existsSync(join(root, 'node_modules', '.package-lock.json'))) return false;
  /** @type {Record<string, { version: string, optional?: boolean }>} */
  const locked = readJson('package-lock.json').packages;
  return Object.entries(locked).every(([folder, { version, optional }]) => {
    if (!folder) return true;
    const manifest = join(folder, 'package.json');
    return existsSync(join(root, manifest)) ? readJson(manifest).version === version : optional;
  });
}

/**
 * Installs the locked packages unless they are all there. The app is built from development
 * packages, so those are included whatever NODE_ENV says.
 */
export async function installIfStale() {
  if (isInstalled()) return;
  // npm's own script, because on Windows the `npm` command cannot be started without a shell.
  const npm = process.env.npm_execpath;
  if (!npm) throw new ScriptError('Packages are missing. Run `npm ci` first.');
  console.log('Installing packages. The first time, this takes a few minutes.');
  await run(process.execPath, [npm, 'ci', '--include=dev', '--no-audit', '--no-fund']);
}
