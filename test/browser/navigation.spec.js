import { expect, test } from '../support/browser.js';
import { button, counter, openTab, press } from '../support/page.js';

const title = (page) => page.getByRole('heading', { level: 1 });

test('links, reload and Back all work', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp(), { path: '/badges' });
  await expect(title(page)).toHaveText('Badges');
  await press(page, 'Back');
  await press(page, 'Settings');
  await expect(page).toHaveURL(/\/settings$/);
  await page.reload();
  await expect(title(page)).toHaveText('Settings');
  await press(page, 'Get help');
  await page.goBack();
  await expect(title(page)).toHaveText('Settings');
  await page.goto('/no/such/page');
  await expect(title(page)).toHaveText('Home');
});

test('the second half of a double tap presses nothing on the next screen', async ({
  signUp,
  openApp,
}) => {
  const page = await openApp(await signUp());
  await press(page, 'I have a craving');
  await expect(title(page)).toHaveText('Ride it out');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await press(page, 'Get help');
  await button(page, 'Back').click();
  await expect(title(page)).toHaveText('Ride it out');
});

test('a new role opens on its own first screen, and changing back loses nothing', async ({
  signUp,
  openApp,
}) => {
  const page = await openApp(await signUp());
  async function become(role) {
    await button(page, 'Settings').click();
    await press(page, 'Name and role');
    await page.getByRole('radio', { name: role }).click();
    await press(page, 'Save');
  }
  await become(/supporting/);
  await expect(page.getByLabel('Invite code')).toBeVisible();
  await expect(page).toHaveURL('/');
  await become(/in recovery/);
  await expect(counter(page)).toHaveAccessibleName(/10 days/);
});

test('a link meant for another role opens Home', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp({ role: 'supporter' }));
  for (const path of ['/supporters/invite', '/settings/therapist', '/journal']) {
    await page.goto(path);
    await expect(title(page)).toHaveText('Home');
  }
});

test('a screen that crashes leaves the tabs working', async ({ signUp, openApp }) => {
  const page = await openApp(await signUp(), { path: '/health' });
  await page.route('**/v1/therapists', (route) => route.fulfill({ json: {} }));
  await page.goto('/chat/therapists');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();
  await openTab(page, 'Home');
  await expect(counter(page)).toBeVisible();
});
