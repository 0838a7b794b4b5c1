import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { onEachDatabase, startServer } from '../support/server.js';
import { simulate } from '../support/syncSimulation.js';

/** For a longer search: SYNC_SEEDS=10000, and SYNC_FIRST_SEED to replay or to share the work. */
const SEEDS = Number(process.env.SYNC_SEEDS ?? 240);
const FIRST_SEED = Number(process.env.SYNC_FIRST_SEED ?? 0);

async function simulateSeeds(server, first, count, sabotage) {
  for (let seed = first; seed < first + count; seed++) {
    await simulate(server, seed, sabotage).catch((error) => {
      error.message = `Seed ${seed}: ${error.message}`;
      throw error;
    });
  }
}

onEachDatabase(({ engine, startServer }) => {
  const onPostgres = Math.ceil(SEEDS / 8);
  const [first, count] =
    engine === 'postgres'
      ? [FIRST_SEED, onPostgres]
      : [FIRST_SEED + onPostgres, SEEDS - onPostgres];

  test(`three devices converge and lose nothing in ${count} troubled stories`, async () => {
    await simulateSeeds(await startServer(), first, count);
  });
});

/** Alters each change on its way out. */
const sending = (alter) => (device) => {
  const { engine } = device.account;
  const send = engine.send.bind(engine);
  engine.send = (cursor, changes) => send(cursor, changes.map(alter));
};

const FAULTS = [
  [
    'never says what an edit started from',
    /Lost the text/,
    sending(({ type, record }) => ({ type, record })),
  ],
  [
    'forgets its own unanswered edits',
    /Duplicated/,
    sending((change) => ({ ...change, replaces: [] })),
  ],
  [
    'trusts the device’s clock',
    /did not win|returned/,
    ({ device }) => {
      device.clock.now = device.clock.wallClock;
    },
  ],
  [
    'wipes unsent work on a 401',
    /Lost the text|did not win|returned/,
    ({ device }) => {
      const erase = device.erase.bind(device);
      device.erase = (user) => erase(user, 'signed_out');
    },
  ],
  [
    'drops the last change of each pull',
    /Devices differ/,
    ({ account: { local } }) => {
      const receive = local.receive.bind(local);
      local.receive = (cursor, response, answers) => {
        const { changes } = response;
        return receive(
          cursor,
          { ...response, changes: changes.length > 2 ? changes.slice(0, -1) : changes },
          answers,
        );
      };
    },
  ],
];

describe('the simulation fails an engine that', async () => {
  const server = await startServer({ engine: 'sqlite' });
  after(server.stop);
  for (const [fault, symptom, sabotage] of FAULTS) {
    test(fault, () => assert.rejects(simulateSeeds(server, 0, 100, sabotage), symptom));
  }
});
