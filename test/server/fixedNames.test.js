// The public interface, driven from outside by a client that knows only its names and the data
// model. Nothing here may import the product's code or send a field beyond those.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, test } from 'node:test';
import { apiClient, connectSocket } from '../support/serverClient.js';
import { startServerProcess } from '../support/serverProcess.js';

const DAY = 86_400_000;

/** To the second, as many languages write a time. */
const ago = (millis) => new Date(Date.now() - millis).toISOString().replace(/\.\d+Z/, 'Z');
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, at) => make(at)));

const change = (type, record) => ({ type, record: { updatedAt: ago(60_000), ...record } });
const profile = (fields) =>
  change('profile', { label: 'Alcohol', startAt: ago(10.5 * DAY), currency: 'GBP', ...fields });
const craving = (fields) =>
  change('craving', {
    ...{ id: randomUUID(), occurredAt: ago(DAY), intensity: 7, trigger: 'Stress' },
    ...{ outcome: 'resisted', ...fields },
  });
const mood = () =>
  change('mood', { id: randomUUID(), emotionId: 'calm', intensity: 3, loggedAt: ago(DAY) });
const journal = (fields) =>
  change('journal', {
    ...{ id: randomUUID(), body: 'An entry.', tags: [], milestone: false, createdAt: ago(DAY) },
    ...fields,
  });

const statuses = ({ results }) => results.map(({ status }) => status);

