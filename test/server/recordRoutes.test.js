import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { DECLARATIONS, RECORD_TYPES } from '#core/records/types.js';
import { onEachDatabase } from '../support/server.js';
import { pullAll, sampleChange } from '../support/serverRecords.js';

onEachDatabase(({ startServer }) => {
  let server;
  before(async () => {
    server = await startServer();
  });

  for (const type of RECORD_TYPES) {
    test(`a ${type} is created, read, replaced and deleted, and sync sees it`, async () => {
      const ann = await server.signIn();
      const all = `/v1/${DECLARATIONS[type].plural}`;
      const fields = sampleChange(type, { id: undefined, updatedAt: undefined }).record;
      const { status, body: created } = await ann.post(all, fields);
      const one = `${all}/${created.record.id}`;
      assert.equal(status, 201);
      assert.deepEqual((await ann.get(one)).body, created);

      const { record } = (await ann.put(one, fields)).body;
      assert.ok(record.updatedAt > created.record.updatedAt);
      assert.deepEqual((await ann.get(all)).body, { records: [record], next: null });
      assert.deepEqual((await pullAll(ann)).records, [record]);

      await ann.delete(one);
      assert.equal((await ann.get(one)).status, 404);
      assert.deepEqual((await ann.get(all)).body.records, []);
      assert.ok((await pullAll(ann)).records[0].deletedAt);
    });
  }

  test('a list is paged newest first, with no record lost between equal times', async () => {
    const ann = await server.signIn();
    const days = [1, 3, 2, 2, 2];
    await ann.sync(
      days.map((day) => sampleChange('mood', { loggedAt: `2026-03-0${day}T09:00:00Z` })),
    );
    const first = (await ann.get('/v1/moods?limit=3')).body;
    const second = (await ann.get(`/v1/moods?limit=3&before=${first.next}`)).body;
    const records = [...first.records, ...second.records];
    assert.deepEqual(
      records.map(({ loggedAt }) => Number(loggedAt[9])),
      [3, 2, 2, 2, 1],
    );
    assert.equal(second.next, null);
  });

  test('an invalid field is a 422 that names it, and an older version a 409', async () => {
    const ann = await server.signIn();
    const { record } = sampleChange('craving');
    const invalid = await ann.post('/v1/cravings', { ...record, intensity: 11 });
    assert.deepEqual(
      [invalid.status, Object.keys(invalid.body.error.fields)],
      [422, ['intensity']],
    );

    await ann.post('/v1/cravings', record);
    const older = { ...record, updatedAt: '2020-01-01T00:00:00Z' };
    assert.equal((await ann.put(`/v1/cravings/${record.id}`, older)).status, 409);
  });
});
