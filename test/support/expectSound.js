import { expect, expectAccessible } from './browser.js';
import { layoutFaults } from './layoutFaults.js';

const SMALLEST_PHONE = { width: 320, height: 568 };

async function setTextSize(page, fontSize) {
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
}

/** The app draws its own colours, a moment after the browser's scheme changes. */
async function setScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.waitForFunction(() => {
    const ground = (element) => getComputedStyle(element).backgroundColor;
    return ground(document.querySelector('[role=main]')) === ground(document.body);
  });
}

/** What is on show passes axe in both themes, and stays whole on a small phone with 200% text. */
export async function expectSound(page) {
  const viewport = page.viewportSize();
  await expectAccessible(page);
  await setScheme(page, 'dark');
  await expectAccessible(page);

  await page.setViewportSize(SMALLEST_PHONE);
  await setTextSize(page, '200%');
  // Charts and lists measure themselves, so they follow a frame or two later.
  await page.evaluate(async () => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
  });
  await expect.poll(() => page.evaluate(layoutFaults)).toEqual([]);

  await setTextSize(page, '');
  await page.setViewportSize(viewport);
  await setScheme(page, 'light');
}
