// Plays the subscription endpoints of the Google Play Developer API.
import { createPlayStoreAdapter } from '@etudio/backend/src/adapters/playStore.js';
import { auth as googleAuth } from '@googleapis/androidpublisher';
import { startMockServer } from './mockServer.js';

const ACTIVE_PURCHASE = {
  kind: 'androidpublisher#subscriptionPurchaseV2',
  subscriptionState: 'SUBSCRIPTION_STATE_ACTIVE',
  acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
  lineItems: [{ productId: 'etudio_monthly', expiryTime: '2027-02-13T12:00:00Z' }],
};

/**
 * Returns the production adapter on a mock that answers every token with `purchase`, which a test may change.
 * `errorStatuses` makes `get`, `acknowledge` or `cancel` fail with an HTTP status.
 */
export async function startMockPlayStore(t, fields) {
  const purchase = { ...ACTIVE_PURCHASE, ...fields };
  const errorStatuses = {};

  const { url, requests } = await startMockServer(t, (request) => {
    const operation = request.url.split(':')[1] ?? 'get';
    const status = errorStatuses[operation];
    if (status) return { status, body: { error: { code: status, message: `${operation} failed` } } };
    if (operation === 'acknowledge') purchase.acknowledgementState = 'ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED';
    if (operation === 'cancel') purchase.subscriptionState = 'SUBSCRIPTION_STATE_CANCELED';
    return { body: operation === 'get' ? purchase : {} };
  });

  const auth = new googleAuth.OAuth2();
  auth.setCredentials({ access_token: 'access-token-1' });
  const store = createPlayStoreAdapter({ packageName: 'test.etudio.app', rootUrl: url, auth });
  return { store, requests, purchase, errorStatuses };
}
