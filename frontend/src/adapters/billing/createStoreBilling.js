import { hasEntitlement, PRODUCT_IDS_BY_PLAN } from '@etudio/domain';
import { fetchRecord, watchQuery } from '../../api/documentService';
import {
  cancelSubscription,
  preparePurchase,
  querySubscription,
  refreshSubscription,
  verifyPurchase,
} from '../../api/subscriptionService';
import { createAppError, isRefusal } from '../../utils/errors';

const REASONS_BY_MODULE_CODE = {
  ERR_PURCHASE_CANCELED: 'purchase-canceled',
  ERR_PURCHASE_DECLINED: 'purchase-declined',
  ERR_PURCHASE_PENDING: 'purchase-pending',
};

function requireEntitlement(subscription, reason) {
  if (hasEntitlement(subscription, Date.now())) return subscription;
  throw createAppError(reason, `status must be active or canceling, received ${subscription?.status}`);
}

/**
 * Returns the Billing of one teacher. `storeModule` is the native module of docs/subscriptions.md, or null in a build
 * without it. No method sends a status to the server, which asks the store.
 */
export default function createStoreBilling({ client, teacherId, storeModule, openStorePage }) {
  function requireStoreModule() {
    if (!storeModule) throw createAppError('purchase-unavailable', 'this build has no EtudioStore native module');
  }

  async function fetchPrices() {
    const { monthly, annual } = PRODUCT_IDS_BY_PLAN;
    const pricesByProductId = await storeModule.getPrices([monthly, annual]);
    return { monthly: pricesByProductId[monthly], annual: pricesByProductId[annual] };
  }

  async function showPurchaseSheet(plan, accountToken) {
    try {
      return await storeModule.purchase(PRODUCT_IDS_BY_PLAN[plan], accountToken);
    } catch (error) {
      throw createAppError(REASONS_BY_MODULE_CODE[error.code] ?? 'purchase-failed', error.message);
    }
  }

  async function submitReceipt(receipt) {
    try {
      const subscription = await verifyPurchase(client, storeModule.source, receipt);
      await storeModule.finishPurchase(receipt);
      return subscription;
    } catch (error) {
      // The teacher has paid by now, so a general "try again" would invite a second purchase.
      throw isRefusal(error) ? error : createAppError('purchase-unconfirmed', error.message);
    }
  }

  return {
    /** Returns `{ subscription, prices }`, fresh from the store. `prices` is null when the store gives none. */
    async getPlan() {
      const [subscription, prices] = await Promise.all([
        refreshSubscription(client),
        storeModule ? fetchPrices().catch(() => null) : null,
      ]);
      return { subscription, prices };
    },

    async purchase(plan) {
      requireStoreModule();
      const { accountToken } = await preparePurchase(client, storeModule.source);
      const receipt = await showPurchaseSheet(plan, accountToken);
      return requireEntitlement(await submitReceipt(receipt), 'purchase-failed');
    },

    async restore() {
      requireStoreModule();
      const receipt = await storeModule.findReceipt();
      return requireEntitlement(receipt && (await submitReceipt(receipt)), 'nothing-to-restore');
    },

    /** Only the customer can cancel at Apple, so there it opens Apple's page; call `getPlan` when they return. */
    async cancel() {
      const subscription = await fetchRecord(client, querySubscription(teacherId));
      if (subscription?.source === 'appStore') await openStorePage('appStore');
      else await cancelSubscription(client);
    },

    /** Calls `onChange(subscription)` each time the server changes the status. Returns an unsubscribe. */
    onStatusChange(onChange) {
      let previousStatus;
      return watchQuery(client, querySubscription(teacherId), {
        onData(subscription) {
          const status = subscription?.status ?? 'none';
          if (previousStatus && status !== previousStatus) onChange(subscription);
          previousStatus = status;
        },
      });
    },
  };
}
