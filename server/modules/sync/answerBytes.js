const COMMA = ','.charCodeAt(0);

/**
 * A sync answer as UTF-8. Sent as one string, a page would be copied three times on its way out.
 * @param {string[]} changes Each as JSON.
 * @param {object} rest The answer's other fields.
 */
export function answerBytes(changes, rest) {
  const [opening, closing] = ['{"changes":[', `],${JSON.stringify(rest).slice(1)}`];
  const sizes = [opening, ...changes, closing].map((text) => Buffer.byteLength(text));
  const commas = Math.max(changes.length - 1, 0);
  const bytes = Buffer.allocUnsafe(sizes.reduce((sum, size) => sum + size, commas));

  let end = bytes.write(opening);
  changes.forEach((change, index) => {
    if (index > 0) bytes[end++] = COMMA;
    end += bytes.write(change, end);
  });
  bytes.write(closing, end);
  return bytes;
}
