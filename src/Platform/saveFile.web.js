/** @import * as Phone from './saveFile.js' */

let url = '';

/** @type {typeof Phone.discardSavedFiles} */
export async function discardSavedFiles() {
  URL.revokeObjectURL(url);
}

/** @type {typeof Phone.saveFile} */
export async function saveFile(name, text) {
  await discardSavedFiles();
  url = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href: url, download: name }).click();
}
