import Table from 'cli-table3';

const CONTROL_CODES = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/gu;
const WIDEST_COLUMN = 60;

/**
 * Shows control and direction codes as escapes, so that users' text cannot drive the terminal.
 * The escapes are JSON's own.
 * @param {string} text
 */
export function printable(text) {
  return text.replace(
    CONTROL_CODES,
    (code) => `\\u${code.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

/** @param {unknown} value */
function cell(value) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
  return printable(text.replace(/\s+/g, ' '));
}

/** @param {object[]} rows */
export function asTable(rows) {
  if (rows.length === 0) return 'Nothing to show.';
  const head = Object.keys(rows[0]);
  const cells = rows.map((row) => Object.values(row).map(cell));
  const table = new Table({
    head,
    colWidths: head.map((_, column) =>
      cells.some((row) => row[column].length > WIDEST_COLUMN) ? WIDEST_COLUMN : null,
    ),
    wordWrap: true,
    wrapOnWordBoundary: false,
    style: { head: [], border: [], compact: true },
  });
  for (const row of cells) table.push(row);
  return table.toString();
}

/** @param {unknown} value */
export const asJson = (value) =>
  JSON.stringify(value, null, 2).split('\n').map(printable).join('\n');
