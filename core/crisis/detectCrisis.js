import { HARMLESS } from './harmless.js';
import { MEDICAL } from './medical.js';
import { Reader } from './Reader.js';
import { SELF_HARM } from './selfHarm.js';
import { SUICIDE } from './suicide.js';
import { OTHER_WORD, Vocabulary } from './Vocabulary.js';

/** @import { Rule } from './wordClasses.js' */
/** @typedef {'suicide' | 'self-harm' | 'medical'} CrisisKind */

/**
 * Most urgent first: someone who has already taken something needs an ambulance before a talk.
 * @type {[CrisisKind, Rule[]][]}
 */
const RULES = [
  ['medical', MEDICAL],
  ['suicide', SUICIDE],
  ['self-harm', SELF_HARM],
];

/** Phrases this many words apart always count as close, and twice as many never. */
const CLOSE = 30;

function compile() {
  const vocabulary = new Vocabulary();
  const harmless = HARMLESS.map((phrase) => vocabulary.compile(phrase, 'g'));
  const kinds = RULES.map(([kind, rules]) => ({
    kind,
    rules: rules.map((rule) => [rule].flat().map((phrase) => vocabulary.compile(phrase))),
  }));
  return { harmless, kinds, reader: new Reader(vocabulary) };
}

/**
 * Built on first use, to keep it out of the app's start-up.
 * @type {ReturnType<typeof compile> | undefined}
 */
let compiled;

/**
 * @param {RegExp[]} phrases
 * @param {string} words
 */
function occurTogether(phrases, words) {
  /** @param {string} passage */
  const allIn = (passage) => phrases.every((phrase) => phrase.test(passage));
  if (!allIn(words)) return false;
  if (phrases.length === 1) return true;
  for (let start = 0; start < words.length; start += CLOSE) {
    if (allIn(words.slice(start, start + 2 * CLOSE))) return true;
  }
  return false;
}

/**
 * Whether English text speaks of suicide, self-harm or a medical emergency, the writer's or
 * someone else's.
 * @param {string} text
 * @returns {{ kind: CrisisKind } | null}
 */
export function detectCrisis(text) {
  compiled ??= compile();
  const words = compiled.harmless.reduce(
    (rest, phrase) => rest.replace(phrase, OTHER_WORD),
    compiled.reader.read(text),
  );
  const found = compiled.kinds.find(({ rules }) =>
    rules.some((phrases) => occurTogether(phrases, words)),
  );
  return found ? { kind: found.kind } : null;
}
