import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { assertRefused, createTestContext } from '../../support/testContext.js';

const context = createTestContext({ stores: { playStore: {} } });
const TEACHER = { id: 'teacher-1', role: 'teacher' };

const INPUTS_BY_OPERATION = {
  preparePurchase: { source: 'playStore' },
  verifyPurchase: { source: 'playStore', receipt: 'token-1' },
  refreshSubscription: {},
  cancelSubscription: {},
};

for (const [operation, input] of Object.entries(INPUTS_BY_OPERATION)) {
  test(`${operation} refuses a signed-out caller`, () =>
    assertRefused(callAs(context, null, operation, input), 'signed-out'));

  for (const role of ['student', 'parent', undefined]) {
    test(`${operation} refuses the role ${role}`, () =>
      assertRefused(callAs(context, { id: 'user-1', role }, operation, input), 'wrong-role'));
  }

  test(`${operation} refuses a status as its input`, () =>
    assertRefused(callAs(context, TEACHER, operation, { status: 'active' }), 'invalid-input'));
}

for (const [description, receipt] of [
  ['an empty receipt', ''],
  ['a receipt with a path', '../orders'],
  ['an oversized receipt', 'a'.repeat(20_001)],
]) {
  test(`verifyPurchase refuses ${description}`, () =>
    assertRefused(callAs(context, TEACHER, 'verifyPurchase', { source: 'playStore', receipt }), 'invalid-input'));
}

test('preparePurchase refuses a store that the server cannot verify', () =>
  assertRefused(callAs(context, TEACHER, 'preparePurchase', { source: 'appStore' }), 'purchase-unavailable'));

for (const status of ['active', 'canceling', 'pastDue']) {
  test(`preparePurchase refuses a teacher whose subscription is ${status}`, async () => {
    const teacher = await createTeacher(context, { subscription: { status } });

    await assertRefused(callAs(context, teacher, 'preparePurchase', { source: 'playStore' }), 'already-subscribed');
  });
}

test('preparePurchase gives a lapsed teacher the same account token each time', async () => {
  const teacher = await createTeacher(context, { subscription: { status: 'expired' } });
  const preparePurchase = () => callAs(context, teacher, 'preparePurchase', { source: 'playStore' });

  const { accountToken } = await preparePurchase();

  assert.match(accountToken, /^[\da-f-]{36}$/);
  assert.deepEqual(await preparePurchase(), { accountToken });
});

test('cancelSubscription refuses a teacher with no subscription', () =>
  assertRefused(callAs(context, TEACHER, 'cancelSubscription'), 'no-subscription'));
