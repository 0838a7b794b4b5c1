import assert from 'node:assert/strict';
import { generateKeyPairSync } from 'node:crypto';
import { describe, test } from 'node:test';
import { MINUTE } from '#core/time.js';
import { readSettings } from '../../server/settings.js';
import { onEachDatabase, startServer as startOnSqlite } from '../support/server.js';
import { startApple, startGoogle } from '../support/vendors/signIn.js';
import { withVendor } from '../support/vendors/withVendor.js';

const PROVIDERS = { apple: startApple, google: startGoogle };

/** A token's claims, and whether they open the account that already has the address. */
const ADDRESSES = {
  google: [
    [{ email: 'Sample1@Gmail.com', email_verified: true }, true],
    [{ email: 'sample2@example.com', email_verified: true, hd: 'example.com' }, true],
    [{ email: 'sample3@example.com', email_verified: true }, false],
    [{ email: 'sample4@example.com', email_verified: false, hd: 'example.com' }, false],
    [{ email: 'sample5@notgmail.com', email_verified: true }, false],
  ],
  apple: [
    [{ email: 'Sample1@iCloud.com', email_verified: true }, true],
    [{ email: 'sample2@privaterelay.appleid.com', email_verified: 'true' }, true],
    [{ email: 'sample3@icloud.com', email_verified: false }, false],
    [{ email: 'sample4@icloud.com', email_verified: 'false' }, false],
    [{ email: 'sample5@icloud.com' }, false],
    [{ email: 'sample6@example.com', email_verified: true }, false],
    [{ email: 'sample7@noticloud.com', email_verified: true }, false],
  ],
};

async function setUp(t, provider, startServer = startOnSqlite) {
  const { server, vendor } = await withVendor(t, startServer, PROVIDERS[provider]);
  const send = (proof) => server.client().post(`/v1/auth/${provider}`, proof);
  const signIn = async (claims, signing) => send(await vendor.proof(claims, signing));
  const userFor = async (claims) => (await signIn(claims)).body.user;
  return { server, vendor, send, signIn, userFor };
}

const assertRefused = ({ status, body }, why) =>
  assert.deepEqual([status, body.error?.code], [401, 'invalid_identity'], why);

for (const provider of Object.keys(PROVIDERS)) {
  describe(provider, () => {
    test('a token with a wrong key, audience or issuer, or expired, is refused', async (t) => {
      const { server, vendor, send, signIn } = await setUp(t, provider);
      const key = generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey;
      for (const [why, claims, signing] of [
        ['wrong key', {}, { key }],
        ['unknown key', {}, { key, kid: 'k2' }],
        ['shared secret', {}, { key: new Uint8Array(32), alg: 'HS256' }],
        ['wrong audience', { aud: 'another.app' }],
        ['wrong issuer', { iss: 'https://issuer.example' }],
        ['expired', { exp: Math.floor(Date.now() / 1000) - 60 }],
        ['no expiry', { exp: undefined }],
        ['no subject', { sub: undefined }],
      ]) {
        assertRefused(await signIn(claims, signing), why);
      }
      assertRefused(await send({ ...(await vendor.proof()), identityToken: 'not.a.token' }));
      assert.equal((await send({})).status, 422);
      assert.deepEqual(await server.db.selectFrom('users').selectAll().execute(), []);
      assert.equal((await signIn()).status, 200);
    });

    test('an outage is told apart from a refusal, and the next try works', async (t) => {
      const { vendor, signIn } = await setUp(t, provider);
      for (const outage of [[503, {}], [200, '<html>'], 'hang up']) {
        vendor.fail(outage);
        const { status, body } = await signIn();
        assert.deepEqual([status, body.error.code], [503, 'provider_unavailable']);
      }
      vendor.recover();
      assert.equal((await signIn()).status, 200);
    });
  });
}

