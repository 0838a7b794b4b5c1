import { foldText, tidyLine } from './text.js';

/** @import { JournalEntry } from './records/types.js' */

/** @typedef {{ query: string, tag: string | null, milestonesOnly: boolean }} JournalFilter */

/**
 * Letters that Unicode does not split into a base and an accent, and the quotes that phone
 * keyboards curl.
 * @type {Record<string, string>}
 */
const PLAIN = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const UNPLAIN = new RegExp(`[\\u0300-\\u036f${Object.keys(PLAIN).join('')}]`, 'g');

const EXCERPT_WORDS = 40;
const WORDS_BEFORE_MATCH = 4;

/** @param {string} text */
function plain(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(UNPLAIN, (character) => PLAIN[character] ?? '');
}

/** @param {string} query */
const termsOf = (query) => [...new Set(plain(query).match(/\S+/g))];

/**
 * An edit makes a new record, so each version is folded once however many keys are pressed.
 * @type {WeakMap<JournalEntry, string>}
 */
const folded = new WeakMap();

/** @param {JournalEntry} entry */
function searchableText(entry) {
  let text = folded.get(entry);
  if (text === undefined) {
    text = plain([entry.title, entry.body, ...entry.tags.map((tag) => `#${tag}`)].join('\n'));
    folded.set(entry, text);
  }
  return text;
}

/**
 * Does ahead of time the slow part of a first search.
 * @param {readonly JournalEntry[]} entries
 */
export function prepareSearch(entries) {
  entries.forEach(searchableText);
}

/**
 * The entries that pass the filters and hold every word of the query in their title, text or
 * tags, whatever the case, accents, spacing or order.
 * @param {readonly JournalEntry[]} entries
 * @param {JournalFilter} filter
 */
export function searchJournal(entries, { query, tag, milestonesOnly }) {
  const terms = termsOf(query);
  const wantedTag = tag === null ? null : foldText(tag);
  return entries.filter(
    (entry) =>
      (!milestonesOnly || entry.milestone) &&
      (wantedTag === null || entry.tags.some((name) => foldText(name) === wantedTag)) &&
      terms.every((term) => searchableText(entry).includes(term)),
  );
}

/**
 * A few lines of a text for a list: its opening, or the part that a search matched.
 * @param {string} body
 * @param {string} query
 */
export function excerptOf(body, query) {
  const terms = termsOf(query);
  const words = tidyLine(body).split(' ');
  const match = words.findIndex((word) => terms.some((term) => plain(word).includes(term)));
  const start = match > 2 * WORDS_BEFORE_MATCH ? match - WORDS_BEFORE_MATCH : 0;
  const end = start + EXCERPT_WORDS;
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
}

/**
 * Tags as people type them: apart by commas or line ends, or each after a `#`.
 * @param {string} text
 */
export function parseTags(text) {
  return text
    .split(/[,;，、،\r\n]|(?:^|\s)#/)
    .map((tag) => tidyLine(tag).replace(/^#+\s*/, ''))
    .filter(Boolean);
}
