import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setWebSubscription } from '@etudio/backend/src/billing/setWebSubscription.js';
import { expireSubscriptions } from '@etudio/backend/src/billing/subscriptionJobs.js';
import { readSubscription } from '@etudio/backend/src/billing/subscriptionRecords.js';
import { requireSubscription } from '@etudio/backend/src/core/access.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createParent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused, createTestContext } from '../../support/testContext.js';

const PERIOD_END = Date.parse('2027-01-16T12:00:00Z');
const NOTICE_DEADLINE = Date.parse('2027-01-15T12:00:00Z');
const NEXT_PERIOD_END = Date.parse('2027-02-16T12:00:00Z');

async function createSubscriber(fields) {
  const context = createTestContext();
  const teacher = await createTeacher(context, { subscription: { periodEnd: new Date(PERIOD_END), ...fields } });
  return { context, teacher, cancelSubscription: () => callAs(context, teacher, 'cancelSubscription') };
}

test('ends at periodEnd when canceled exactly 24 hours before it', async () => {
  const { context, cancelSubscription } = await createSubscriber();
  context.setNow(NOTICE_DEADLINE);

  assertFields(await cancelSubscription(), { status: 'canceling', periodEnd: PERIOD_END, finalRenewalAt: null });
});

test('renews once more when canceled 1 ms later', async () => {
  const { context, cancelSubscription } = await createSubscriber();
  context.setNow(NOTICE_DEADLINE + 1);

  assertFields(await cancelSubscription(), {
    status: 'canceling',
    periodEnd: NEXT_PERIOD_END,
    finalRenewalAt: PERIOD_END,
  });
});

test('adds no period when a timely cancellation is repeated in the last 24 hours', async () => {
  const { context, cancelSubscription } = await createSubscriber();
  await cancelSubscription();
  context.setNow(PERIOD_END - 1);

  assertFields(await cancelSubscription(), { status: 'canceling', periodEnd: PERIOD_END });
});

test('ends a past-due subscription as soon as it is canceled', async () => {
  const { context, cancelSubscription } = await createSubscriber({ status: 'pastDue' });

  assertFields(await cancelSubscription(), { status: 'expired', periodEnd: context.getNow() });
});

test('refuses paid actions at periodEnd, before any job has run', async () => {
  const { context, teacher } = await createSubscriber({ status: 'canceling' });
  context.setNow(PERIOD_END);

  await assertRefused(requireSubscription(context, teacher.id), 'subscription-required');
});

for (const [status, now, expectedStatus] of [
  ['canceling', PERIOD_END - 1, 'canceling'],
  ['canceling', PERIOD_END, 'expired'],
  ['active', PERIOD_END, 'pastDue'],
]) {
  test(`the expiry job leaves ${status} as ${expectedStatus} ${PERIOD_END - now} ms before periodEnd`, async () => {
    const { context, teacher } = await createSubscriber({ status });

    await expireSubscriptions(context, now);

    assertFields(await readSubscription(context, teacher.id), { status: expectedStatus });
  });
}

test('records a web subscription of one period by default', async () => {
  const { context, teacher } = await createSubscriber({ status: 'expired' });

  const subscription = await setWebSubscription(context, { teacherId: teacher.id, plan: 'annual' });

  assertFields(subscription, { source: 'web', status: 'active', periodEnd: Date.parse('2028-01-13T12:00:00Z') });
});

test('records no web subscription over one that a store still bills', async () => {
  const { context, teacher } = await createSubscriber({ source: 'playStore' });

  await assert.rejects(setWebSubscription(context, { teacherId: teacher.id, plan: 'annual' }), /billed by playStore/);
});

test('records no web subscription for a parent', async () => {
  const context = createTestContext();
  const parent = await createParent(context);

  await assert.rejects(setWebSubscription(context, { teacherId: parent.id, plan: 'annual' }), /is not a teacher/);
});

test('names the invalid field of a web subscription', async () => {
  await assert.rejects(setWebSubscription(createTestContext(), { teacherId: 'teacher-1', plan: 'weekly' }), /at plan/);
});
