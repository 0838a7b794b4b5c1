/**
 * A list of ids as a subquery, for `in`. The statement is the same whatever the list's length.
 * @param {Pick<import('./index.js').Database, 'rowsOf'>} database
 * @param {Iterable<string>} ids
 */
export function anyOf({ rowsOf }, ids) {
  const rows = [...new Set(ids)].map((id) => ({ id }));
  return /** @type {import('kysely').RawBuilder<string>} */ (rowsOf({ id: 'text' }, rows));
}
