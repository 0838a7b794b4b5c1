import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { TagCounter } from '#core/TagCounter.js';

const entry = (...tags) => ({ tags });

test('tags come commonest first, one spelling each, and go with their last entry', () => {
  const entries = [entry('work', 'Sleep'), entry('sleep'), entry('family'), entry('sleep')];
  const counter = new TagCounter();
  assert.deepEqual(counter.rank(entries), ['sleep', 'family', 'work']);
  assert.deepEqual(counter.rank(entries.slice(1)), ['sleep', 'family']);
});

test('a new entry is counted without reading the older ones again', () => {
  const older = entry('sleep');
  const counter = new TagCounter();
  counter.rank([older]);
  Object.defineProperty(older, 'tags', { get: () => assert.fail('Read again') });
  assert.deepEqual(counter.rank([entry('family'), older]), ['family', 'sleep']);
});

test('tags counted through any edits equal those counted afresh', () => {
  const tags = fc.subarray(['a', 'A', 'b', 'c']);
  const edit = fc.tuple(fc.nat(8), fc.nat(2), fc.array(fc.record({ tags }), { maxLength: 2 }));
  const property = fc.property(fc.array(edit, { maxLength: 30 }), (edits) => {
    const counter = new TagCounter();
    let entries = [];
    for (const [at, removed, added] of edits) {
      entries = entries.toSpliced(at, removed, ...added);
      assert.deepEqual(counter.rank(entries), new TagCounter().rank(entries));
    }
  });
  fc.assert(property, { seed: 3, numRuns: 200 });
});
