import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { asTable } from '../../server/admin/output.js';
import { startServer } from '../support/server.js';

let server;
before(async () => (server = await startServer()));
after(() => server.stop());

test('a table too wide for the terminal becomes blocks, with every word kept', () => {
  const body = 'Words, 日本語 and 👨‍👩‍👧. '.repeat(20).trim();
  const rows = [
    { id: 'a', body: `${body}\nid    forged` },
    { id: 'b', body: null },
  ];
  assert.equal(asTable(rows, 80), `id    a\nbody  ${body} id forged\n\nid    b\nbody`);
  assert.match(asTable([{ id: 'a', hidden: true }], 80), /│ a +│ yes +│/);
});

test('a command on a database with no accounts says so, beside its JSON', async () => {
  const empty = await server.admin('reports', 'list', '--json');
  assert.deepEqual([empty.code, JSON.parse(empty.stdout)], [0, []]);
  assert.match(empty.stderr, /has no accounts\. Are DATA_DIR and DATABASE_URL the same/);

  await server.signIn();
  const used = await server.admin('therapists', 'list', '--status', ' Pending');
  assert.deepEqual(used, { code: 0, stdout: 'Nothing to show.\n', stderr: '' });
});

test('wrong input exits with 1 and names the cause, with no control codes', async () => {
  const cases = [
    [['log', '--limit', 'many'], /limit: .*1 to 100/],
    [['therapists', 'list', '--status', 'new'], /pending, verified, suspended/],
    [['accounts', 'pasted\u001b[2J'], /unknown command 'pasted\\u001b\[2J'/],
    [['accounts', 'suspend', '\u001b[2J'], /"\\u001b\[2J" is not an e-mail address/],
  ];
  for (const [args, cause] of cases) {
    const { code, stdout, stderr } = await server.admin(...args);
    assert.deepEqual([code, stdout], [1, '']);
    assert.match(stderr, cause);
  }
});
