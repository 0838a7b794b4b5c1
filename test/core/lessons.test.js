import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filterLessons, isWebLink, readingMinutes, topicsOf } from '#core/lessons.js';

const urges = { audience: 'recovery', topic: 'Cravings' };
const naloxone = { audience: 'all', topic: 'Safety' };
const asking = { audience: 'supporter', topic: 'safety' };
const lessons = [urges, naloxone, asking];

test('a lesson for all shows under every audience', () => {
  assert.deepEqual(filterLessons(lessons, { audience: 'recovery' }), [urges, naloxone]);
  assert.deepEqual(filterLessons(lessons, { audience: 'therapist' }), [naloxone]);
  assert.deepEqual(filterLessons(lessons, { audience: null, topic: null }), lessons);
});

test('topics that differ only in case are one topic', () => {
  assert.deepEqual(topicsOf(lessons), ['Cravings', 'Safety']);
  assert.deepEqual(filterLessons(lessons, { topic: 'Safety' }), [naloxone, asking]);
});

test('reading time counts words, not marks, and is never under a minute', () => {
  assert.equal(readingMinutes('Breathe.'), 1);
  assert.equal(readingMinutes('- word\n'.repeat(540)), 3);
});

test('only web pages count as links', () => {
  assert.ok(isWebLink('https://example.org/a') && isWebLink('HTTP://example.org'));
  const others = ['javascript:alert(1)', ' javascript:x//https://a', 'data:text/html,a', 'tel:1'];
  for (const url of [...others, 'intent://a', '//example.org', '/v1/me', 'https://', '']) {
    assert.equal(isWebLink(url), false, url);
  }
});
