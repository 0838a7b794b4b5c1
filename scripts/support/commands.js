/** @import { ChildProcess, SpawnOptions } from 'node:child_process' */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

/** A failure whose message says all there is to say, so it is shown without a stack. */
export class ScriptError extends Error {}

/**
 * The child's exit status as a shell would give it.
 * @param {ChildProcess} child
 * @returns {Promise<number>}
 */
export async function exitStatus(child) {
  const [code, signal] = await once(child, 'close');
  return code ?? 128 + constants.signals[/** @type {NodeJS.Signals} */ (signal)];
}

/**
 * Runs a program in the project's root, and throws if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {SpawnOptions} [options]
 */
export async function run(program, args, options) {
  const status = await exitStatus(
    spawn(program, args, { cwd: root, stdio: 'inherit', ...options }),
  );
  if (status !== 0) throw new ScriptError(`\`${[program, ...args].join(' ')}\` failed.`);
}

/**
 * npm passes a stop signal to the shell it started, and Debian's shell dies without passing it on.
 * Losing that parent is therefore taken as the signal.
 */
export function stopWithNpm() {
  const parent = process.ppid;
  const watch = setInterval(() => {
    if (process.ppid === parent) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

/**
 * Runs the body of a script, turning a ScriptError into its message and a failing exit.
 * @param {() => Promise<void>} body
 */
export async function script(body) {
  try {
    await body();
  } catch (error) {
    if (!(error instanceof ScriptError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  }
}
