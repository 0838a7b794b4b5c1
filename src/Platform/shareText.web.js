/**
 * Many desktop browsers have no share sheet, and all have a clipboard.
 * @type {typeof import('./shareText.js').sharesBy}
 */
export const sharesBy = 'copy';

/** @type {typeof import('./shareText.js').shareText} */
export async function shareText(message) {
  await navigator.clipboard.writeText(message);
}
