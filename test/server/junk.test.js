import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { junkArguments, junkRequests, junkValues } from '../support/access/junk.js';
import { expectedOf, isEvent, ROWS } from '../support/access/rows.js';
import { forgetLimits, pathOf, wholeServer } from '../support/access/surface.js';
import { CALLERS, worldsOn } from '../support/access/world.js';
import { onEachDatabase } from '../support/server.js';

// A longer hunt: JUNK_SEED=7 JUNK_EACH=50 node --test test/server/junk.test.js
const SEED = Number(process.env.JUNK_SEED ?? 1);
const EACH = Number(process.env.JUNK_EACH ?? 3);

/** Fewer than any rate limit allows. */
const AT_ONCE = 10;

const ODD_PACKETS = [
  ...['2', '2[]', '2[null]', '2[7,{}]', '2{}', '21["__proto__"]', '2["error",{}]', '39[]', '9'],
  ...['2["disconnect"]', '2/other,["join"]', '0/other,', '0{}', '4{}', '2["join",', '5-'],
  '51-["join",{"_placeholder":true,"num":9}]',
  `2${'9'.repeat(400)}["join",{}]`,
  `2["join",${'['.repeat(20_000)}${']'.repeat(20_000)}]`,
  `2["message","${'x'.repeat(300_000)}"]`,
  Buffer.from([0, 1, 2]),
];

const brief = (junk) => JSON.stringify(junk).slice(0, 600);

/** Percent signs stay as they are, so that broken escapes reach the server. */
const encode = (value) => encodeURIComponent(String(value).toWellFormed()).replaceAll('%25', '%');

/** Through node:http, since fetch would tidy the address and refuse some of the headers. */
async function send({ server }, token, route, input) {
  const { body } = input;
  const bytes = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? '');
  const outgoing = request(server.url, {
    method: route.split(' ')[0],
    path: pathOf(route, input, encode),
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'content-length': bytes.length,
      ...input.headers,
    },
  });
  const [response] = await once(outgoing.end(bytes), 'response');
  return { status: response.statusCode, body: await text(response) };
}

/** The row that gets furthest into a route, with a caller whom it lets in. */
function wayInto(route) {
  const ways = ROWS.filter((row) => row.route === route).flatMap((row) =>
    CALLERS.filter((caller) => [200, 201, 'ok'].includes(expectedOf(row, caller))).map(
      (caller) => ({ row, caller }),
    ),
  );
  assert.ok(ways.length > 0, `${route} needs a row in the access table`);
  return ways.at(-1);
}

onEachDatabase(({ engine, startServer }) => {
  const whole = wholeServer(startServer);
  const worldFor = worldsOn(whole);
  let seed = SEED * 1e6 + (engine === 'sqlite' ? 0 : 5e5);
  const nextSeed = () => (seed += 1000);

  /** Junk that was accepted must not break whoever reads it next. */
  async function assertUnharmed({ server, people }) {
    assert.deepEqual(
      server.logged.splice(0).filter((line) => line.includes('unexpected error')),
      [],
    );
    assert.equal({}.polluted, undefined);
    assert.equal((await people.supporter.get('/v1/supported')).status, 200);
  }

  async function sendJunk(route) {
    const { row, caller } = wayInto(route);
    const world = await worldFor({ spoils: row.spoils && !row.endsSession });
    const hasBody = !route.startsWith('GET ');
    const requests = junkRequests(await row.input(world), {
      hasBody,
      seed: nextSeed(),
      each: EACH,
    });
    while (requests.length > 0) {
      await forgetLimits(world.server);
      const sending = requests.splice(0, AT_ONCE).map(async (input) => {
        const { token } = row.endsSession ? await world.server.signIn() : world.people[caller];
        const { status, body } = await send(world, token, route, input);
        const seen = `${route} answered ${status} ${body.slice(0, 200)} to ${brief(input)}`;
        assert.ok(status < 500 && status !== 429, seen);
        if (status >= 400) assert.match(body, /^\{"error":\{"code":"\w+","message":"./, seen);
      });
      await Promise.all(sending);
    }
    await assertUnharmed(world);
    if (hasBody) assert.equal((await world.people[caller].get('/v1/me/export')).status, 200);
  }

  test('junk on every route gets a refusal or an answer, and never a 500', async (t) => {
    const routes = [...whole.routes.keys()].filter((route) => !route.startsWith('HEAD '));
    for (const route of routes) await t.test(route, () => sendJunk(route));
  });

  test('junk in every socket event is acknowledged, and does no harm with no ack', async () => {
    for (const route of whole.events) {
      const { row, caller } = wayInto(route);
      assert.ok(isEvent(row));
      const world = await worldFor(row);
      const socket = await world.people[caller].connect();
      const name = route.split(' ')[1];
      const { body } = await row.input(world);
      for (const args of junkArguments(body, { seed: nextSeed(), each: EACH * 3 })) {
        socket.emit(name, ...args);
        const ack = await socket.timeout(20_000).emitWithAck(name, ...args);
        const seen = `${route} answered ${brief(ack)} to ${brief(args)}`;
        assert.ok(ack.ok || ['invalid', 'not_found'].includes(ack.error.code), seen);
      }
      await assertUnharmed(world);
    }
  });

  test('a junk token is refused at the handshake', async () => {
    for (const token of junkValues(nextSeed(), EACH * 8)) {
      const refusal = await whole.server
        .client(token)
        .connect()
        .catch((error) => error);
      assert.equal(refusal.data?.code, 'unauthorized', brief([token]));
    }
  });

  test('a broken packet costs its sender the connection at most', async () => {
    const world = await worldFor({});
    const join = (socket) => socket.ask('join', { roomId: world.rooms.community });
    const bystander = await world.people.stranger.connect();
    for (const packet of ODD_PACKETS) {
      const socket = await world.people.owner.connect();
      socket.io.engine.write(packet);
      const ack = await join(socket).catch(() => null);
      assert.ok(ack?.ok ?? socket.disconnected, brief(packet));
      socket.close();
    }
    assert.deepEqual(await join(bystander), { ok: true });
    await assertUnharmed(world);
  });
});
