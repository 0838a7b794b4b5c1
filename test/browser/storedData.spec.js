import { expect, test } from '../support/browser.js';
import { releases, writeBrowserStore } from '../support/fixtures.js';
import { entryField, row } from '../support/logs.js';
import { button, openTab } from '../support/page.js';

for (const { version, device, typed, roomId } of releases()) {
  test(`a browser store from release ${version} opens whole, with no server`, async ({
    openApp,
  }) => {
    const page = await openApp(null, { path: '/health' });
    await writeBrowserStore(page, device);
    await page.route('**/v1/**', (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await page.goto(`/rooms/${roomId}`);
    await page.getByLabel('PIN', { exact: true }).fill(typed.pin);
    await page.keyboard.press('Enter');

    await expect(page.getByRole('log')).toContainText(typed.message);
    await button(page, 'Back').click();
    await expect(page.getByText('Free from alcohol (sample)')).toBeVisible();
    await openTab(page, 'Journal');
    await expect(row(page, typed.entry)).toBeVisible();
    await expect(row(page, 'Sample: A quiet evening')).toBeVisible();
    await row(page, typed.draft).click();
    await expect(entryField(page)).toHaveValue(typed.draft);
  });
}
