import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isPremium } from '#core/premium.js';

const NOW = '2030-03-01T00:00:00.000Z';
const LATER = '2030-03-01T00:00:00.001Z';

test('premium is an active subscription, or a grant that has not ended', () => {
  for (const [storeActive, manualGrant, manualGrantUntil, expected] of [
    [false, false, null, false],
    [false, false, LATER, false],
    [false, true, null, true],
    [false, true, LATER, true],
    [false, true, NOW, false],
    [true, false, null, true],
    [true, true, NOW, true],
  ]) {
    const entitlement = { storeActive, manualGrant, manualGrantUntil };
    assert.equal(isPremium(entitlement, NOW), expected, JSON.stringify(entitlement));
  }
});
