/** Stands for any word that no phrase mentions. */
export const OTHER_WORD = '_';

const FIRST_CODE = 0x100;
const PHRASE_PART = /~\d|\((?:\?<?[=!])?|[A-Za-z]+\+?|\.|\s+/g;

/**
 * Regular forms of a verb. The misspelt ones that this also yields do no harm.
 * @param {string} verb
 */
function formsOf(verb) {
  const stems = [verb, verb.replace(/e$/, ''), `${verb}${verb.slice(-1)}`];
  const third = /(sh|ch|s|o)$/.test(verb) ? `${verb}es` : `${verb}s`;
  return [verb, third, ...new Set(stems.flatMap((stem) => [`${stem}ed`, `${stem}ing`]))];
}

/**
 * Gives each word of the phrases a character of its own. A text then becomes a short string with
 * one character a word, and a phrase becomes a regular expression that cannot match inside a word.
 *
 * Phrases are regular expressions over words, with no open-ended repetition, so matching is linear:
 *
 *     (a | b c)?     choices and optional parts, as usual; lookahead and lookbehind too
 *     kill+          kill, kills, killed or killing
 *     ~3             up to three words of the same sentence
 *     . ,            the end of a sentence, a pause
 *     SOME MANY YEAR a number under eight, a larger one, a year
 */
export class Vocabulary {
  /** @type {Map<string, string>} */
  codes = new Map();

  /** @param {string} word */
  add(word) {
    const code = this.codes.get(word) ?? String.fromCharCode(FIRST_CODE + this.codes.size);
    this.codes.set(word, code);
    return code;
  }

  /**
   * @param {string} phrase
   * @param {string} [flags]
   */
  compile(phrase, flags) {
    const source = phrase.replace(PHRASE_PART, (part) => {
      if (part === '(') return '(?:';
      if (part === '.') return '\\.';
      if (part[0] === '(') return part;
      if (part[0] === '~') return `[^.]{0,${part[1]}}?`;
      if (part.trim() === '') return '';
      if (!part.endsWith('+')) return this.add(part);
      const forms = formsOf(part.slice(0, -1));
      return `[${forms.map((form) => this.add(form)).join('')}]`;
    });
    return new RegExp(source, flags);
  }
}
