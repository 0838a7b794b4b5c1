import pg from 'pg';

const NULL_LENGTH = -1;

/**
 * A `text[]` parameter in PostgreSQL's binary form, which neither end has to escape or scan: a
 * header of five numbers, then each value's length and bytes.
 * @param {unknown[]} values
 */
export function textArray(values) {
  const texts = values.map((value) => (value === null || value === undefined ? null : `${value}`));
  const [dimensions, hasNulls, firstIndex] = [1, 1, 1];
  const header = [dimensions, hasNulls, pg.types.builtins.TEXT, texts.length, firstIndex];
  const size = texts.reduce((sum, text) => sum + 4 + (text ? Buffer.byteLength(text) : 0), 0);
  const bytes = Buffer.allocUnsafe(header.length * 4 + size);

  let end = 0;
  for (const number of header) end = bytes.writeInt32BE(number, end);
  for (const text of texts) {
    const length = text ? bytes.write(text, end + 4) : 0;
    end = bytes.writeInt32BE(text === null ? NULL_LENGTH : length, end) + length;
  }
  return bytes;
}
