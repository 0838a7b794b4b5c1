import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_EMOTIONS } from '#core/emotions.js';
import { onEachDatabase } from '../support/server.js';

onEachDatabase(({ startServer }) => {
  test('the server offers the emotions in its table, at first the default ones', async () => {
    const server = await startServer();
    const person = await server.signIn();
    const offered = async () => (await person.get('/v1/emotions')).body.emotions;
    assert.deepEqual(await offered(), DEFAULT_EMOTIONS);

    await server.db.deleteFrom('emotions').where('id', '!=', 'calm').execute();
    assert.deepEqual(await offered(), [
      { id: 'calm', family: 'calm', label: 'Calm', color: '#96D6BF' },
    ]);
  });
});
