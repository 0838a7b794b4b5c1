import { HOUR } from '#core/time.js';

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const openTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();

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
    const refuse = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    store.put = full ? refuse : window.workingPut;
  }, full);
}

/** Every value in the device's storage, as one text. */
export function storedText(page) {
  return page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('sobriety').onsuccess = ({ target: { result: db } }) => {
          const read = db.transaction('entries').objectStore('entries').getAll();
          read.onsuccess = () => resolve(read.result.join());
        };
      }),
  );
}
