import { Readable } from 'node:stream';
import { exportHeading } from '#core/export.js';
import { sessionEnded } from '../accounts/index.js';

/** @import { Context } from '../../context.js' */

/**
 * @param {unknown} value
 * @returns {value is AsyncIterable<string[]>}
 */
const isPaged = (value) => Symbol.asyncIterator in Object(value);

/** @param {AsyncIterable<string[]>} pages */
async function* listText(pages) {
  let separator = '\n';
  yield '[';
  for await (const page of pages) {
    if (page.length === 0) continue;
    yield separator + page.join(',\n');
    separator = ',\n';
  }
  yield ']';
}

/**
 * The closing brace comes only after everything else, so a file cut short is never valid JSON.
 * @param {Record<string, unknown>} parts
 * @param {() => Promise<void>} confirm
 */
async function* fileText(parts, confirm) {
  let separator = '{\n';
  for (const [key, value] of Object.entries(parts)) {
    yield `${separator}${JSON.stringify(key)}: `;
    if (isPaged(value)) yield* listText(value);
    else yield JSON.stringify(value ?? null);
    separator = ',\n';
  }
  await confirm();
  yield '\n}\n';
}

/**
 * Everything a person owns. A page is read only when the one before it has been taken.
 * @param {string} userId
 * @param {Context} context
 */
export async function exportStream(userId, context) {
  const parts = exportHeading('server', context.now());
  for (const { exportData } of context.modules) {
    Object.assign(parts, await exportData?.(userId, context));
  }
  // A deletion part-way through would end every list early, and without an error.
  async function confirm() {
    if (!(await context.services.accounts.find(userId))) throw sessionEnded('account_deleted');
  }
  return Readable.from(fileText(parts, confirm), { objectMode: false });
}
