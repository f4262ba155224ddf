import assert from 'node:assert/strict';
import { test } from 'node:test';
import { jwtVerify } from 'jose';
import { assertFields } from '../../support/assertFields.js';
import {
  APP_STORE_API_KEY,
  createSigningChain,
  signNotification,
  signTransaction,
  startMockAppStore,
} from '../../support/mockAppStore.js';

const PURCHASE_ID = 'Production/1000';

async function fetchPurchase(t, state) {
  const { store } = await startMockAppStore(t, state);
  return store.fetchPurchase(PURCHASE_ID);
}

test('reads the plan, period and buyer of an active subscription', async (t) => {
  const purchase = await fetchPurchase(t, {
    transaction: { productId: 'etudio_annual', appAccountToken: 'account-1' },
  });

  assert.deepEqual(purchase, {
    plan: 'annual',
    status: 'active',
    periodEnd: Date.parse('2027-02-13T12:00:00Z'),
    accountToken: 'account-1',
    needsAcknowledgment: false,
  });
});

test('signs the request with the API key', async (t) => {
  const { store, requests } = await startMockAppStore(t);

  await store.fetchPurchase(PURCHASE_ID);

  const token = requests[0].headers.authorization.replace('Bearer ', '');
  const { payload, protectedHeader } = await jwtVerify(token, APP_STORE_API_KEY.certificate.publicKey);
  assert.equal(protectedHeader.kid, 'key-1');
  assertFields(payload, { iss: 'issuer-1', aud: 'appstoreconnect-v1', bid: 'test.etudio.app' });
});

for (const [description, state, expectedStatus] of [
  ['renewal turned off', { status: 1, renewal: { autoRenewStatus: 0 } }, 'canceling'],
  ['an ended period', { status: 2 }, 'expired'],
  ['billing retry', { status: 3 }, 'pastDue'],
  ['a cancellation during billing retry', { status: 3, renewal: { autoRenewStatus: 0 } }, 'expired'],
  ['a refund', { status: 5 }, 'expired'],
]) {
  test(`reports ${description} as ${expectedStatus}`, async (t) => {
    assertFields(await fetchPurchase(t, state), { status: expectedStatus });
  });
}

test('keeps access until the end of a billing grace period', async (t) => {
  const purchase = await fetchPurchase(t, { status: 4, renewal: { gracePeriodExpiresDate: 1_900_000_000_000 } });

  assertFields(purchase, { status: 'active', periodEnd: 1_900_000_000_000 });
});

test('ignores a product that is not a plan', async (t) => {
  assert.equal(await fetchPurchase(t, { transaction: { productId: 'sticker_pack' } }), null);
});

test('rejects when the API fails', async (t) => {
  await assert.rejects(fetchPurchase(t, { failure: { status: 500, body: { errorCode: 5000001 } } }), /500.*5000001/);
});

test('reads the purchase id of a signed transaction', async (t) => {
  const { store } = await startMockAppStore(t);

  assert.equal(await store.readReceipt(await signTransaction()), PURCHASE_ID);
});

for (const [description, createReceipt] of [
  ['a bare transaction id', () => '1000'],
  ['a transaction that Apple did not sign', () => signTransaction({}, createSigningChain())],
  ["another app's transaction", () => signTransaction({ bundleId: 'test.other.app' })],
  ['a sandbox transaction', () => signTransaction({ environment: 'Sandbox' })],
]) {
  test(`reads no purchase id from ${description}`, async (t) => {
    const { store } = await startMockAppStore(t);

    assert.equal(await store.readReceipt(await createReceipt()), null);
  });
}

test('fetches a sandbox purchase from the sandbox API when the server allows it', async (t) => {
  const sandbox = { environment: 'Sandbox' };
  const { store, requests } = await startMockAppStore(
    t,
    { transaction: sandbox, renewal: sandbox },
    { allowsSandbox: true },
  );

  await store.fetchPurchase(await store.readReceipt(await signTransaction(sandbox)));

  assert.equal(requests[0].url, '/sandbox/inApps/v1/subscriptions/1000');
});

test('reads the purchase id of a notification', async (t) => {
  const { store } = await startMockAppStore(t);
  const notification = await signNotification('DID_RENEW', { signedTransactionInfo: await signTransaction() });

  assert.equal(await store.readNotification(notification), PURCHASE_ID);
});

for (const [description, createBody] of [
  ['a test notification', () => signNotification('TEST')],
  ['an unsigned notification', () => ({ signedPayload: 'text' })],
  ['a request with no body', () => undefined],
]) {
  test(`ignores ${description}`, async (t) => {
    const { store } = await startMockAppStore(t);

    assert.equal(await store.readNotification(await createBody()), null);
  });
}
