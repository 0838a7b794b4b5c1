import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { parseAmount } from '#core/index.js';
import { amountAsTyped, currencyOfRegion, moneySaved } from '#core/money.js';
import { readProfileForm } from '#core/profileForm.js';

test('amounts are read as people type them', () => {
  const typed = [
    ['12,50', 'en-US', '12.50'],
    ['12.50', 'de-DE', '12.50'],
    [' $12 ', 'en-US', '12'],
    ['12 eur', 'de-DE', '12'],
    ['R$ 5,5', 'pt-BR', '5.5'],
    ['12,- €', 'de-DE', '12'],
    ['1 200', 'en-US', '1200'],
    ['1\u202f200,5', 'fr-FR', '1200.5'],
    ['1’200.50', 'de-CH', '1200.50'],
    ['1,200', 'en-US', '1200'],
    ['1,200', 'de-DE', '1.200'],
    ['1.200', 'de-DE', '1200'],
    ['1.200,50', 'en-US', '1200.50'],
    ['1,20,000', 'en-IN', '120000'],
    ['0,500', 'en-US', '0.500'],
    ['.5', 'en-US', '0.5'],
    ['１２', 'ja-JP', '12'],
    ['١٢٫٥', 'ar-EG', '12.5'],
  ];
  for (const [text, locale, amount] of typed) assert.equal(parseAmount(text, locale), amount, text);
});

test('what is no amount is refused, never guessed', () => {
  for (const text of [
    '',
    '$',
    'ten',
    '-3',
    '12k',
    '1e3',
    '1,2,3',
    '10-15',
    '12 50',
    '1..2',
    '9'.repeat(99),
  ]) {
    assert.equal(parseAmount(text, 'en-US'), null, text);
  }
});

test('a stored amount survives being shown in its field and saved again', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'es-ES', 'en-IN', 'ar-EG');
  const amounts = fc.stringMatching(/^(0|[1-9]\d{0,6})(\.\d{1,3})?$/);
  fc.assert(
    fc.property(
      amounts,
      locales,
      (amount, locale) => parseAmount(amountAsTyped(amount, locale), locale) === amount,
    ),
    { seed: 3, numRuns: 500 },
  );
});

test('money saved is exact', () => {
  assert.equal(moneySaved(3, '0.1'), '0.3');
  assert.equal(moneySaved(3650, '19.99'), '72963.5');
});

test('the first currency offered follows the region', () => {
  assert.deepEqual(['GB', 'DE', 'CH', 'AQ', null].map(currencyOfRegion), [
    'GBP',
    'EUR',
    'CHF',
    'USD',
    'USD',
  ]);
});

test('a profile form reports every fault at once, and reads only the fields it holds', () => {
  const form = { label: ' ', startAt: '2030-01-01T00:00:00Z', dailyCost: 'a lot' };
  assert.throws(
    () => readProfileForm(form, 'en-US', Date.UTC(2026, 0)),
    ({ fields }) => Object.keys(fields).join() === 'label,startAt,dailyCost',
  );
  assert.deepEqual(readProfileForm({ dailyCost: '' }, 'en-US', 0), { dailyCost: null });
});
