import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { sql } from 'kysely';
import { onEachDatabase } from '../support/server.js';
import { sampleChange } from '../support/serverRecords.js';

onEachDatabase(({ startServer }) => {
  let server;
  before(async () => {
    server = await startServer();
  });

  test('rows given to a query arrive as they were, however few or odd', async () => {
    const odd = ['', null, 'NULL', '{"a",\\b}', " '; -- ", '断酒 👨‍👩‍👧\r\n'];
    const rows = odd.map((text, index) => ({
      text,
      number: text === null ? null : index * 2 ** 40,
    }));
    for (const given of [rows, []]) {
      const table = server.context.rowsOf({ text: 'text', number: 'bigint' }, given);
      assert.deepEqual((await sql`select * from ${table} as given`.execute(server.db)).rows, given);
    }
  });

  test("deleting a person's row deletes their records and nobody else's", async () => {
    const [ann, bob] = [await server.signIn(), await server.signIn()];
    for (const person of [ann, bob]) await person.sync([sampleChange('journal')]);
    await server.db.deleteFrom('users').where('id', '=', ann.user.id).execute();
    const left = await server.db.selectFrom('records').select('userId').execute();
    assert.deepEqual(left, [{ userId: bob.user.id }]);
  });

  test('a running node recovers when a newer one adds a column', async () => {
    const ann = await server.signIn();
    await ann.get('/v1/me');
    await server.db.schema.alterTable('users').addColumn('added', 'text').execute();
    assert.ok([200, 503].includes((await ann.get('/v1/me')).status));
    assert.equal((await ann.get('/v1/me')).status, 200);
  });
});
