import { handleStoreNotification } from '@etudio/backend/src/billing/handleStoreNotification.js';
import { ensureAccountToken } from '@etudio/backend/src/billing/preparePurchase.js';
import { setWebSubscription } from '@etudio/backend/src/billing/setWebSubscription.js';
import { readSubscription } from '@etudio/backend/src/billing/subscriptionRecords.js';
import { addBillingPeriod, isStoreSubscription } from '@etudio/domain';

/** What the fake store can be set to do for a teacher. `errorCode` is what the purchase sheet then rejects with. */
export const STORE_BEHAVIORS = {
  succeed: { label: 'Succeeds' },
  dismiss: { label: 'Customer closes the sheet', errorCode: 'ERR_PURCHASE_CANCELED' },
  decline: { label: 'Refuses the payment', errorCode: 'ERR_PURCHASE_DECLINED' },
  defer: { label: 'Waits for the payment', errorCode: 'ERR_PURCHASE_PENDING' },
  fail: { label: 'Fails on the phone', errorCode: 'ERR_PURCHASE_FAILED' },
  outage: { label: 'Charges, but its API is down' },
};

export async function setStoreBehavior(context, teacherId, behavior) {
  context.stores.playStore.updateCustomer(await ensureAccountToken(context, teacherId), { behavior });
}

/** Does what the purchase sheet does. Returns `{ receipt }` or `{ errorCode }`. */
export function sellPlan({ stores, getNow }, { accountToken, plan }) {
  const { errorCode } = STORE_BEHAVIORS[stores.playStore.readCustomer(accountToken).behavior];
  if (errorCode) return { errorCode };
  const periodEnd = addBillingPeriod(getNow(), plan);
  stores.playStore.updatePurchase(accountToken, { plan, status: 'active', periodEnd, needsAcknowledgment: true });
  return { receipt: accountToken };
}

/** Reports `{ status, periodEnd }` as the subscription's source would, so production code writes the document. */
export async function reportStatus(context, teacherId, changes) {
  const subscription = await readSubscription(context, teacherId);
  if (!isStoreSubscription(subscription)) {
    await setWebSubscription(context, { teacherId, plan: subscription?.plan ?? 'monthly', ...changes });
    return;
  }
  const purchaseId = await ensureAccountToken(context, teacherId);
  context.stores[subscription.source].updatePurchase(purchaseId, changes);
  await handleStoreNotification(context, subscription.source, { purchaseId });
}
