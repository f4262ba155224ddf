import { calculateCancellation, calculateSubscriptionStatus, isRenewingStatus } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { callStore } from './callStore.js';
import { expireSubscription, readSubscription, saveSubscription } from './subscriptionRecords.js';
import { syncStoreSubscription } from './syncStorePurchase.js';

function cancelWebSubscription(context, teacherId) {
  return context.db.runTransaction(async (transaction) => {
    const now = context.getNow();
    const subscription = await readSubscription(context, teacherId, transaction);
    const status = calculateSubscriptionStatus(subscription, now);
    if (status === 'active') {
      saveSubscription(context, transaction, { ...subscription, ...calculateCancellation(subscription, now) });
    } else if (status === 'pastDue') {
      expireSubscription(context, transaction, subscription);
    }
  });
}

/** Asks Play first, because the teacher may have canceled or resumed the subscription there. */
export async function cancelPlaySubscription(context, teacherId) {
  const purchase = await syncStoreSubscription(context, teacherId);
  if (!isRenewingStatus(purchase?.status)) return;
  await callStore(context, 'playStore', (store) => store.cancelPurchase(purchase.purchaseId));
  await syncStoreSubscription(context, teacherId);
}

export const cancelSubscription = {
  roles: ['teacher'],
  schema: z.strictObject({}),
  async handler(context, { caller }) {
    const subscription = await readSubscription(context, caller.id);
    if (!subscription) throw createRefusal('not-found', 'no-subscription', `teacher ${caller.id} has no subscription`);
    if (subscription.source === 'appStore') {
      throw createRefusal('failed-precondition', 'cancel-in-app-store', 'the App Store has no cancellation API');
    }
    if (subscription.source === 'playStore') await cancelPlaySubscription(context, caller.id);
    else await cancelWebSubscription(context, caller.id);
    return readSubscription(context, caller.id);
  },
};