async function bodyOf(answer) {
  const { status, body } = await answer;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

describe('the fixed names', () => {
  let server;
  const sockets = [];
  before(async () => (server = await startServerProcess()));
  after(() => {
    for (const socket of sockets) socket.close();
    return server.dispose();
  });

  async function signIn(role, email = `${randomUUID()}@example.com`) {
    const anyone = apiClient(server.url);
    const asked = await bodyOf(anyone.post('/v1/auth/code', { email }));
    const code = await server.codeFor(email);
    assert.ok(!JSON.stringify(asked).includes(code));
    const { token, user } = await bodyOf(anyone.post('/v1/auth/verify', { email, code }));
    const person = { ...apiClient(server.url, token), user, email };
    if (role) await bodyOf(person.patch('/v1/me', { role }));
    return person;
  }

  async function inRoom(person) {
    await bodyOf(person.patch('/v1/me', { acceptsRoomRules: true }));
    const { rooms } = await bodyOf(person.get('/v1/rooms'));
    const roomId = rooms.find(({ type }) => type === 'community').id;
    const socket = await connectSocket(server.url, person.token);
    sockets.push(socket);
    assert.equal((await socket.ask('join', { roomId })).ok, true);
    const say = (body, clientId = randomUUID()) =>
      socket.ask('message', { roomId, body, clientId });
    const history = async () => (await bodyOf(person.get(`/v1/rooms/${roomId}/messages`))).messages;
    return { socket, say, history };
  }

  for (const role of [null, 'recovery', 'supporter', 'therapist']) {
    describe(role ? `with the ${role} role` : 'before a role is chosen', () => {
      test('records of the data model’s fields alone sync, export and delete', async () => {
        const person = await signIn(role);
        const changes = [profile(), craving(), mood(), journal()];
        const answer = await person.sync(changes);
        assert.deepEqual(statuses(answer), Array(4).fill('applied'));
        assert.equal(answer.results[0].id, person.user.id);
        assert.equal(answer.more, false);
        assert.ok(Date.parse(answer.serverTime));

        for (const [index, { type, record }] of changes.entries()) {
          const pulled = answer.changes.find((each) => each.type === type).record;
          assert.deepEqual([pulled.id, pulled.userId], [answer.results[index].id, person.user.id]);
          for (const [name, value] of Object.entries(record)) {
            if (name.endsWith('At')) assert.equal(Date.parse(pulled[name]), Date.parse(value));
            else assert.deepEqual(pulled[name], value);
          }
        }
        assert.deepEqual((await person.sync(changes, answer.cursor)).changes, []);
        assert.deepEqual((await person.sync(answer.changes, answer.cursor)).changes, []);

        assert.match(JSON.stringify(await bodyOf(person.get('/v1/me/export'))), /An entry\./);
        await bodyOf(person.delete('/v1/me'));
        assert.equal((await person.get('/v1/me/export')).status, 401);
      });

      test('a person posts, reads and reports in a room', async () => {
        const [writer, reader] = await times(2, () => signIn(role));
        const [writing, reading] = await Promise.all([inRoom(writer), inRoom(reader)]);
        const clientId = randomUUID();
        const heard = reading.socket.next('message');
        for (const attempt of [1, 2]) {
          assert.equal((await writing.say('Hello.', clientId)).ok, true, `attempt ${attempt}`);
        }
        const { id, senderId, body, hidden } = await heard;
        assert.deepEqual([senderId, body, hidden], [writer.user.id, 'Hello.', false]);
        const copies = (await reading.history()).filter((each) => each.clientId === clientId);
        assert.deepEqual(
          copies.map((each) => each.id),
          [id],
        );
        await bodyOf(reader.post(`/v1/messages/${id}/reports`, { reason: 'spam' }));
      });

      test('a person follows someone’s progress until the link is revoked', async () => {
        const [owner, follower] = await Promise.all([signIn(role && 'recovery'), signIn(role)]);
        await owner.sync([profile()]);
        const { id, code, expiresAt } = await bodyOf(owner.post('/v1/supporter-links'));
        assert.match(code, /^\d{6}$/);
        assert.equal(Math.round((Date.parse(expiresAt) - Date.now()) / DAY), 2);
        await bodyOf(follower.post('/v1/supporter-links/redeem', { code }));

        const { people } = await bodyOf(follower.get('/v1/supported'));
        assert.deepEqual(Object.keys(people[0]), ['sharedName', 'soberDays', 'badges']);
        assert.equal(people[0].soberDays, 10);
        assert.deepEqual(
          people[0].badges.map(({ threshold }) => threshold),
          [1, 3, 7],
        );
        await bodyOf(owner.delete(`/v1/supporter-links/${id}`));
        assert.deepEqual(await bodyOf(follower.get('/v1/supported')), { people: [] });
      });
    });
  }

  test('each field of an account can be set alone', async () => {
    const person = await signIn();
    const fields = { displayName: 'Heron', timezone: 'Europe/Berlin', locale: 'de-DE' };
    for (const [name, value] of Object.entries(fields)) {
      assert.equal((await bodyOf(person.patch('/v1/me', { [name]: value }))).user[name], value);
    }
  });

  test('a daily cost may be a number or a string, and optional fields may be null', async () => {
    for (const dailyCost of [12.5, '12.50', null]) {
      const { changes } = await (await signIn()).sync([profile({ dailyCost, reminderTime: null })]);
      assert.equal(changes[0].record.dailyCost, dailyCost && String(dailyCost));
    }
  });

  test('each change gets its own result, and the newest wins', async () => {
    const person = await signIn();
    const id = randomUUID();
    await person.sync([journal({ id, title: null, deletedAt: null })]);
    const answer = await person.sync([
      journal({ id, body: 'Older.', updatedAt: ago(DAY) }),
      profile({ startAt: ago(-DAY) }),
      craving({ intensity: 11 }),
      craving({ userId: randomUUID(), occurredAt: '2026-03-05T20:00:00.123456+05:30' }),
      journal({ id, updatedAt: ago(0), deletedAt: ago(0) }),
    ]);
    assert.deepEqual(statuses(answer), ['superseded', 'refused', 'refused', 'applied', 'applied']);
    assert.ok(answer.results[1].error.fields.startAt);
    assert.ok(answer.changes.every(({ record }) => record.userId === person.user.id));
    assert.doesNotMatch(JSON.stringify(answer.changes), /An entry|Older/);
  });

  test('errors have one shape, and invalid input is 422', async () => {
    const person = await signIn();
    const { status, body } = await person.patch('/v1/me', { role: 'staff' });
    assert.equal(status, 422);
    assert.deepEqual(Object.keys(body.error), ['code', 'message', 'fields']);
    assert.equal((await apiClient(server.url).get('/v1/rooms')).status, 401);
    const { say } = await inRoom(person);
    const { ok, error } = await say('x'.repeat(2001));
    assert.deepEqual([ok, error.code], [false, body.error.code]);
  });

  test('`admin premium grant` gives premium that a recheck leaves alone', async () => {
    const person = await signIn();
    const recheck = () => bodyOf(person.post('/v1/entitlement/recheck'));
    assert.equal((await recheck()).premium, false);
    await server.admin('premium', 'grant', person.email);
    const { premium, manualGrant, storeActive } = await recheck();
    assert.deepEqual([premium, manualGrant, storeActive], [true, true, false]);
  });

  test('the limits sit above real use', async () => {
    const [person] = await times(10, () => signIn());
    await signIn(null, person.email);
    await times(2, () => bodyOf(person.post('/v1/auth/code', { email: person.email })));

    const { say } = await inRoom(person);
    assert.ok((await times(5, (at) => say(`Message ${at}.`))).every(({ ok }) => ok));

    for (let push = 0; push < 6; push++) {
      const answer = await person.sync(await times(500, () => craving()));
      assert.deepEqual(statuses(answer), Array(500).fill('applied'));
    }
    let page = { cursor: null, more: true };
    let pulled = 0;
    while (page.more) {
      page = await person.sync([], page.cursor);
      pulled += page.changes.length;
    }
    assert.equal(pulled, 3000);
  });
});
