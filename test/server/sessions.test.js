import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DAY } from '#core/time.js';
import { startEpoch } from '../../server/db/epoch.js';
import { onEachDatabase } from '../support/server.js';

const refusalOf = async (client) => (await client.get('/v1/me')).body.error?.code;

onEachDatabase(({ startServer }) => {
  let server;
  let otherNode;
  before(async () => {
    server = await startServer();
    otherNode = await server.addNode();
  });

  test('a missing or made-up token is refused over HTTP and on the socket', async () => {
    const { token } = await server.signIn();
    for (const madeUp of [undefined, 'abc.def', `${token.slice(0, 13)}${'a'.repeat(43)}`]) {
      assert.equal(await refusalOf(server.client(madeUp)), 'unauthorized');
      await assert.rejects(
        server.client(madeUp).connect(),
        ({ data }) => data.code === 'unauthorized',
      );
    }
  });

  test('a session renews with use and ends after 30 idle days', async () => {
    const ann = await server.signIn();
    for (const days of [29, 29]) {
      server.clock.advance(days * DAY);
      assert.equal((await ann.get('/v1/me')).status, 200);
    }
    server.clock.advance(30 * DAY);
    assert.equal(await refusalOf(ann), 'unauthorized');
  });

  test('signing out holds at once on another node, and closes only that socket', async () => {
    const [phone, laptop] = [
      await server.signIn('bo@example.com'),
      await server.signIn('bo@example.com'),
    ];
    const phoneElsewhere = otherNode.client(phone.token);
    const closed = (await phoneElsewhere.connect()).next('disconnect');
    const laptopSocket = await laptop.connect();

    const answer = await phone.post('/v1/auth/sign-out', '');
    assert.equal(answer.status, 200);
    assert.equal(await refusalOf(phoneElsewhere), 'unauthorized');
    assert.equal(await closed, 'io server disconnect');
    assert.equal((await laptop.get('/v1/me')).status, 200);
    assert.ok(laptopSocket.connected);
  });

  test('signing out everywhere ends every session', async () => {
    const [phone, laptop] = [
      await server.signIn('cy@example.com'),
      await server.signIn('cy@example.com'),
    ];
    await phone.post('/v1/auth/sign-out', { everywhere: true });
    assert.equal(await refusalOf(laptop), 'unauthorized');
  });

  test('a person changes their own details, and nothing else', async () => {
    const di = await server.signIn();
    const patch = { role: 'supporter', displayName: ' Kind  Owl ', timezone: 'europe/london' };
    const { body } = await di.patch('/v1/me', { ...patch, email: 'x@example.com', id: 'x' });
    const changed = { role: 'supporter', displayName: 'Kind Owl', timezone: 'Europe/London' };
    assert.deepEqual(body, { user: { ...di.user, ...changed } });

    const refused = await di.patch('/v1/me', { role: 'staff', timezone: 'Mars' });
    assert.equal(refused.status, 422);
    assert.deepEqual(Object.keys(refused.body.error.fields), ['role', 'timezone']);
  });

  test('staff suspend and restore an account while the server runs, and it is recorded', async () => {
    const email = 'ed@example.com';
    const ed = await server.signIn(email);
    async function signInAgain() {
      await server.client().post('/v1/auth/code', { email });
      return server.client().post('/v1/auth/verify', { email, code: server.codeFor(email) });
    }
    const closed = (await ed.connect()).next('disconnect');
    assert.equal((await server.admin('accounts', 'suspend', ' Ed@Example.com')).code, 0);
    await closed;
    assert.equal(await refusalOf(ed), 'unauthorized');
    assert.equal((await signInAgain()).body.error.code, 'account_suspended');

    await server.admin('accounts', 'restore', ed.user.id);
    assert.equal((await signInAgain()).status, 200);
    const log = JSON.parse((await server.admin('log', '--json')).stdout);
    assert.deepEqual(
      log.map(({ action, userId }) => [action, userId]),
      [
        ['accounts restore', ed.user.id],
        ['accounts suspend', ed.user.id],
      ],
    );
  });

  test("a deleted account's token says so, and its socket closes", async () => {
    const flo = await server.signIn('flo@example.com');
    const closed = (await otherNode.client(flo.token).connect()).next('disconnect');
    await server.services.accounts.erase(flo.user.id);
    await closed;
    assert.equal(await refusalOf(flo), 'account_deleted');
    assert.notEqual((await server.signIn('flo@example.com')).user.id, flo.user.id);
  });

  test('a token from before a restore says so', async () => {
    const gus = await server.signIn();
    await server.db.deleteFrom('sessions').execute();
    await startEpoch(server.db);
    assert.equal(await refusalOf(gus), 'server_restored');
  });
});
