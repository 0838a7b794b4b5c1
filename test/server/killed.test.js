import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { seedRoom } from '../support/processes.js';
import { createStorage } from '../support/server.js';
import { apiClient, connectSocket } from '../support/serverClient.js';
import { startServerProcess } from '../support/serverProcess.js';
import { pullAll, sampleChange } from '../support/serverRecords.js';

const ROUNDS = 20;
const WRITERS = 4;

/** A group this large is still being written when the answer to a smaller one arrives. */
const LARGEST_PUSH = 40;

/**
 * One person's load. Like the app, it repeats what went unanswered and never what was
 * acknowledged, so that nothing lost is put back.
 */
class Writer {
  records = [];
  messages = [];
  unanswered = { changes: null, message: null };

  constructor({ token }, roomId, pushSize) {
    Object.assign(this, { token, roomId, pushSize });
  }

  async push(url) {
    const changes = (this.unanswered.changes ??= Array.from({ length: this.pushSize }, () => ({
      ...sampleChange('journal', { body: randomUUID() }),
      baseUpdatedAt: null,
    })));
    const answer = await apiClient(url, this.token)
      .sync(changes, this.cursor)
      .catch(() => null);
    if (!answer) return false;
    assert.deepEqual([...new Set(answer.results.map(({ status }) => status))], ['applied']);
    assert.equal(answer.restarted, undefined);
    this.cursor = answer.cursor;
    this.records.push(...changes.map(({ record }) => record.body));
    this.unanswered.changes = null;
    return true;
  }

  async say(socket) {
    const clientId = randomUUID();
    this.unanswered.message ??= { roomId: this.roomId, clientId, body: clientId };
    const ack =
      socket.connected && (await socket.ask('message', this.unanswered.message).catch(() => null));
    if (!ack) return false;
    assert.equal(ack.ok, true, JSON.stringify(ack));
    this.messages.push(ack.message);
    this.unanswered.message = null;
    return true;
  }
}

/** Writes flat out, and kills the server once it has acknowledged `acks` of each kind. */
async function killUnderLoad(server, writers, acks) {
  const sockets = await Promise.all(writers.map(({ token }) => connectSocket(server.url, token)));
  const counts = { push: 0, say: 0 };
  let killed;
  function count(kind) {
    counts[kind] += 1;
    if (counts.push >= acks && counts.say >= acks) killed ??= server.kill();
  }
  await Promise.all(
    writers.flatMap((writer, at) => [
      (async () => {
        while (await writer.push(server.url)) count('push');
      })(),
      (async () => {
        // Short of the limit on one person's messages.
        while (writer.messages.length < 50 && (await writer.say(sockets[at]))) count('say');
      })(),
    ]),
  );
  assert.ok(killed, `The server stopped by itself:\n${server.output()}`);
  await killed;
}

async function allMessages(client, roomId) {
  const messages = [];
  for (let query = '', more = true; more; query = `before=${messages[0].seq}`) {
    const { body } = await client.get(`/v1/rooms/${roomId}/messages?${query}`);
    messages.unshift(...body.messages);
    more = body.more;
  }
  return messages;
}

describe('kill -9', { concurrency: true }, () => {
  for (const engine of ['sqlite', 'postgres']) {
    test(`${ROUNDS} rounds under sync and chat load lose and double nothing on ${engine}`, async (t) => {
      const storage = await createStorage(engine);
      const { roomId, sessions } = await seedRoom(storage.env, ROUNDS * WRITERS);
      const server = await startServerProcess({ settings: storage.env });
      t.after(() => server.dispose().then(storage.remove));
      const writers = sessions.map(
        (session, at) => new Writer(session, roomId, at % WRITERS === 0 ? LARGEST_PUSH : 1),
      );

      for (let round = 0; round < ROUNDS; round++) {
        const busy = writers.slice(round * WRITERS, (round + 1) * WRITERS);
        await killUnderLoad(server, busy, 5 + round);
        await server.start();
        for (const writer of busy) {
          const socket = await connectSocket(server.url, writer.token);
          assert.ok((await writer.push(server.url)) && (await writer.say(socket)));
          socket.close();
        }
      }

      for (const { token, records } of writers) {
        const stored = await pullAll(apiClient(server.url, token));
        assert.deepEqual(
          stored.records.map(({ body }) => body),
          records,
        );
      }
      const acknowledged = writers
        .flatMap(({ messages }) => messages)
        .sort((a, b) => a.seq - b.seq);
      assert.deepEqual(
        await allMessages(apiClient(server.url, writers[0].token), roomId),
        acknowledged,
      );
      assert.equal(acknowledged.at(-1).seq, acknowledged.length);
      t.diagnostic(
        `${writers.flatMap(({ records }) => records).length} records, ${acknowledged.length} messages`,
      );
    });
  }
});
