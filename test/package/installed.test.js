import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join, relative } from 'node:path';
import { after, before, test } from 'node:test';
import { promisify } from 'node:util';
import { root } from '../../scripts/support/commands.js';
import { filesAt } from '../../scripts/support/files.js';
import { startServerProcess } from '../support/serverProcess.js';

const run = promisify(execFile);

let folder, installed, server;

/**
 * Installs as npm would, without its minutes of downloading and compiling: the tarball is unpacked
 * outside the checkout, where only the packages it declares can be reached.
 */
before(async () => {
  folder = await mkdtemp(join(tmpdir(), 'sobriety-package-'));
  const pack = [process.env.npm_execpath, 'pack', '--silent', '--pack-destination', folder];
  const { stdout } = await run(process.execPath, pack, { cwd: root });
  await run('tar', ['-xzf', stdout.trim().split('\n').at(-1)], { cwd: folder });

  installed = join(folder, 'package');
  const { bin, dependencies } = JSON.parse(await readFile(join(installed, 'package.json')));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    await mkdir(dirname(link), { recursive: true });
    await symlink(join(root, 'node_modules', name), link, 'junction');
  }
  server = await startServerProcess({ main: join(installed, bin.sobriety) });
});

after(async () => {
  await server?.dispose();
  await rm(folder, { recursive: true, force: true });
});

test('the installed package serves the web app, with its scripts compressed', async () => {
  const page = await fetch(server.url, { headers: { accept: 'text/html' } });
  const scripts = [...(await page.text()).matchAll(/<script[^>]* src="([^"]+)"/g)];
  assert.notEqual(scripts.length, 0);

  for (const [, path] of scripts) {
    const script = await fetch(new URL(path, server.url), { headers: { 'accept-encoding': 'br' } });
    assert.equal(script.headers.get('content-encoding'), 'br');
    assert.equal(await script.text(), await readFile(join(root, 'dist/web', path), 'utf8'));
  }
});

test('a person can sign in to the installed package', async () => {
  const email = 'ann@example.com';
  const post = (path, body) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });

  await post('/v1/auth/code', { email });
  const answer = await post('/v1/auth/verify', { email, code: await server.codeFor(email) });

  assert.equal(answer.status, 200);
  assert.ok((await answer.json()).token);
});

test('the package holds every lesson file', () => {
  const content = (base) => filesAt(join(base, 'content')).map((file) => relative(base, file));

  assert.notEqual(content(installed).length, 0);
  assert.deepEqual(content(installed), content(root));
});
