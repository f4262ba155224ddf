import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addBillingPeriod, calculateCancellation } from './billingPeriods.js';

const PERIOD_END = Date.parse('2027-02-20T09:30:00Z');
const NOTICE_DEADLINE = Date.parse('2027-02-19T09:30:00Z');

for (const [plan, start, expectedEnd] of [
  ['monthly', '2027-01-13T12:00:00Z', '2027-02-13T12:00:00Z'],
  ['monthly', '2027-01-31T23:30:00Z', '2027-02-28T23:30:00Z'],
  ['monthly', '2027-03-01T00:30:00Z', '2027-04-01T00:30:00Z'],
  ['annual', '2028-02-29T12:00:00Z', '2029-02-28T12:00:00Z'],
]) {
  test(`ends the ${plan} period that starts at ${start} at ${expectedEnd}`, () => {
    assert.equal(addBillingPeriod(Date.parse(start), plan), Date.parse(expectedEnd));
  });
}

test('stops the renewal when canceled exactly 24 hours before periodEnd', () => {
  assert.deepEqual(calculateCancellation({ plan: 'monthly', periodEnd: PERIOD_END }, NOTICE_DEADLINE), {
    status: 'canceling',
    periodEnd: PERIOD_END,
    finalRenewalAt: null,
  });
});

test('renews once more when canceled 1 ms later', () => {
  assert.deepEqual(calculateCancellation({ plan: 'annual', periodEnd: PERIOD_END }, NOTICE_DEADLINE + 1), {
    status: 'canceling',
    periodEnd: Date.parse('2028-02-20T09:30:00Z'),
    finalRenewalAt: PERIOD_END,
  });
});
