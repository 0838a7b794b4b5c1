import { IRREGULAR_VERBS } from './spellings.js';

/** Stands for any word that no phrase mentions. */
export const OTHER_WORD = '_';

const FIRST_CODE = 0x100;

/**
 * Every form of a verb, or a noun and its plural. The misspelt ones that this also yields do no
 * harm.
 * @param {string} word
 */
function formsOf(word) {
  const third = /(sh|ch|s|o)$/.test(word) ? `${word}es` : `${word}s`;
  const stems = word.endsWith('e') ? [word.slice(0, -1), word] : [word, word + word.slice(-1)];
  const irregular = IRREGULAR_VERBS[word]?.split(' ') ?? [];
  return [word, third, ...stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`]), ...irregular];
}

/**
 * Gives each word of the phrases a character of its own. A text then becomes a short string with
 * one character a word, and a phrase becomes a regular expression that cannot match inside a word.
 */
export class Vocabulary {
  /** @type {Map<string, string>} */
  codes = new Map();

  /** @param {string} word */
  add(word) {
    let code = this.codes.get(word);
    if (code === undefined) {
      code = String.fromCharCode(FIRST_CODE + this.codes.size);
      this.codes.set(word, code);
    }
    return code;
  }

  /** @param {string} word */
  addForms(word) {
    return formsOf(word).reduce((codes, form) => codes + this.add(form), '');
  }

  /**
   * A 1 at the character code of each word that occurs.
   * @param {string} words
   * @returns {Uint8Array}
   */
  census(words) {
    const present = new Uint8Array(FIRST_CODE + this.codes.size);
    for (let at = 0; at < words.length; at += 1) present[words.charCodeAt(at)] = 1;
    return present;
  }
}
