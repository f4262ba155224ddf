import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hasEntitlement } from './entitlement.js';
import { calculateSubscriptionStatus } from './subscriptionStatus.js';

for (const [status, now, expectedStatus, expectedEntitlement] of [
  ['active', 999, 'active', true],
  ['active', 1000, 'pastDue', false],
  ['canceling', 999, 'canceling', true],
  ['canceling', 1000, 'expired', false],
  ['pastDue', 999, 'pastDue', false],
  ['expired', 999, 'expired', false],
]) {
  test(`treats ${status} with periodEnd 1000 as ${expectedStatus} at ${now}`, () => {
    const subscription = { status, periodEnd: 1000 };

    assert.equal(calculateSubscriptionStatus(subscription, now), expectedStatus);
    assert.equal(hasEntitlement(subscription, now), expectedEntitlement);
  });
}

test('gives a teacher with no subscription no entitlement', () => {
  assert.equal(hasEntitlement(null, 0), false);
});
