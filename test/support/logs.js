import { HOUR } from '#core/time.js';
import { button } from './page.js';

/** A craving, mood or journal entry in its list. */
export const row = (page, text) => page.getByRole('button').filter({ hasText: text });

export async function logMood(page, emotion, why = '') {
  await page.getByRole('radio', { name: emotion }).click();
  await page.getByLabel('Why?').fill(why);
  await button(page, 'Save mood').click();
}

export const entryField = (page) => page.getByRole('textbox', { name: 'Entry', exact: true });

export async function writeEntry(page, body) {
  await button(page, 'New entry').click();
  await entryField(page).fill(body);
  await button(page, 'Save entry').click();
}

/** The text of each journal entry that the server holds. */
export const bodies = async (person) =>
  (await person.records('journal')).map(({ body }) => body).sort();

/** Stops the page's timers, so that only the test moves them. */
export async function stopTimers(page) {
  await page.clock.pauseAt(Date.now() + HOUR);
}

/** Makes the device's storage refuse writes, as a full one does, or accept them again. */
export function setStorageFull(page, full) {
  return page.evaluate((full) => {
    const store = IDBObjectStore.prototype;
    window.workingPut ??= store.put;
    const refuse = (_value, key) => {
      (window.refusedWrites ??= []).push(key);
      throw new DOMException('Full', 'QuotaExceededError');
    };
    store.put = full ? refuse : window.workingPut;
  }, full);
}
