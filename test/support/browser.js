import { randomUUID } from 'node:crypto';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { DAY } from '#core/time.js';
import { startServerProcess } from './serverProcess.js';

export { expect };

export const daysAgo = (days) => new Date(Date.now() - days * DAY).toISOString();

/** Signs in through the API, and gives back that person's own client. */
export async function signInByApi(server, email) {
  const session = {};
  async function call(method, path, body) {
    const response = await fetch(server.url + path, {
      method,
      headers: {
        ...(session.token && { authorization: `Bearer ${session.token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return text ? JSON.parse(text) : undefined;
  }

  /** Stores records of one type, filling in their ids and stamps. */
  async function push(type, records) {
    const naturalId = ['profile', 'badge', 'lessonProgress'].includes(type);
    const changes = records.map((fields) => ({
      type,
      record: { ...(!naturalId && { id: randomUUID() }), updatedAt: daysAgo(0), ...fields },
    }));
    let cursor = null;
    while (changes.length > 0) {
      const answer = await call('POST', '/v1/sync', { cursor, changes: changes.splice(0, 500) });
      expect(answer.results.filter(({ status }) => status !== 'applied')).toEqual([]);
      cursor = answer.cursor;
    }
  }

  /** The live records of one type that the server holds. */
  async function records(type) {
    const all = [];
    for (let page = { cursor: null, more: true }; page.more;) {
      page = await call('POST', '/v1/sync', { cursor: page.cursor, changes: [] });
      all.push(...page.changes.filter((change) => change.type === type));
    }
    return all.map(({ record }) => record).filter((record) => !record.deletedAt);
  }

  await call('POST', '/v1/auth/code', { email });
  const code = await server.codeFor(email);
  Object.assign(session, await call('POST', '/v1/auth/verify', { email, code }));
  return { ...session, email, call, push, records };
}

/** Leaves a session in the browser as signing in would. */
export async function storeSession(page, server, { token, user }) {
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    ([token, user]) =>
      new Promise((resolve, reject) => {
        localStorage.setItem('token', token);
        const opening = indexedDB.open('sobriety', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onerror = reject;
        opening.onsuccess = () => {
          const write = opening.result.transaction('entries', 'readwrite');
          write.objectStore('entries').put(JSON.stringify(user), 'user');
          write.oncomplete = resolve;
        };
      }),
    [token, user],
  );
}

/** Signs in on the Welcome screen, as a person does. */
export async function signInOnScreen(page, server, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('Code', { exact: true })
    .fill(await server.codeFor(email.trim().toLowerCase()));
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
    .analyze();
  expect(violations.map(({ id, nodes }) => ({ id, at: nodes.map(({ html }) => html) }))).toEqual(
    [],
  );
}

/**
 * Each test has a real server of its own. Every test also fails if a page throws, or asks any other
 * host for anything.
 */
export const test = base.extend({
  serverSettings: [{}, { option: true }],

  server: async ({ serverSettings }, provide) => {
    const server = await startServerProcess({ settings: serverSettings });
    await provide(server);
    await server.dispose();
  },

  /** `signUp({ role, profile, ...user fields })`. Someone in recovery is 10 days in by default. */
  signUp: async ({ server }, provide) => {
    let count = 0;
    await provide(async ({ email, role = 'recovery', profile = {}, ...patch } = {}) => {
      const person = await signInByApi(server, email ?? `sample${++count}@example.com`);
      person.user = (await person.call('PATCH', '/v1/me', { role, ...patch })).user;
      if (role === 'recovery' && profile) {
        await person.push('profile', [{ label: 'alcohol', startAt: daysAgo(10.1), ...profile }]);
      }
      return person;
    });
  },

  /** `openApp(person, { path, ...context options })` is a new device. With no person, signed out. */
  openApp: async ({ browser, server }, provide) => {
    const contexts = [];
    const faults = [];
    await provide(async (person, { path = '/', ...options } = {}) => {
      const context = await browser.newContext({ baseURL: server.url, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(error.error().stack));
      context.on('request', (request) => {
        const url = request.url();
        if (/^http/.test(url) && !url.startsWith(server.url)) faults.push(`Requested ${url}`);
      });
      const page = await context.newPage();
      if (person) await storeSession(page, server, person);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
