import assert from 'node:assert/strict';

/** What people did, in real order, and so what must be true once every device has synced. */
export class SyncModel {
  /** Journal texts that were saved, and those that someone saw and chose to replace or delete. */
  written = new Set();
  replaced = new Set();
  /** By record id or profile field: the latest value (null once deleted), and who touched it. */
  latest = new Map();
  writers = new Map();
  /** Where order cannot be known: a clock had jumped unnoticed, or a crash hid the outcome. */
  unordered = new Set();

  touch(key, writer) {
    this.writers.set(key, (this.writers.get(key) ?? new Set()).add(writer));
  }

  check({ journal, craving, profile }) {
    const texts = journal.map(({ body }) => body);
    for (const text of this.written) {
      assert.ok(this.replaced.has(text) || texts.includes(text), `Lost the text "${text}"`);
    }

    const values = new Map([
      ...journal.map(({ id, body }) => [id, body]),
      ...craving.map(({ id, notes }) => [id, notes]),
      ...['label', 'reasons'].map((field) => [field, profile[0][field]]),
    ]);
    for (const [key, value] of this.latest) {
      if (this.unordered.has(key)) continue;
      const fault = value === null ? 'A deleted record returned' : 'The latest edit did not win';
      assert.equal(values.get(key) ?? null, value, `${fault}: ${key}`);
    }

    const copies = journal.filter(({ conflictOf }) => conflictOf);
    for (const { id, conflictOf } of [...journal, ...craving]) {
      assert.ok(conflictOf || this.writers.has(id), `Duplicated: nobody made ${id}`);
    }
    for (const { conflictOf } of copies) {
      assert.ok(
        this.writers.get(conflictOf).size > 1,
        `Duplicated with no conflict: ${conflictOf}`,
      );
    }
    const kept = copies.map(({ conflictOf, body }) => `${conflictOf} ${body}`);
    assert.equal(new Set(kept).size, kept.length, 'Duplicated: one text has two copies');
  }
}
