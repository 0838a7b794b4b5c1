/** @import { Vocabulary } from './Vocabulary.js' */

/**
 * A regular expression over the vocabulary's characters, with the words that it needs.
 * @typedef {object} Pattern
 * @property {string} source
 * @property {'all' | 'any'} needs Of its words and parts.
 * @property {string} codes The words it accepts, when it is one word long.
 * @property {Pattern[]} parts Optional parts, gaps and lookarounds have none, so they need nothing.
 */

const TOKEN = /~\d|\((?:\?<?[=!])?|[A-Za-z_]+\+?|\{\d,\d\}|\S/g;

/** @type {(codes: string) => Pattern} */
const anyWordOf = (codes) => ({ source: `[${codes}]`, needs: 'any', codes, parts: [] });

/** @type {(source: string, needs?: Pattern['needs'], parts?: Pattern[]) => Pattern} */
const pattern = (source, needs = 'all', parts = []) => ({ source, needs, codes: '', parts });

/**
 * @param {Pattern[]} choices
 * @param {string} opening A bracket, or the start of a lookahead or lookbehind.
 */
function groupOf(choices, opening = '(') {
  if (opening === '(' && choices.length === 1 && choices[0].codes) return choices[0];
  let body = choices[0].source;
  for (let at = 1; at < choices.length; at += 1) body += `|${choices[at].source}`;
  return opening === '(' ? pattern(`(?:${body})`, 'any', choices) : pattern(`${opening}${body})`);
}

/**
 * False when the text lacks a word that the pattern needs.
 * @param {Pattern} pattern
 * @param {Uint8Array} present The vocabulary's census of the text.
 * @returns {boolean}
 */
export function isPossible({ needs, codes, parts }, present) {
  for (let at = 0; at < codes.length; at += 1) if (present[codes.charCodeAt(at)]) return true;
  // Backwards, because the words that tell phrases apart tend to come last.
  for (let at = parts.length - 1; at >= 0; at -= 1) {
    const possible = isPossible(parts[at], present);
    if (possible && needs === 'any') return true;
    if (!possible && needs === 'all') return false;
  }
  return needs === 'all';
}

/**
 * Phrases are regular expressions over words, with no open-ended repetition, so matching is linear:
 *
 *     (a | b c)?     choices and optional parts, as usual; lookahead and lookbehind too
 *     take+          take, takes, taking, took or taken
 *     ~3             up to three words of the same sentence
 *     . ,            the end of a sentence, a pause
 *     SELF           a word class
 *     SOME MANY YEAR a number under eight, a larger one, a year
 */
export class Notation {
  /**
   * @param {Vocabulary} vocabulary
   * @param {Record<string, string>} classes
   */
  constructor(vocabulary, classes) {
    this.vocabulary = vocabulary;
    this.classes = classes;
    /** @type {Map<string, Pattern>} */
    this.terms = new Map([
      ['.', anyWordOf('.')],
      [',', anyWordOf(',')],
    ]);
    for (const size of ['SOME', 'MANY', 'YEAR']) {
      this.terms.set(size, anyWordOf(vocabulary.add(size)));
    }
  }

  /**
   * One pattern for each of the phrase's outermost choices.
   * @param {string} phrase
   */
  parse(phrase) {
    const unread = (phrase.match(TOKEN) ?? []).reverse();
    const choices = this.readChoices(unread);
    if (unread.length > 0) throw new Error(`A bracket closes twice in "${phrase}".`);
    return choices;
  }

  /** @param {string[]} unread Tokens, the next one last. */
  readChoices(unread) {
    const choices = [];
    let codes = '';
    do {
      const choice = this.readSequence(unread);
      if (choice.codes) codes += choice.codes;
      else choices.push(choice);
    } while (unread[unread.length - 1] === '|' && unread.pop());
    // One character class is much quicker to try than many choices.
    return codes ? [...choices, anyWordOf(codes)] : choices;
  }

  /** @param {string[]} unread */
  readSequence(unread) {
    /** @type {Pattern[]} */
    const parts = [];
    for (let token = unread.pop(); token; token = unread.pop()) {
      if (token === '|' || token === ')') {
        unread.push(token);
        break;
      }
      if (token === '?' || token[0] === '{') {
        const last = parts.length - 1;
        parts[last] = pattern(parts[last].source + token);
      } else if (token[0] === '(') {
        parts.push(groupOf(this.readChoices(unread), token));
        if (!unread.pop()) throw new Error('A phrase leaves a bracket open.');
      } else {
        parts.push(this.term(token));
      }
    }
    if (parts.length === 1) return parts[0];
    return pattern(
      parts.reduce((source, part) => source + part.source, ''),
      'all',
      parts,
    );
  }

  /** @param {string} token */
  term(token) {
    let term = this.terms.get(token);
    if (!term) {
      term = this.define(token);
      this.terms.set(token, term);
    }
    return term;
  }

  /**
   * @param {string} token
   * @returns {Pattern}
   */
  define(token) {
    if (token[0] === '~') return pattern(`[^.]{0,${token[1]}}?`);
    if (token.endsWith('+')) return anyWordOf(this.vocabulary.addForms(token.slice(0, -1)));
    if (/^[a-z]+$/.test(token)) return anyWordOf(this.vocabulary.add(token));
    if (!this.classes[token]) throw new Error(`No word class is named ${token}.`);
    return groupOf(this.parse(this.classes[token]));
  }
}
