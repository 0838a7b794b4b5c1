import {
  LOOKALIKES,
  MASKED_WORDS,
  MISSPELT_WORDS,
  RUN_TOGETHER,
  SPELLINGS,
  UNFINISHED_WORDS,
} from './spellings.js';
import { OTHER_WORD } from './Vocabulary.js';

/** @import { Vocabulary } from './Vocabulary.js' */

const UNSEEN_MARKS = /['`´‘’ʼ\u00ad\u200b-\u200d\u2060\ufeff]|[\u0300-\u036f]/g;
const SPELT_OUT = /\b[a-z](?:[.\-/_][a-z]\b){1,9}|\bk m s\b/g;
// Without its apostrophe this would be "odd".
const PAST_OD = /\bo\.?d\.?['’`-]e?d\b/gi;
const TWO_FOR_TO = /\b(want|wants|going|need|ready|trying|reason) 2\b/g;
const TOKEN = /[a-z0-9$@]+(?:[*!#|]{1,6}[a-z0-9$@]+){0,3}\*{0,6}|\.{2,}|[.!?\n,;:—–]/g;
// No phrase spans more than ten repeats, so the rest need not be searched.
const LONG_REPEAT = /(.{1,12}?)\1{10,}/g;
const LONGEST_WORD = 40;

/** @type {Record<string, string>} */
const LEET = { 0: 'o', 1: 'il', 3: 'e', 4: 'a', 5: 's', 7: 't', '@': 'a', $: 's' };

/** @param {string} list */
const wordsOf = (list) => list.match(/\S+/g) ?? [];

/** @param {string} word */
const withoutRepeats = (word) => word.replace(/(.)\1+/g, '$1');

/**
 * One letter missing, added, wrong, or swapped with the next.
 * @param {string} typed
 * @param {string} word
 */
function isOneSlipFrom(typed, word) {
  if (typed[0] !== word[0] || Math.abs(typed.length - word.length) > 1) return false;
  let at = 1;
  while (at < word.length && typed[at] === word[at]) at += 1;
  return (
    typed.slice(at) === word.slice(at + 1) ||
    typed.slice(at + 1) === word.slice(at) ||
    typed.slice(at + 1) === word.slice(at + 1) ||
    (typed[at] === word[at + 1] &&
      typed[at + 1] === word[at] &&
      typed.slice(at + 2) === word.slice(at + 2))
  );
}

/**
 * @param {string} typed
 * @param {string} word
 */
function isMaskOf(typed, word) {
  if (typed.length !== word.length) return false;
  return [...typed].every(
    (sign, at) => sign === word[at] || '*!#|'.includes(sign) || LEET[sign]?.includes(word[at]),
  );
}

/** @param {string} digits */
function sizeOf(digits) {
  if (/^(19|20)\d\d$/.test(digits)) return 'YEAR';
  return Number(digits) < 8 ? 'SOME' : 'MANY';
}

/** Turns text as it is typed on a phone into a vocabulary's characters, one a word. */
export class Reader {
  masked = wordsOf(MASKED_WORDS);
  misspelt = wordsOf(MISSPELT_WORDS);

  /** @param {Vocabulary} vocabulary With every phrase already compiled. */
  constructor(vocabulary) {
    /** @param {string} words */
    const encode = (words) =>
      wordsOf(words).reduce((code, word) => code + vocabulary.add(word), '');
    this.unfinished = encode(UNFINISHED_WORDS);
    encode(`${MASKED_WORDS} ${MISSPELT_WORDS} ${LOOKALIKES}`);
    const respelt = Object.entries(SPELLINGS).flatMap(([plain, typed]) => {
      const code = encode(plain);
      return wordsOf(typed).map((word) => /** @type {const} */ ([word, code]));
    });
    this.known = new Map([...vocabulary.codes, ...respelt]);
    // Shorter words come last and win, so "diiie" is "die" and "sooo" is "so".
    this.stretched = new Map(
      [...this.known]
        .sort(([a], [b]) => b.length - a.length)
        .map(([word, code]) => [withoutRepeats(word), code]),
    );
  }

  /**
   * Starts and ends with a full stop, so that phrases can ask for either edge of a sentence.
   * @param {string} text
   */
  read(text) {
    const plain = text
      .replace(PAST_OD, 'overdosed')
      .replace(UNSEEN_MARKS, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(UNSEEN_MARKS, '')
      .replace(SPELT_OUT, (letters) => letters.replace(/[^a-z]/g, ''))
      .replace(TWO_FOR_TO, '$1 to');
    /** @type {Map<string, string>} */
    const guessed = new Map();
    const codes = ['.'];
    for (const token of plain.match(TOKEN) ?? []) {
      let code = this.known.get(token) ?? guessed.get(token);
      if (code === undefined) {
        code = this.guess(token);
        guessed.set(token, code);
      }
      const last = codes[codes.length - 1];
      const isBreak = code === '.' || code === ',';
      if (isBreak && (last === '.' || last === code || this.unfinished.includes(last))) continue;
      codes.push(...code);
    }
    return `${codes.join('').replace(LONG_REPEAT, '$1'.repeat(10))}.`;
  }

  /**
   * @param {string} token Not a known word as it stands.
   * @returns {string}
   */
  guess(token) {
    if (/^[.!?]$/.test(token)) return '.';
    if (/^[.\n,;:—–]/.test(token)) return ',';
    if (/^\d+$/.test(token)) return this.known.get(sizeOf(token)) ?? OTHER_WORD;
    if (/^\d+x$/.test(token)) return this.encodeKnown(['SOME', 'times']);
    if (token.length > LONGEST_WORD) return OTHER_WORD;
    if (/[^a-z]/.test(token)) return this.unmask(token);
    return this.respell(token) ?? OTHER_WORD;
  }

  /** @param {string} token */
  unmask(token) {
    const word = this.masked.find((candidate) => isMaskOf(token, candidate));
    // Otherwise the symbols were punctuation with no space after it: "die!please", "*sigh*".
    return this.encodeKnown(word ? [word] : token.split(/[*!#|]+/).filter(Boolean));
  }

  /** @param {string[]} words */
  encodeKnown(words) {
    return words.map((word) => this.known.get(word) ?? OTHER_WORD).join('');
  }

  /** @param {string} token */
  respell(token) {
    // A doubled letter alone proves nothing in a short word: "odd" is not "od".
    const isStretched = /(.)\1\1/.test(token) || (token.length > 3 && /(.)\1$/.test(token));
    if (isStretched) return this.stretched.get(withoutRepeats(token));
    if (token.length > 4 && token.endsWith('in')) return this.known.get(`${token}g`);
    const parts = token.match(RUN_TOGETHER) ?? [];
    if (token.length > 5 && parts.join('') === token) return this.encodeKnown(parts);
    return this.known.get(this.misspelt.find((word) => isOneSlipFrom(token, word)) ?? token);
  }
}
