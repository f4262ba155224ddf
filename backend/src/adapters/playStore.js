import { findPlanOfProduct, PRODUCT_IDS_BY_PLAN } from '@etudio/domain';
import { androidpublisher, auth as googleAuth } from '@googleapis/androidpublisher';

const API_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
const REQUEST_TIMEOUT_MS = 10_000;
// A malformed token, an unknown one, and one that expired more than 60 days ago.
const UNKNOWN_TOKEN_STATUS_CODES = [400, 404, 410];

const STATUSES_BY_STATE = {
  SUBSCRIPTION_STATE_PENDING: 'pending',
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  SUBSCRIPTION_STATE_CANCELED: 'canceling',
  SUBSCRIPTION_STATE_ON_HOLD: 'pastDue',
  SUBSCRIPTION_STATE_PAUSED: 'pastDue',
  SUBSCRIPTION_STATE_EXPIRED: 'expired',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'expired',
};

function convertToPurchase(playPurchase) {
  const { subscriptionState, acknowledgementState, lineItems, outOfAppPurchaseContext } = playPurchase;
  const lineItem = lineItems.find(({ productId }) => findPlanOfProduct(productId));
  if (!lineItem) return null;
  const status = STATUSES_BY_STATE[subscriptionState];
  if (!status) throw new Error(`unknown subscriptionState ${subscriptionState}`);
  // A teacher who subscribes again in the Play Store app is identified by the subscription that expired.
  const account = playPurchase.externalAccountIdentifiers ?? outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
  const isPaid = status === 'active' || status === 'canceling';
  return {
    plan: findPlanOfProduct(lineItem.productId),
    status,
    periodEnd: lineItem.expiryTime ? Date.parse(lineItem.expiryTime) : null,
    accountToken: account?.obfuscatedExternalAccountId ?? null,
    needsAcknowledgment: isPaid && acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING',
  };
}

/**
 * Returns the store adapter of docs/subscriptions.md for Google Play. A purchase id is the purchase token.
 * `auth` defaults to the function's service account, and `rootUrl` to Google's.
 */
export function createPlayStoreAdapter({
  packageName,
  rootUrl,
  auth = new googleAuth.GoogleAuth({ scopes: API_SCOPE }),
}) {
  const { purchases } = androidpublisher({ version: 'v3', auth, rootUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    readReceipt: (purchaseToken) => purchaseToken,

    readNotification({ subscriptionNotification, voidedPurchaseNotification }) {
      return (subscriptionNotification ?? voidedPurchaseNotification)?.purchaseToken ?? null;
    },

    async fetchPurchase(token) {
      try {
        const { data } = await purchases.subscriptionsv2.get({ packageName, token });
        return convertToPurchase(data);
      } catch (error) {
        if (UNKNOWN_TOKEN_STATUS_CODES.includes(error.status)) return null;
        throw error;
      }
    },

    async acknowledgePurchase({ purchaseId: token, plan }) {
      const subscriptionId = PRODUCT_IDS_BY_PLAN[plan];
      await purchases.subscriptions.acknowledge({ packageName, subscriptionId, token, requestBody: {} });
    },

    async cancelPurchase(token) {
      const requestBody = { cancellationContext: { cancellationType: 'USER_REQUESTED_STOP_RENEWALS' } };
      await purchases.subscriptionsv2.cancel({ packageName, token, requestBody });
    },
  };
}
