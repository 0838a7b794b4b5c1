import { GOODBYES } from './phrases/goodbyes.js';
import { HARMLESS } from './phrases/harmless.js';
import { HOPELESSNESS } from './phrases/hopelessness.js';
import { OVERDOSE } from './phrases/overdose.js';
import { SELF_HARM } from './phrases/selfHarm.js';
import { SUICIDE } from './phrases/suicide.js';
import { WARNING_SIGNS } from './phrases/warningSigns.js';
import { WITHDRAWAL } from './phrases/withdrawal.js';
import { Reader } from './Reader.js';
import { OTHER_WORD, Vocabulary } from './Vocabulary.js';

/** @import { Rule } from './phrases/wordClasses.js' */
/** @typedef {'suicide' | 'self-harm' | 'medical'} CrisisKind */

/**
 * Most urgent first: someone who has already taken something needs an ambulance before a talk.
 * @type {[CrisisKind, Rule[]][]}
 */
const RULES = [
  ['medical', [...OVERDOSE, ...WITHDRAWAL]],
  ['suicide', [...SUICIDE, ...GOODBYES, ...HOPELESSNESS, WARNING_SIGNS]],
  ['self-harm', SELF_HARM],
];

/** Phrases this many words apart always count as close, and twice as many never. */
const CLOSE = 20;

/**
 * @param {Rule} rule
 * @param {Vocabulary} vocabulary
 */
function compileRule(rule, vocabulary) {
  const needsAll = typeof rule === 'string' || Array.isArray(rule);
  const phrases = (needsAll ? [rule].flat() : rule.anyTwo).map((text) => vocabulary.compile(text));
  return { phrases, needed: needsAll ? phrases.length : 2 };
}

function compile() {
  const vocabulary = new Vocabulary();
  const harmless = HARMLESS.map((phrase) => vocabulary.compile(phrase, 'g'));
  const kinds = RULES.map(([kind, rules]) => ({
    kind,
    rules: rules.map((rule) => compileRule(rule, vocabulary)),
  }));
  return { harmless, kinds, reader: new Reader(vocabulary) };
}

/**
 * Built on first use, to keep it out of the app's start-up.
 * @type {ReturnType<typeof compile> | undefined}
 */
let compiled;

/**
 * The phrases that occur in the words, or null when too few do.
 * @param {RegExp[]} phrases
 * @param {number} needed
 * @param {string} words
 */
function enoughOf(phrases, needed, words) {
  const present = [];
  let spare = phrases.length - needed;
  for (const phrase of phrases) {
    if (phrase.test(words)) present.push(phrase);
    else if (spare-- === 0) return null;
  }
  return present;
}

/**
 * @param {ReturnType<typeof compileRule>} rule
 * @param {string} words
 */
function holds({ phrases, needed }, words) {
  const present = enoughOf(phrases, needed, words);
  if (!present || needed === 1) return present !== null;
  for (let start = 0; start < words.length; start += CLOSE) {
    if (enoughOf(present, needed, words.slice(start, start + 2 * CLOSE))) return true;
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
  const found = compiled.kinds.find(({ rules }) => rules.some((rule) => holds(rule, words)));
  return found ? { kind: found.kind } : null;
}
