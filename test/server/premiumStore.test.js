import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, HOUR, MINUTE } from '#core/time.js';
import { onEachDatabase, startServer as startOnSqlite } from '../support/server.js';
import { startRevenueCat } from '../support/vendors/revenueCat.js';
import { withVendor } from '../support/vendors/withVendor.js';

const EVENT_TYPES = `INITIAL_PURCHASE RENEWAL NON_RENEWING_PURCHASE UNCANCELLATION
  SUBSCRIPTION_EXTENDED REFUND_REVERSED CANCELLATION EXPIRATION BILLING_ISSUE SUBSCRIPTION_PAUSED
  PRODUCT_CHANGE TRANSFER TEMPORARY_ENTITLEMENT_GRANT PURCHASE_REDEEMED SUBSCRIBER_ALIAS TEST
  INVOICE_ISSUANCE EXPERIMENT_ENROLLMENT VIRTUAL_CURRENCY_TRANSACTION
  PRICE_INCREASE_CONSENT_REQUIRED PRICE_INCREASE_CONSENT_APPROVED NOT_YET_INVENTED`.split(/\s+/);

const OUTAGES = [[500, {}], [401, { code: 7225 }], [200, '<html>'], [200, {}], 'hang up'];

async function setUp(t, { startServer = startOnSqlite, settings } = {}) {
  const { server, vendor: store } = await withVendor(t, startServer, startRevenueCat, settings);
  const ann = await server.signIn();
  const { id } = ann.user;
  return {
    server,
    store,
    ann,
    id,
    inDays: (days) => server.clock.iso(days * DAY),
    stored: (userId = id) => server.services.premium.entitlementOf(userId),
    notify: (event) => store.notify(server.client(), { app_user_id: id, ...event }),
    recheck: async (body) => (await ann.post('/v1/entitlement/recheck', body)).body,
    runJobAfter(millis, job = 'premium.recheck') {
      server.clock.advance(millis);
      return server.runJob(job);
    },
  };
}

onEachDatabase(({ startServer }) => {
  test('a grant survives every webhook type, duplicates, reordering and an outage', async (t) => {
    const { server, store, id, inDays, stored, notify, recheck } = await setUp(t, { startServer });
    const until = inDays(30);
    await server.services.premium.grant(id, until);
    store.subscribe(id, { until: inDays(-1) });
    const stands = ({ premium, storeActive, manualGrant, manualGrantUntil }) =>
      assert.deepEqual(
        [premium, storeActive, manualGrant, manualGrantUntil],
        [true, false, true, until],
      );

    const events = EVENT_TYPES.map((type) => ({ id: randomUUID(), type }));
    for (const event of [...events, ...events.toReversed()]) {
      assert.equal((await notify(event)).status, 200);
      stands(await stored());
    }
    assert.equal(store.reads(id), 2 * events.length);
    for (const outage of OUTAGES) {
      store.fail(outage);
      assert.equal((await notify({ type: 'EXPIRATION' })).status, 200);
      stands(await recheck({ afterPurchase: true }));
    }
  });

  test('a grant made while a recheck waits for the store survives its answer', async (t) => {
    const { server, store, id, recheck } = await setUp(t, { startServer });
    const held = store.holdNext();
    const rechecking = recheck();
    const release = await held;
    await server.services.premium.grant(id);
    release();
    const { premium, manualGrant, checkedAt } = await rechecking;
    assert.deepEqual([premium, manualGrant, typeof checkedAt], [true, true, 'string']);
  });

  test('a slow, older answer does not undo a purchase', async (t) => {
    const { store, ann, id, inDays, notify, recheck } = await setUp(t, { startServer });
    const told = (await ann.connect()).next('entitlementChanged');
    const held = store.holdNext();
    const slow = recheck();
    const release = await held;
    store.subscribe(id, { until: inDays(30) });
    await notify({ type: 'INITIAL_PURCHASE' });
    release();
    assert.equal((await slow).premium, true);
    await told;
  });

  test('the job follows a renewal, keeps premium through an outage, and ends it after', async (t) => {
    const { server, store, id, inDays, stored, recheck, runJobAfter } = await setUp(t, {
      startServer,
    });
    store.subscribe(id, { until: server.clock.iso(2 * HOUR) });
    await recheck();
    await runJobAfter(HOUR);
    assert.equal(store.reads(id), 1);

    const renewed = inDays(2);
    store.subscribe(id, { until: renewed });
    await runJobAfter(HOUR + MINUTE);
    assert.equal((await stored()).storeExpiresAt, renewed);

    const before = await stored();
    for (const outage of OUTAGES) {
      store.fail(outage);
      await runJobAfter(DAY);
      assert.deepEqual(await stored(), before);
    }
    store.recover();
    await runJobAfter(MINUTE);
    assert.equal((await stored()).premium, false);
    await runJobAfter(2 * DAY);
    assert.equal(store.reads(id), 3 + OUTAGES.length);
  });

  test('a deleted customer is erased after an outage, and never read again', async (t) => {
    const { server, store, id, notify, recheck, runJobAfter } = await setUp(t, { startServer });
    await recheck();
    store.fail([503, {}]);
    await server.services.accounts.erase(id);
    await runJobAfter(MINUTE, 'premium.deleteCustomers');
    store.recover();
    await runJobAfter(5 * MINUTE, 'premium.deleteCustomers');

    const aliases = ['$RCAnonymousID:1', randomUUID(), '../other'];
    assert.equal((await notify({ type: 'RENEWAL', aliases })).status, 200);
    await runJobAfter(DAY);
    const methods = store.requests.map(({ method }) => method);
    assert.deepEqual(methods, ['GET', 'DELETE', 'DELETE']);
    assert.equal(store.customers.size, 0);
    assert.deepEqual(await server.db.selectFrom('vendor_erasures').selectAll().execute(), []);
  });
});

