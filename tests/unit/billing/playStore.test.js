import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields } from '../../support/assertFields.js';
import { startMockPlayStore } from '../../support/mockPlayStore.js';

const PURCHASES_PATH = '/androidpublisher/v3/applications/test.etudio.app/purchases';
const ACCOUNT = { obfuscatedExternalAccountId: 'account-1' };

async function fetchPurchase(t, fields) {
  const { store } = await startMockPlayStore(t, fields);
  return store.fetchPurchase('token-1');
}

test('reads the plan, period and buyer of a new subscription', async (t) => {
  assert.deepEqual(await fetchPurchase(t, { externalAccountIdentifiers: ACCOUNT }), {
    plan: 'monthly',
    status: 'active',
    periodEnd: Date.parse('2027-02-13T12:00:00Z'),
    accountToken: 'account-1',
    needsAcknowledgment: true,
  });
});

test('requests the purchase token with its credentials', async (t) => {
  const { store, requests } = await startMockPlayStore(t);

  await store.fetchPurchase('token-1');

  assert.equal(requests[0].url, `${PURCHASES_PATH}/subscriptionsv2/tokens/token-1`);
  assert.equal(requests[0].headers.authorization, 'Bearer access-token-1');
});

for (const [subscriptionState, expectedStatus] of [
  ['SUBSCRIPTION_STATE_IN_GRACE_PERIOD', 'active'],
  ['SUBSCRIPTION_STATE_CANCELED', 'canceling'],
  ['SUBSCRIPTION_STATE_ON_HOLD', 'pastDue'],
  ['SUBSCRIPTION_STATE_PAUSED', 'pastDue'],
  ['SUBSCRIPTION_STATE_EXPIRED', 'expired'],
]) {
  test(`reports ${subscriptionState} as ${expectedStatus}`, async (t) => {
    assertFields(await fetchPurchase(t, { subscriptionState }), { status: expectedStatus });
  });
}

test('needs no acknowledgment before the payment arrives', async (t) => {
  const fields = { subscriptionState: 'SUBSCRIPTION_STATE_PENDING', lineItems: [{ productId: 'etudio_monthly' }] };

  assertFields(await fetchPurchase(t, fields), { status: 'pending', needsAcknowledgment: false });
});

test('identifies the buyer who subscribed again in the Play Store app', async (t) => {
  const purchase = await fetchPurchase(t, { outOfAppPurchaseContext: { expiredExternalAccountIdentifiers: ACCOUNT } });

  assert.equal(purchase.accountToken, 'account-1');
});

test('ignores a product that is not a plan', async (t) => {
  assert.equal(await fetchPurchase(t, { lineItems: [{ productId: 'sticker_pack' }] }), null);
});

test('returns null for a token that Play has dropped', async (t) => {
  const { store, errorStatuses } = await startMockPlayStore(t);
  errorStatuses.get = 410;

  assert.equal(await store.fetchPurchase('token-1'), null);
});

test('rejects when the service account lacks permission', async (t) => {
  const { store, errorStatuses } = await startMockPlayStore(t);
  errorStatuses.get = 403;

  await assert.rejects(store.fetchPurchase('token-1'), { status: 403 });
});

test('acknowledges a purchase under its product id', async (t) => {
  const { store, requests } = await startMockPlayStore(t);

  await store.acknowledgePurchase({ purchaseId: 'token-1', plan: 'annual' });

  assertFields(requests[0], {
    method: 'POST',
    url: `${PURCHASES_PATH}/subscriptions/etudio_annual/tokens/token-1:acknowledge`,
  });
});

test("cancels a renewal as the user's request, which the user can undo", async (t) => {
  const { store, requests } = await startMockPlayStore(t);

  await store.cancelPurchase('token-1');

  assertFields(requests[0], {
    url: `${PURCHASES_PATH}/subscriptionsv2/tokens/token-1:cancel`,
    body: { cancellationContext: { cancellationType: 'USER_REQUESTED_STOP_RENEWALS' } },
  });
});

for (const [notification, expectedPurchaseId] of [
  [{ subscriptionNotification: { notificationType: 2, purchaseToken: 'token-1' } }, 'token-1'],
  [{ voidedPurchaseNotification: { purchaseToken: 'token-2' } }, 'token-2'],
  [{ testNotification: { version: '1.0' } }, null],
]) {
  test(`reads ${expectedPurchaseId} from a ${Object.keys(notification)}`, async (t) => {
    const { store } = await startMockPlayStore(t);

    assert.equal(store.readNotification(notification), expectedPurchaseId);
  });
}
