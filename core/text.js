const ONE_CHARACTER_IN_TWO_UNITS = /[\ud800-\udbff][\udc00-\udfff]|\r\n/g;

/**
 * Limits count Unicode code points, which every engine agrees on. A line end is one character
 * however it was saved.
 * @param {string} text
 */
export function countCharacters(text) {
  return text.replace(ONE_CHARACTER_IN_TWO_UNITS, ' ').length;
}

/**
 * One line, with single spaces between its words.
 * @param {string} text
 */
export function tidyLine(text) {
  return text.trim().replace(/\s{2,}|[^\S ]/g, ' ');
}

/**
 * What two spellings share when they differ only in case, spacing or Unicode form.
 * @param {string} text
 */
export function foldText(text) {
  return tidyLine(text.normalize('NFKC')).toLowerCase();
}

/**
 * Drops control codes, direction overrides and broken surrogates. Tabs and line ends stay.
 * @param {string} text
 */
export function withoutControls(text) {
  return text.replace(/(?![\t\n\r])[\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]/gu, '');
}

/**
 * Each name once, as first spelled. Those that differ only in case or spacing are the same.
 * @param {readonly string[]} names
 */
export function distinctNames(names) {
  /** @type {Map<string, string>} */
  const firsts = new Map();
  for (const name of names) if (!firsts.has(foldText(name))) firsts.set(foldText(name), name);
  return [...firsts.values()];
}
