import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deleteBillingRecords } from '@etudio/backend/src/billing/deleteBillingRecords.js';
import { handleStoreNotification } from '@etudio/backend/src/billing/handleStoreNotification.js';
import { expireSubscriptions, retryAcknowledgments } from '@etudio/backend/src/billing/subscriptionJobs.js';
import { assertFields } from '../../support/assertFields.js';
import { startMockPlayStore } from '../../support/mockPlayStore.js';
import { assertRefused, createTestContext, TEST_NOW } from '../../support/testContext.js';
import { createBuyer } from './createBuyer.js';

const RECEIPT = { source: 'playStore', receipt: 'token-1' };
const PERIOD_END = Date.parse('2027-02-13T12:00:00Z');

async function createUnverifiedPurchase(t, subscription) {
  const play = await startMockPlayStore(t);
  const context = createTestContext({ stores: { playStore: play.store } });
  const buyer = await createBuyer(context, subscription);
  play.purchase.externalAccountIdentifiers = { obfuscatedExternalAccountId: buyer.accountToken };
  return { play, context, buyer };
}

async function createVerifiedPurchase(t) {
  const fixture = await createUnverifiedPurchase(t);
  await fixture.buyer.callOperation('verifyPurchase', RECEIPT);
  return fixture;
}

function deliverNotification(context) {
  return handleStoreNotification(context, 'playStore', { subscriptionNotification: { purchaseToken: 'token-1' } });
}

test('writes the subscription that Play reports', async (t) => {
  const { buyer } = await createVerifiedPurchase(t);

  assertFields(await buyer.readSubscription(), {
    source: 'playStore',
    plan: 'monthly',
    status: 'active',
    periodEnd: PERIOD_END,
  });
});

test('acknowledges a verified purchase', async (t) => {
  const { play } = await createVerifiedPurchase(t);

  assert.equal(play.purchase.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('repeats an acknowledgment that failed', async (t) => {
  const { play, context, buyer } = await createUnverifiedPurchase(t);
  play.errorStatuses.acknowledge = 503;
  await buyer.callOperation('verifyPurchase', RECEIPT);
  delete play.errorStatuses.acknowledge;

  await retryAcknowledgments(context);

  assert.equal(play.purchase.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED');
});

test('completes a purchase from its notification when the app closed after paying', async (t) => {
  const { context, buyer } = await createUnverifiedPurchase(t);

  await deliverNotification(context);

  assertFields(await buyer.readSubscription(), { status: 'active' });
});

test("refuses another teacher's receipt, also before its buyer presents it", async (t) => {
  const { context } = await createUnverifiedPurchase(t);
  const otherTeacher = await createBuyer(context);

  await assertRefused(otherTeacher.callOperation('verifyPurchase', RECEIPT), 'purchase-taken');
});

test('binds a purchase with no account token to one of two simultaneous claimants', async (t) => {
  const { play, context, buyer } = await createUnverifiedPurchase(t);
  delete play.purchase.externalAccountIdentifiers;
  const claimants = [buyer, await createBuyer(context)];

  await Promise.allSettled(claimants.map((claimant) => claimant.callOperation('verifyPurchase', RECEIPT)));

  const subscriptions = await Promise.all(claimants.map((claimant) => claimant.readSubscription()));
  assert.equal(subscriptions.filter(Boolean).length, 1);
});

test('refuses a purchase whose payment is pending', async (t) => {
  const { play, buyer } = await createUnverifiedPurchase(t);
  play.purchase.subscriptionState = 'SUBSCRIPTION_STATE_PENDING';

  await assertRefused(buyer.callOperation('verifyPurchase', RECEIPT), 'purchase-pending');
  assert.equal(await buyer.readSubscription(), null);
});

test('refuses a receipt that Play does not know', async (t) => {
  const { play, buyer } = await createUnverifiedPurchase(t);
  play.errorStatuses.get = 400;

  await assertRefused(buyer.callOperation('verifyPurchase', RECEIPT), 'purchase-invalid');
});

test('keeps a longer web subscription, and leaves the second purchase for Play to refund', async (t) => {
  const { play, context, buyer } = await createUnverifiedPurchase(t, { periodEnd: new Date('2027-12-01') });

  await deliverNotification(context);

  assertFields(await buyer.readSubscription(), { source: 'web' });
  assert.equal(play.purchase.acknowledgementState, 'ACKNOWLEDGEMENT_STATE_PENDING');
});

test('cancels through Play', async (t) => {
  const { buyer } = await createVerifiedPurchase(t);

  assertFields(await buyer.callOperation('cancelSubscription'), { status: 'canceling', periodEnd: PERIOD_END });
});

test('leaves the status unchanged when Play fails to cancel', async (t) => {
  const { play, buyer } = await createVerifiedPurchase(t);
  play.errorStatuses.cancel = 503;

  await assertRefused(buyer.callOperation('cancelSubscription'), 'store-unavailable');
  assertFields(await buyer.readSubscription(), { status: 'active' });
});

test('marks a failed renewal past due', async (t) => {
  const { play, context, buyer } = await createVerifiedPurchase(t);
  play.purchase.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';

  await deliverNotification(context);

  assertFields(await buyer.readSubscription(), { status: 'pastDue' });
});

test('ignores an answer that was requested before the stored one', async (t) => {
  const { play, context, buyer } = await createVerifiedPurchase(t);
  play.purchase.subscriptionState = 'SUBSCRIPTION_STATE_ON_HOLD';
  context.setNow(TEST_NOW - 1);

  await deliverNotification(context);

  assertFields(await buyer.readSubscription(), { status: 'active' });
});

test('finds a renewal whose notification was lost', async (t) => {
  const { play, context, buyer } = await createVerifiedPurchase(t);
  play.purchase.lineItems = [{ productId: 'etudio_monthly', expiryTime: '2027-03-13T12:00:00Z' }];
  context.setNow(PERIOD_END);

  await expireSubscriptions(context, PERIOD_END);

  assertFields(await buyer.readSubscription(), { status: 'active', periodEnd: Date.parse('2027-03-13T12:00:00Z') });
});

test('expires a lapsed subscription that Play has dropped', async (t) => {
  const { play, context, buyer } = await createVerifiedPurchase(t);
  play.errorStatuses.get = 410;
  context.setNow(Date.parse('2027-06-01'));

  assertFields(await buyer.callOperation('refreshSubscription'), { status: 'expired', periodEnd: PERIOD_END });
});

test("stops the renewal before it deletes a teacher's billing records", async (t) => {
  const { play, context, buyer } = await createVerifiedPurchase(t);

  await deleteBillingRecords(context, buyer.id);

  assert.equal(play.purchase.subscriptionState, 'SUBSCRIPTION_STATE_CANCELED');
  assert.equal(await buyer.readSubscription(), null);
});
