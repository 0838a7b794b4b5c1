import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import pg from 'pg';
import { z } from 'zod';
import { MINUTE } from '#core/time.js';
import { groupCommit } from '../../server/db/groupCommit.js';
import { runOnce } from '../../server/jobs.js';
import { notifyClients, userRoom } from '../../server/realtime/rooms.js';
import {
  createStorage,
  eventually,
  onEachDatabase,
  sobriety,
  startServer,
} from '../support/server.js';
import { sampleChange } from '../support/serverRecords.js';

onEachDatabase(({ engine, startServer }) => {
  let one;
  let two;
  before(async () => {
    one = await startServer();
    two = await one.addNode();
  });

  test('processes that start together on an empty database all come up', async (t) => {
    const storage = await createStorage(engine);
    t.after(storage.remove);
    const runs = await Promise.all([1, 2, 3].map(() => sobriety(['admin', 'log'], storage.env)));
    assert.deepEqual(
      runs.map(({ code, stderr }) => (code === 0 ? code : stderr)),
      [0, 0, 0],
    );
  });

  test('a limit is shared by the nodes, lapses and is swept away', async () => {
    const limit = { name: 'knocks', most: 3, per: MINUTE };
    const knock = (node) => node.context.limits.take(limit, 'ann');
    const knocks = await Promise.allSettled([one, two, one, two, one].map(knock));
    assert.equal(knocks.filter(({ reason }) => reason?.status === 429).length, 2);
    one.clock.advance(MINUTE);
    await knock(two);
    one.clock.advance(MINUTE);
    await one.runJob('sweep');
    assert.deepEqual(await one.db.selectFrom('rate_limits').selectAll().execute(), []);
  });

  test('each turn of a job runs on one node', async () => {
    let runs = 0;
    const job = { name: 'count', run: async () => runs++ };
    for (const nextRun of [new Date(MINUTE), new Date(2 * MINUTE)]) {
      await Promise.all([one, two].map(({ context }) => runOnce(context, job, nextRun)));
    }
    assert.equal(runs, 2);
  });

  test("a notice reaches one person's sockets on every node, unless rolled back", async () => {
    const [ann, bo] = [await one.signIn(), await one.signIn()];
    const sockets = [await ann.connect(), await two.client(ann.token).connect()];
    const stranger = await bo.connect();
    const notice = (id) => ({ room: userRoom(ann.user.id), event: 'changed', ids: { id } });
    const undone = one.db.transaction().execute(async (trx) => {
      await notifyClients(one.context, notice(1), trx);
      throw new Error('Undone');
    });
    await assert.rejects(undone, /Undone/);
    const heard = Promise.all(sockets.map((socket) => socket.next('changed')));
    await notifyClients(one.context, notice(2));
    assert.deepEqual(await heard, [{ id: 2 }, { id: 2 }]);
    assert.deepEqual(stranger.heard('changed'), []);
  });

  test('a socket event is validated and acknowledged', async () => {
    one.app.realtime.on('double', z.object({ n: z.number() }), async ({ n }) => ({ n: n * 2 }));
    const socket = await (await one.signIn()).connect();
    socket.emit('double', 'no ack wanted');
    assert.deepEqual(await socket.ask('double', { n: 2 }), { ok: true, n: 4 });
    assert.deepEqual(Object.keys((await socket.ask('double', { n: 'x' })).error.fields), ['n']);
    assert.equal((await socket.ask('nothing', {})).error.code, 'not_found');
  });
});

test('without PostgreSQL the answer is 503, and all recovers with no restart', async (t) => {
  const one = await startServer({ engine: 'postgres' });
  t.after(one.stop);
  const two = await one.addNode();
  const ann = await one.signIn();
  const socket = await two.client(ann.token).connect();
  const push = { changes: [sampleChange('mood')] };

  await one.storage.cutOff();
  assert.equal((await ann.post('/v1/sync', push)).status, 503);
  assert.equal((await ann.get('/health')).status, 503);
  await one.storage.reopen();

  assert.equal((await ann.get('/health')).status, 200);
  assert.equal((await ann.post('/v1/sync', push)).body.results[0].status, 'applied');
  await eventually(() => {
    one.app.realtime.io.emit('broadcast');
    return socket.heard('broadcast').length > 0;
  });
  const closed = socket.next('disconnect');
  await ann.post('/v1/auth/sign-out');
  assert.equal(await closed, 'io server disconnect');
});

test('a node that loses its connection as it starts to listen ends up with just one', async (t) => {
  const { query } = pg.Client.prototype;
  let hasDied = false;
  t.mock.method(pg.Client.prototype, 'query', function (text, ...rest) {
    if (hasDied || !String(text).startsWith('LISTEN')) return query.call(this, text, ...rest);
    hasDied = true;
    return query.call(this, 'select pg_terminate_backend(pg_backend_pid())');
  });
  const node = await startServer({ engine: 'postgres' });
  t.after(node.stop);

  // Within three seconds the adapter retries for the failed query, and again for the lost connection.
  await eventually(() => hasDied);
  await sleep(3500);
  const listening = sql`
    select pid from pg_stat_activity where datname = current_database() and query like 'LISTEN%'`;
  await eventually(async () => (await listening.execute(node.db)).rows.length === 1);
});

test('calls made together share a commit, and one that fails spares the rest', async () => {
  const commits = [];
  const save = groupCommit(async (items) => {
    if (items.includes('bad')) throw new Error('Refused');
    commits.push(items);
    return items.map((item) => item.toUpperCase());
  });
  assert.deepEqual(await Promise.all(['a', 'b'].map(save)), ['A', 'B']);
  const results = await Promise.allSettled(['c', 'bad', 'd'].map(save));
  assert.deepEqual(
    results.map(({ value }) => value),
    ['C', undefined, 'D'],
  );
  assert.deepEqual(commits, [['a', 'b'], ['c'], ['d']]);
});
