import { expect, signInOnScreen, test } from '../support/browser.js';

const counter = (page) => page.getByRole('group', { name: /^Free from/ });
const press = (page, name) => page.getByRole('button', { name }).click();

const storedText = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('sobriety').onsuccess = ({ target }) => {
          const all = target.result.transaction('entries').objectStore('entries').getAll();
          all.onsuccess = () => resolve(JSON.stringify([all.result, localStorage]));
        };
      }),
  );

test('a wrong address or code is explained, and a pasted code with spaces works', async ({
  server,
  openApp,
}) => {
  const page = await openApp(null);
  await page.getByLabel('E-mail address').fill('sample.example.com');
  await press(page, 'Send code');
  await expect(page.getByLabel('E-mail address')).toHaveAccessibleDescription(
    /Enter an e-mail address/,
  );

  await page.getByLabel('E-mail address').fill('sample@example.com');
  await page.keyboard.press('Enter');
  const code = await server.codeFor('sample@example.com');
  const field = page.getByLabel('Code', { exact: true });
  await field.fill(code === '000000' ? '000001' : '000000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText(/code/);

  await field.fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Display name')).toHaveValue(/^\w+ \w+/);
});

test('signing out warns about unsent work, then wipes the device and its other tabs', async ({
  server,
  signUp,
  openApp,
}) => {
  const person = await signUp({ profile: { label: 'secret habit' } });
  const page = await openApp(person);
  await expect(counter(page)).toBeVisible();
  const tab = await page.context().newPage();
  await tab.goto('/');
  await expect(counter(tab)).toBeVisible();
  await server.stop();
  await press(page, 'Reset date');
  await press(page, 'Reset my date');
  await expect(counter(tab)).toHaveAccessibleName(/, 0 days/);

  await press(page, 'Settings');
  await press(page, /^Sign out sample/);
  await expect(page.getByRole('dialog')).toContainText('not been sent');
  await press(page, 'Erase and sign out');
  for (const each of [page, tab]) await expect(each.getByLabel('E-mail address')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toMatch(/secret habit|example\.com|token/);
});

test('signing out everywhere sends another device to Welcome, from where it can return', async ({
  server,
  signUp,
  openApp,
}) => {
  const person = await signUp();
  const other = await openApp(null);
  await signInOnScreen(other, server, person.email);
  await expect(counter(other)).toBeVisible();

  const page = await openApp(person, { path: '/settings' });
  await press(page, 'Sign out everywhere');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await other.reload();
  await expect(other.getByText('You have been signed out.')).toBeVisible();
  await signInOnScreen(other, server, person.email);
  await expect(counter(other)).toHaveAccessibleName(/10 days/);
});

test('field fault 14: when storage cannot be read at launch, help is shown and a retry opens everything', async ({
  signUp,
  openApp,
}) => {
  const page = await openApp(await signUp());
  await expect(counter(page)).toBeVisible();
  await page.addInitScript(() => {
    const { getAllKeys } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.getAllKeys = function (...args) {
      if (!globalThis.storageWorks) throw new DOMException('Unreadable', 'UnknownError');
      return getAllKeys.apply(this, args);
    };
  });
  await page.route('**/v1/**', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('We could not open your data')).toBeVisible();
  await page.evaluate(() => (globalThis.storageWorks = true));
  await press(page, 'Try again');
  await expect(counter(page)).toHaveAccessibleName(/10 days/);
});

test('links, reload and Back all work', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp(), { path: '/badges' });
  const heading = page.getByRole('heading', { level: 1 });
  await expect(heading).toHaveText('Badges');
  await press(page, 'Back');
  await press(page, 'Settings');
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();
  await expect(heading).toHaveText('Settings');
  await press(page, 'Get help');
  await page.goBack();
  await expect(heading).toHaveText('Settings');
  await page.goto('/no/such/page');
  await expect(heading).toHaveText('Home');
});