test("Apple's nonce must match, and its code must be unused and the same person's", async (t) => {
  const { vendor, send, signIn } = await setUp(t, 'apple');
  assertRefused(await send({ ...(await vendor.proof()), nonce: 'another' }), 'wrong nonce');
  assertRefused(await signIn({ nonce: undefined }), 'no nonce');
  assertRefused(
    await send({ ...(await vendor.proof({ nonce: 'raw' })), nonce: 'raw' }),
    'unhashed',
  );
  const { authorizationCode } = await vendor.proof();
  assertRefused(await send({ ...(await vendor.proof()), authorizationCode }), "another's code");
  const proof = await vendor.proof();
  assert.equal((await send(proof)).status, 200);
  assertRefused(await send(proof), 'replayed');
});

test('a provider with no keys is off, and half its keys stop the server starting', async (t) => {
  const { server } = await setUp(t, 'google');
  const nobody = server.client();
  assert.deepEqual((await nobody.get('/v1/auth/providers')).body, { apple: false, google: true });
  const proof = { identityToken: 'a', nonce: 'b', authorizationCode: 'c' };
  assert.equal((await nobody.post('/v1/auth/apple', proof)).body.error.code, 'provider_off');

  assert.throws(() => readSettings({ APPLE_CLIENT_ID: 'app' }), /APPLE_KEY_FILE is needed with/);
  assert.throws(() => readSettings({ APPLE_KEY_FILE: 'missing.p8' }), /cannot be read \(ENOENT\)/);
  assert.throws(() => readSettings({ FCM_KEY_FILE: import.meta.filename }), /holds something else/);
});

onEachDatabase(({ startServer }) => {
  for (const [provider, cases] of Object.entries(ADDRESSES)) {
    test(`${provider} joins an account only on a verified address that it hosts`, async (t) => {
      const { server, userFor } = await setUp(t, provider, startServer);
      for (const [claims, joins] of cases) {
        const { user: existing } = await server.signIn(claims.email.toLowerCase());
        const { id, email } = await userFor(claims);
        assert.deepEqual([id === existing.id, email], [joins, joins ? existing.email : null]);
      }
    });
  }

  test('an identity keeps its account, gets a pseudonym, and respects a suspension', async (t) => {
    const { server, signIn, userFor } = await setUp(t, 'google', startServer);
    const claims = { sub: 'one', name: 'Sample Name' };
    await Promise.all([signIn(claims), signIn(claims), signIn(claims)]);
    const users = await server.db.selectFrom('users').selectAll().execute();
    assert.equal(users.length, 1);
    const identities = await server.db.selectFrom('identities').selectAll().execute();
    assert.doesNotMatch(JSON.stringify([users, identities, server.logged]), /Sample Name/);

    const moved = { ...claims, email: 'moved@gmail.com', email_verified: true };
    assert.equal((await userFor(moved)).id, users[0].id);
    const { token } = (await signIn(claims)).body;
    assert.equal((await server.client(token).get('/v1/me')).status, 200);
    await server.services.accounts.suspend(users[0].id);
    assert.equal((await signIn(claims)).status, 403);
  });

  test("deleting an account revokes Apple's token, even after an outage", async (t) => {
    const { server, vendor, userFor } = await setUp(t, 'apple', startServer);
    const { id } = await userFor({ sub: 'leaving' });
    const owed = () => server.db.selectFrom('vendor_erasures').selectAll().execute();
    vendor.fail([503, {}]);
    await server.services.accounts.erase(id);
    await server.runJob('identities.revokeTokens');
    assert.equal(vendor.refreshTokens.size, 1);
    assert.doesNotMatch(JSON.stringify(await owed()), new RegExp(`${id}|leaving`));

    vendor.recover();
    server.clock.advance(5 * MINUTE);
    await server.runJob('identities.revokeTokens');
    assert.equal(vendor.refreshTokens.size, 0);
    assert.deepEqual(await owed(), []);
    assert.notEqual((await userFor({ sub: 'leaving' })).id, id);
  });
});
