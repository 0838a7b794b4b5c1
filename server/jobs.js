import { Cron } from 'croner';

/** @import { Kysely } from 'kysely' */
/** @import { Context } from './context.js' */

/** @typedef {{ job_claims: { name: string, nextRunAt: string } }} Tables */

/**
 * @typedef {object} Job
 * @property {string} name
 * @property {string} schedule A cron pattern, read in UTC.
 * @property {(context: Context) => Promise<unknown>} run
 */

/** @type {Job} */
const sweep = {
  name: 'sweep',
  schedule: '*/10 * * * *',
  run: ({ limits, events }) => Promise.all([limits.sweep(), events.sweep()]),
};

/** @param {Context} context */
export const jobsOf = ({ modules }) => [sweep, ...modules.flatMap(({ jobs }) => jobs ?? [])];

/**
 * Every node works out the same next run, so the first to record it has claimed this one.
 * @param {Kysely<Tables>} db
 * @param {string} name
 * @param {string} nextRunAt
 */
async function claim(db, name, nextRunAt) {
  const claimed = await db
    .insertInto('job_claims')
    .values({ name, nextRunAt })
    .onConflict((conflict) =>
      conflict
        .column('name')
        .doUpdateSet({ nextRunAt })
        .where('job_claims.nextRunAt', '<', nextRunAt),
    )
    .returning('name')
    .executeTakeFirst();
  return claimed !== undefined;
}

/**
 * Runs a job that has come due, unless another node already has.
 * @param {Context} context
 * @param {Job} job
 * @param {Date} nextRun
 */
export async function runOnce(context, { name, run }, nextRun) {
  try {
    if (await claim(context.db, name, nextRun.toISOString())) await run(context);
  } catch (err) {
    context.log.error({ err, job: name }, 'a job failed');
  }
}

/**
 * Starts every job's schedule. The function it returns stops them and waits for any under way.
 * @param {Context} context
 */
export function scheduleJobs(context) {
  /** @type {Map<Job, Promise<void>>} */
  const latestRuns = new Map();
  const crons = jobsOf(context).map(
    (job) =>
      new Cron(job.schedule, { protect: true, timezone: 'UTC' }, (cron) => {
        const run = runOnce(context, job, /** @type {Date} */ (cron.nextRun()));
        latestRuns.set(job, run);
        return run;
      }),
  );
  return async () => {
    for (const cron of crons) cron.stop();
    await Promise.all(latestRuns.values());
  };
}
