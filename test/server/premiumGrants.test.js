import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '#core/time.js';
import { readEndDate } from '../../server/admin/endDate.js';
import { onEachDatabase } from '../support/server.js';

const recheck = async (person, body) => (await person.post('/v1/entitlement/recheck', body)).body;

onEachDatabase(({ startServer }) => {
  test('a grant reaches connected devices, ends after its last day, and can be revoked', async () => {
    const server = await startServer();
    const ann = await server.signIn('ann@example.com', { timezone: 'Asia/Tokyo' });
    const other = await server.signIn();
    const socket = await ann.connect();
    assert.equal((await recheck(ann, { premium: true, storeActive: true })).premium, false);

    const told = socket.next('entitlementChanged');
    const { stdout } = await server.admin(
      'premium',
      'grant',
      ' Ann@Example.com',
      '--until',
      '31/3/2090',
    );
    assert.match(stdout, /has premium through 31 March 2090, 23:59 \(Asia\/Tokyo\)/);
    await told;
    assert.deepEqual(await recheck(ann), {
      userId: ann.user.id,
      storeActive: false,
      storeExpiresAt: null,
      manualGrant: true,
      manualGrantUntil: '2090-03-31T15:00:00.000Z',
      checkedAt: null,
      premium: true,
      acceptsPurchases: false,
    });
    const { premium } = server.services;
    const ids = [ann.user.id, other.user.id];
    const entitled = await premium.premiumAmong(ids);
    assert.deepEqual([...entitled], [ann.user.id]);

    await premium.grant(other.user.id, server.clock.iso(DAY));
    assert.equal((await recheck(other)).premium, true);
    server.clock.advance(DAY);
    assert.equal((await recheck(other)).premium, false);

    const refused = await server.admin(
      'premium',
      'grant',
      'ann@example.com',
      '--until',
      '3/4/2090',
    );
    assert.equal(refused.code, 1);
    assert.match(refused.stderr, /could mean 3 April 2090 or 4 March 2090/);
    assert.equal((await recheck(ann)).manualGrantUntil, '2090-03-31T15:00:00.000Z');

    await server.admin('premium', 'revoke', 'ann@example.com');
    assert.equal((await recheck(ann)).premium, false);
    assert.equal((await server.client().post('/v1/webhooks/revenuecat', {})).status, 404);
  });
});

const where = { now: Date.parse('2030-01-01T12:00Z'), timezone: 'Europe/London' };

test('an end date is read however it is usually written', () => {
  for (const typed of [
    '2030-03-31',
    '2030/3/31',
    '31.03.2030',
    '3/31/2030',
    ' 31 MARCH 2030\r\n',
    '31st of March 2030',
    'Mar 31, 2030',
    '31-Mar-2030',
    '2030-04-01T00:00:00+01:00',
  ]) {
    assert.equal(readEndDate(typed, where), '2030-03-31T23:00:00.000Z', typed);
  }
  assert.equal(readEndDate('01/01/2030', where), '2030-01-02T00:00:00.000Z');
});

test('an end date that is unclear, impossible or past is refused with the cause', () => {
  for (const [typed, cause] of [
    ['01/02/2030', /could mean 1 February 2030 or 2 January 2030/],
    ['31/3/30', /four-digit year/],
    ['2030-02-30', /is not a date/],
    ['', /is not a date/],
    ['2029-12-31', /has already passed/],
    ['9999-12-31', /too far ahead/],
  ]) {
    assert.throws(() => readEndDate(typed, where), cause);
  }
});