test('neither a device nor a webhook can declare someone premium', async (t) => {
  const { server, store, id, inDays, stored, notify, recheck } = await setUp(t);
  assert.equal((await recheck({ afterPurchase: true, storeActive: true })).premium, false);
  await notify({ type: 'INITIAL_PURCHASE', entitlement_ids: ['premium'] });
  assert.equal((await stored()).premium, false);

  store.subscribe(id, { until: inDays(30) });
  const event = { type: 'RENEWAL', app_user_id: id };
  for (const wrong of ['', 'Bearer', 'another-webhook-secret']) {
    assert.equal((await store.notify(server.client(), event, wrong)).status, 401);
  }
  assert.equal((await stored()).premium, false);
  await store.notify(server.client(), event, `Bearer ${store.settings.REVENUECAT_WEBHOOK_AUTH}`);
  assert.equal((await stored()).premium, true);
});

test('grace and lifetime purchases count, and a transfer moves premium', async (t) => {
  const { server, store, id, inDays, stored, notify } = await setUp(t);
  const grace = inDays(3);
  store.subscribe(id, { until: inDays(-1), grace });
  await notify({ type: 'BILLING_ISSUE' });
  assert.deepEqual([(await stored()).premium, (await stored()).storeExpiresAt], [true, grace]);

  const next = (await server.signIn()).user.id;
  store.customers.set(id, {});
  store.subscribe(next, { until: null });
  const transfer = { type: 'TRANSFER', transferred_from: [id], transferred_to: [next] };
  await store.notify(server.client(), transfer);
  assert.deepEqual([(await stored()).premium, (await stored(next)).premium], [false, true]);
});

for (const [setting, counts] of [
  [undefined, true],
  ['Ignore', false],
]) {
  test(`a sandbox purchase ${counts ? 'counts by default' : 'can be ignored'}`, async (t) => {
    const { store, id, inDays, recheck } = await setUp(t, {
      settings: { REVENUECAT_SANDBOX: setting },
    });
    store.subscribe(id, { product: 'yearly', until: inDays(300), sandbox: true });
    assert.equal((await recheck()).premium, counts);
    store.subscribe(id, { until: inDays(30) });
    assert.equal((await recheck({ afterPurchase: true })).premium, true);
  });
}

test('after a 429 nothing is asked until Retry-After, and then the check is made', async (t) => {
  const { store, id, inDays, stored, notify, runJobAfter } = await setUp(t);
  store.subscribe(id, { until: inDays(30) });
  store.fail([429, { message: 'Too many requests.' }, { 'retry-after': '300' }]);
  await notify({ type: 'INITIAL_PURCHASE' });
  store.recover();
  await notify({ type: 'RENEWAL' });
  await runJobAfter(2 * MINUTE);
  assert.equal(store.reads(id), 1);
  await runJobAfter(3 * MINUTE);
  assert.equal((await stored()).premium, true);
});

test('a store that never answers is given up on', async (t) => {
  const { store, recheck } = await setUp(t);
  const timeout = new AbortController();
  t.mock.method(AbortSignal, 'timeout', () => timeout.signal);
  const held = store.holdNext();
  const rechecking = recheck();
  await held;
  timeout.abort();
  assert.equal((await rechecking).checkedAt, null);
});

test('rechecks are throttled, but a purchase is never lost to the throttle', async (t) => {
  const { store, id, inDays, stored, recheck, runJobAfter } = await setUp(t);
  for (let opened = 0; opened < 5; opened++) await recheck();
  assert.equal(store.reads(id), 1);
  store.subscribe(id, { until: inDays(30) });
  assert.equal((await recheck({ afterPurchase: true })).premium, true);

  for (let reported = 0; reported < 12; reported++) await recheck({ afterPurchase: true });
  assert.equal(store.reads(id), 11);
  const yearly = inDays(365);
  store.subscribe(id, { until: yearly });
  await recheck({ afterPurchase: true });
  await runJobAfter(MINUTE);
  assert.equal((await stored()).storeExpiresAt, yearly);
});

test('a customer made again by a read that raced the deletion is erased again', async (t) => {
  const { server, store, id, notify } = await setUp(t);
  const held = store.holdNext();
  const notifying = notify({ type: 'RENEWAL' });
  const release = await held;
  await server.services.accounts.erase(id);
  await server.runJob('premium.deleteCustomers');
  store.customers.set(id, {});
  release();
  await notifying;
  await server.runJob('premium.deleteCustomers');
  assert.equal(store.customers.size, 0);
});

test('a deleted id is dropped within 30 days even if the store never returns', async (t) => {
  const { server, store, id, runJobAfter } = await setUp(t);
  store.fail('hang up');
  await server.services.accounts.erase(id);
  await runJobAfter(29 * DAY, 'premium.deleteCustomers');
  assert.deepEqual(await server.db.selectFrom('vendor_erasures').selectAll().execute(), []);
  assert.match(server.logged.join(), /never told of deletions/);
});
