/** @import { Stage } from './stages.js' */
import { spawn } from 'node:child_process';
import { stripVTControlCharacters } from 'node:util';
import { exitStatus, root } from '../support/commands.js';

/** @typedef {{ name: string, passed: number, failed: number, seconds: number, output: string }} Result */

/**
 * A skipped test counts as failed. So does a stage that crashes or finds no tests, as one.
 * @param {Stage} stage
 * @param {string} output
 * @param {number} status
 * @param {boolean} filtered Node reports the tests that a filter left out as skipped.
 */
function tally({ counts }, output, status, filtered) {
  if (!counts) return { passed: 0, failed: status === 0 ? 0 : 1 };
  /** @param {RegExp} pattern */
  const count = (pattern) =>
    [...output.matchAll(pattern)].reduce((sum, [, number]) => sum + Number(number), 0);
  const passed = count(counts.passed);
  const failed = count(counts.failed) + (filtered ? 0 : count(counts.skipped));
  return { passed, failed: status === 0 && passed > 0 ? failed : Math.max(failed, 1) };
}

/**
 * @param {Stage} stage
 * @param {object} how
 * @param {string[]} how.options Passed on to the stage's runner.
 * @param {NodeJS.ProcessEnv} how.env
 * @param {boolean} how.live Whether to print its output as it comes.
 * @param {AbortSignal} how.signal
 * @returns {Promise<Result>}
 */
export async function runStage(stage, { options, env, live, signal }) {
  const startedAt = performance.now();
  const child = spawn(process.execPath, stage.command(options), { cwd: root, env });
  signal.addEventListener('abort', () => child.kill('SIGINT'));
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => {
      printed += text;
      if (live) process.stdout.write(text);
    });
  }
  const status = await exitStatus(child);
  const output = stripVTControlCharacters(printed);
  const seconds = (performance.now() - startedAt) / 1000;
  return { name: stage.name, ...tally(stage, output, status, options.length > 0), seconds, output };
}
