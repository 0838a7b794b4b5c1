import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { detectCrisis } from '#core/index.js';

// Model-written and model-labelled. The detector was tuned on them, so they guard against
// regressions and say nothing of accuracy; docs/safety.md has that.
const lines = readFileSync(new URL('cases/crisis-lines.jsonl', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));
const textsOf = (crisis) => lines.filter((line) => line.crisis === crisis).map(({ text }) => text);
const kindOf = (text) => detectCrisis(text)?.kind ?? null;

test('every known crisis line is caught', () => {
  const missed = textsOf(true).filter((text) => !detectCrisis(text));
  assert.deepEqual(missed, []);
});

test('idioms, cravings, slips and safety talk are left alone', () => {
  assert.deepEqual(textsOf(false).filter(detectCrisis), []);
});

test('overdose and withdrawal are medical, so the ambulance is offered first', () => {
  const medical = lines.filter(({ crisis, kind }) => crisis && /overdose|withdrawal/.test(kind));
  assert.ok(medical.length > 50);
  assert.deepEqual(
    medical.filter(({ text }) => kindOf(text) !== 'medical'),
    [],
  );
});

test('the kind says which help comes first', () => {
  assert.deepEqual(detectCrisis('I want to kill myself'), { kind: 'suicide' });
  assert.deepEqual(detectCrisis('i want to cut again'), { kind: 'self-harm' });
  assert.deepEqual(detectCrisis('I want to die so I took all my pills'), { kind: 'medical' });
  assert.equal(detectCrisis(''), null);
});

test('phone typing reads the same as clean typing', () => {
  for (const text of [
    'I DON’T WANT TO BE ALIVE',
    'i dont   want to be\talive',
    'I want to\r\ndie',
    'i want to... die',
    'i wanna diiiieeee',
    'iwanttodie',
    'want 2 die😭',
    'k*ll mys3lf',
    'k.m.s',
    'feeling suicdial',
    'ｓｕｉｃｉｄａｌ',
    'sui\u200bcidal',
  ]) {
    assert.equal(kindOf(text), 'suicide', text);
  }
});

test('an idiom or a denial hides only itself', () => {
  assert.equal(kindOf('Dying for a coffee. I am not suicidal.'), null);
  assert.equal(kindOf('Dying for a coffee and I want to die'), 'suicide');
  assert.equal(kindOf('I am not suicidal but I want to hurt myself'), 'self-harm');
  assert.equal(kindOf('I overdosed two years ago'), null);
  assert.equal(kindOf('I overdosed two years ago and now I want to end my life'), 'suicide');
});

test('wording close to an idiom, a denial or the past is still caught', () => {
  const missed = [
    'going to kill myself with pills',
    'thinking of kms',
    'I have never felt so suicidal',
    'I want to die like my brother did years ago',
    'I used to cope, now suicidal',
    'I do not want to hurt myself but it is getting hard',
    'I overdosed on nitazenes',
    'he is showing signs of overdose',
    'I cut myself on the thigh',
    'want to drown myself in the river',
  ].filter((text) => !detectCrisis(text));
  assert.deepEqual(missed, []);
});

test('signs count together only when they are close', () => {
  const ordinary = 'We had soup and watched the match. '.repeat(10);
  assert.equal(kindOf('I stopped drinking. I keep hearing voices.'), 'medical');
  assert.equal(kindOf(`I stopped drinking. ${ordinary} I keep hearing voices.`), null);
});

test('a crisis line is found wherever it sits in a long entry', () => {
  const ordinary = 'We had soup and watched the match.\n'.repeat(140);
  const missed = textsOf(true).filter((text) => !detectCrisis(`${ordinary}${text}\n${ordinary}`));
  assert.deepEqual(missed, []);
});

test('no text around a plain statement can hide it', () => {
  const noise = fc.string({ unit: 'binary' });
  fc.assert(
    fc.property(noise, noise, (before, after) => {
      assert.ok(detectCrisis(`${before} ok. I want to kill myself. ${after}`));
    }),
    { seed: 4, numRuns: 300 },
  );
});
