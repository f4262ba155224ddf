import { cancelPlaySubscription } from './cancelSubscription.js';
import { readSubscription } from './subscriptionRecords.js';

/** Stops a Google Play renewal, then deletes the subscription of `teacherId` and frees its purchase. */
export async function deleteBillingRecords(context, teacherId) {
  const { db } = context;
  const subscription = await readSubscription(context, teacherId);
  if (subscription?.source === 'playStore') await cancelPlaySubscription(context, teacherId);
  await db
    .batch()
    .delete(db.doc(`subscriptions/${teacherId}`))
    .delete(db.doc(`storePurchases/${teacherId}`))
    .commit();
}
