import { ApiError } from '../errors.js';

const DEEPEST = 16;
const MOST_VALUES = 200_000;

/**
 * The index of the quote that closes a string, or the end of the text.
 * @param {string} text
 * @param {number} start
 */
function endOfString(text, start) {
  for (let end = text.indexOf('"', start + 1); end > 0; end = text.indexOf('"', end + 1)) {
    let slashes = 0;
    while (text[end - slashes - 1] === '\\') slashes++;
    if (slashes % 2 === 0) return end;
  }
  return text.length;
}

/**
 * Refuses shapes that would be costly to parse, before any of the cost is paid.
 * @param {string} text
 */
function checkShape(text) {
  let depth = 0;
  let values = 0;
  for (let index = 0; index < text.length; index++) {
    const mark = text[index];
    if (mark === '"') index = endOfString(text, index);
    else if (mark === '}' || mark === ']') depth--;
    else if (mark === ',') values++;
    else if (mark === '{' || mark === '[') {
      depth++;
      values++;
    }
    if (depth > DEEPEST) {
      throw new ApiError(400, 'too_deep', `The body is nested more than ${DEEPEST} levels deep.`);
    }
    if (values > MOST_VALUES) {
      throw new ApiError(413, 'too_large', `The body holds more than ${MOST_VALUES} values.`);
    }
  }
}

/**
 * @param {unknown} _request
 * @param {string} body
 * @returns {Promise<unknown>}
 */
export async function parseJson(_request, body) {
  const text = body.trim();
  if (text === '') return undefined;
  checkShape(text);
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError(400, 'malformed', 'The body is not valid JSON.');
  }
}
