import assert from 'node:assert/strict';
import { test } from 'node:test';
import { openChatApp } from '../support/chatApp.js';
import { startPostgres } from '../support/postgres.js';
import { seedRoom, startBalancer } from '../support/processes.js';
import { createStorage, eventually } from '../support/server.js';
import { apiClient } from '../support/serverClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { pullAll } from '../support/serverRecords.js';

/** Two processes on one database, and four members of a room, who start two on each. */
async function twoNodes(t, databaseUrl, removeDatabase) {
  const nodes = await Promise.all([1, 2].map(() => startServerProcess({ databaseUrl })));
  const routes = [...nodes];
  const balancers = await Promise.all(nodes.map((_, at) => startBalancer(() => routes[at])));
  const members = [];
  t.after(async () => {
    for (const part of [...members, ...balancers]) part.close();
    await Promise.all(nodes.map((node) => node.dispose()));
    await removeDatabase();
  });
  const { roomId, sessions } = await seedRoom({ DATABASE_URL: databaseUrl }, 4);
  for (const [at, session] of sessions.entries()) {
    members.push(await openChatApp(balancers[at % 2].url, session, roomId));
  }
  return { nodes, routes, members, sessions };
}

async function assertAllSeeOnce(members, bodies) {
  const screens = [];
  for (const member of members) {
    await eventually(async () => (await member.shown()).length >= bodies.length);
    screens.push(await member.shown());
    assert.deepEqual(screens.at(-1), screens[0]);
    assert.equal(new Set(member.heard).size, member.heard.length);
  }
  assert.deepEqual(screens[0].toSorted(), bodies.toSorted());
}

test('with one of two nodes killed mid-chat, every message reaches every member once', async (t) => {
  const storage = await createStorage('postgres');
  const { nodes, routes, members } = await twoNodes(t, storage.url, storage.remove);
  const bodies = [];
  let failures = 0;

  await Promise.all(
    members.map(async (member, who) => {
      for (let count = 0; count < 30; count++) {
        const body = `Message ${count} from member ${who}`;
        bodies.push(body);
        const sending = member.send(body);
        if (who === 0 && count === 10) {
          routes[0] = nodes[1];
          await nodes[0].kill();
        }
        if (await sending) failures += 1;
        await member.retry();
      }
    }),
  );

  assert.ok(failures > 0);
  await assertAllSeeOnce(members, bodies);
  // Those on the surviving node needed no catching up.
  await eventually(() => members[1].heard.length >= bodies.length);
  assert.deepEqual(members[1].heard, await members[1].shown());
});

test('while PostgreSQL is stopped the app keeps its queues, and all recovers with no restart', async (t) => {
  const postgres = await startPostgres();
  const { nodes, members, sessions } = await twoNodes(t, postgres.url, postgres.stop);
  const [ann, bo] = members;
  const health = () =>
    Promise.all(nodes.map(async ({ url }) => (await apiClient(url).get('/health')).status));
  assert.equal(await ann.send('Before'), null);

  await postgres.pause();
  assert.deepEqual(await health(), [503, 503]);
  await ann.device.save('journal', {
    body: 'Written meanwhile',
    createdAt: new Date().toISOString(),
  });
  await assert.rejects(ann.device.sync(), { status: 503, code: 'unavailable' });
  assert.equal(ann.device.unsent.length, 1);
  assert.equal((await ann.send('During')).code, 'unavailable');
  assert.equal(ann.room.unsent.length, 1);

  await postgres.resume();
  assert.deepEqual(await health(), [200, 200]);
  await ann.device.sync();
  const elsewhere = apiClient(nodes[1].url, sessions[0].token);
  assert.deepEqual(
    (await pullAll(elsewhere)).records.map(({ body }) => body),
    ['Written meanwhile'],
  );
  await ann.retry();
  assert.equal(await bo.send('After'), null);
  await assertAllSeeOnce(members, ['Before', 'During', 'After']);

  const [first] = ann.room.messages;
  for (const { token } of sessions.slice(1)) {
    await apiClient(nodes[1].url, token).post(`/v1/messages/${first.id}/reports`, {
      reason: 'Spam',
    });
  }
  await eventually(() => members.every(({ room }) => room.messages[0].hidden));
});
