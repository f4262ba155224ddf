import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isMinor } from './age.js';

test('is a minor on the day before the 18th birthday', () => {
  assert.equal(isMinor('2009-01-14', '2027-01-13'), true);
});

test('is an adult on the 18th birthday', () => {
  assert.equal(isMinor('2009-01-13', '2027-01-13'), false);
});

test('is a minor on 28 February when born on 29 February', () => {
  assert.equal(isMinor('2008-02-29', '2026-02-28'), true);
});

test('is an adult on 1 March when born on 29 February', () => {
  assert.equal(isMinor('2008-02-29', '2026-03-01'), false);
});
