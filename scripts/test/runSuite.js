/**
 * @import { Result } from './runStage.js'
 * @import { Stage } from './stages.js'
 */
import { mkdirSync, writeFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { startPostgres } from '../../test/support/postgres.js';
import { root } from '../support/commands.js';
import { buildWebIfStale } from '../support/webBuild.js';
import { ensurePrograms } from './prerequisites.js';
import { runStage } from './runStage.js';

const LOGS = join('.cache', 'test');

/** @param {Result} result */
function record({ name, passed, failed, seconds, output }) {
  mkdirSync(join(root, LOGS), { recursive: true });
  writeFileSync(join(root, LOGS, `${name}.log`), output);
  const time = `${seconds.toFixed(0).padStart(3)} s`;
  const tests = passed > 0 ? `  ${passed} of ${passed + failed} tests` : '';
  console.log(`${failed > 0 ? 'FAIL' : 'ok  '}  ${name.padEnd(8)}${time}${tests}`);
}

/**
 * Runs the stages, one a core, and prints the total.
 * @param {Stage[]} stages
 * @param {string[]} options Passed on to each stage's runner.
 * @returns {Promise<boolean>} Whether every stage ran and passed.
 */
export async function runSuite(stages, options) {
  const needs = new Set(stages.flatMap(({ needs = [] }) => needs));
  await ensurePrograms(needs);
  if (needs.has('web')) await buildWebIfStale();

  // An interrupted run still has a database cluster to stop.
  const interruption = new AbortController();
  for (const name of ['SIGINT', 'SIGTERM']) process.on(name, () => interruption.abort());
  const { signal } = interruption;

  const postgres = needs.has('postgres') ? await startPostgres() : undefined;
  const env = { ...process.env, NODE_ENV: 'test', TEST_DATABASE_URL: postgres?.url };
  const live = stages.length === 1;
  /** @type {Result[]} */
  const results = [];

  /** @param {Stage[]} queue */
  async function drain(queue) {
    for (let stage; !signal.aborted && (stage = queue.shift());) {
      const result = await runStage(stage, { options, env, live, signal });
      results.push(result);
      record(result);
    }
  }

  if (!live) console.log(`Running ${stages.length} stages. Their full output goes to ${LOGS}.`);
  try {
    const shared = stages.filter(({ alone }) => !alone);
    await Promise.all(Array.from({ length: availableParallelism() }, () => drain(shared)));
    await drain(stages.filter(({ alone }) => alone));
  } finally {
    await postgres?.stop();
  }

  for (const { name, failed, output } of results) {
    if (failed > 0 && !live) console.log(`\n──── ${name} ────\n${output}`);
  }
  const passed = results.reduce((sum, result) => sum + result.passed, 0);
  const failed = results.reduce((sum, result) => sum + result.failed, 0);
  console.log(`\n${signal.aborted ? 'Interrupted after ' : ''}${passed} passed, ${failed} failed`);
  return failed === 0 && !signal.aborted;
}
