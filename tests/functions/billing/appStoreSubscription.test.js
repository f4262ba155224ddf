import { test } from 'node:test';
import { handleStoreNotification } from '@etudio/backend/src/billing/handleStoreNotification.js';
import { assertFields } from '../../support/assertFields.js';
import { signNotification, signTransaction, startMockAppStore } from '../../support/mockAppStore.js';
import { assertRefused, createTestContext } from '../../support/testContext.js';
import { createBuyer } from './createBuyer.js';

async function subscribeNewTeacher(context, appleState) {
  const buyer = await createBuyer(context);
  appleState.transaction = { appAccountToken: buyer.accountToken };
  await buyer.callOperation('verifyPurchase', { source: 'appStore', receipt: await signTransaction() });
  return buyer;
}

async function createVerifiedPurchase(t) {
  const { store, state: appleState } = await startMockAppStore(t);
  const context = createTestContext({ stores: { appStore: store } });
  return { appleState, context, buyer: await subscribeNewTeacher(context, appleState) };
}

test('writes the subscription that Apple reports', async (t) => {
  const { buyer } = await createVerifiedPurchase(t);

  assertFields(await buyer.readSubscription(), { source: 'appStore', plan: 'monthly', status: 'active' });
});

test('refuses an unsigned receipt', async (t) => {
  const { buyer } = await createVerifiedPurchase(t);

  await assertRefused(
    buyer.callOperation('verifyPurchase', { source: 'appStore', receipt: '1000' }),
    'purchase-invalid',
  );
});

test("leaves the cancellation to Apple's page", async (t) => {
  const { buyer } = await createVerifiedPurchase(t);

  await assertRefused(buyer.callOperation('cancelSubscription'), 'cancel-in-app-store');
});

test("finds a cancellation made on Apple's page", async (t) => {
  const { appleState, buyer } = await createVerifiedPurchase(t);
  appleState.renewal = { autoRenewStatus: 0 };

  assertFields(await buyer.callOperation('refreshSubscription'), { status: 'canceling' });
});

test('takes the status from the API, not from a replayed notification', async (t) => {
  const { appleState, context, buyer } = await createVerifiedPurchase(t);
  const notification = await signNotification('DID_RENEW', { signedTransactionInfo: await signTransaction() });
  appleState.status = 5;

  await handleStoreNotification(context, 'appStore', notification);

  assertFields(await buyer.readSubscription(), { status: 'expired' });
});

test('leaves the status unchanged when Apple is down', async (t) => {
  const { appleState, buyer } = await createVerifiedPurchase(t);
  appleState.failure = { status: 500 };

  await assertRefused(buyer.callOperation('refreshSubscription'), 'store-unavailable');
  assertFields(await buyer.readSubscription(), { status: 'active' });
});

test('moves the purchase when a second teacher subscribes with the same Apple Account', async (t) => {
  const { appleState, context, buyer } = await createVerifiedPurchase(t);

  const secondBuyer = await subscribeNewTeacher(context, appleState);

  assertFields(await secondBuyer.readSubscription(), { status: 'active' });
  assertFields(await buyer.callOperation('refreshSubscription'), { status: 'expired' });
});
