import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync } from 'node:zlib';

export const FIXTURES = fileURLToPath(new URL('../fixtures', import.meta.url));

/** What each release stored, as recordFixture.js left it. These files are never edited. */
export function releases() {
  return readdirSync(FIXTURES).map((version) => {
    const read = (name) => gunzipSync(readFileSync(join(FIXTURES, version, `${name}.gz`)));
    return { version, read, ...JSON.parse(read('story.json')) };
  });
}

/** Everything that the app keeps in a browser. */
export const readBrowserStore = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('sobriety').onsuccess = ({ target }) => {
          const entries = target.result.transaction('entries').objectStore('entries');
          const [keys, values] = [entries.getAllKeys(), entries.getAll()];
          values.onsuccess = () =>
            resolve({
              stored: Object.fromEntries(keys.result.map((key, at) => [key, values.result[at]])),
              secrets: { ...localStorage },
            });
        };
      }),
  );

/** The page must be on the app's origin, with the app not running. */
export const writeBrowserStore = (page, store) =>
  page.evaluate(
    ({ stored, secrets }) =>
      new Promise((resolve, reject) => {
        Object.assign(localStorage, secrets);
        const opening = indexedDB.open('sobriety', 1);
        opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
        opening.onerror = reject;
        opening.onsuccess = () => {
          const write = opening.result.transaction('entries', 'readwrite');
          for (const [key, value] of Object.entries(stored)) {
            write.objectStore('entries').put(value, key);
          }
          write.oncomplete = resolve;
        };
      }),
    store,
  );
