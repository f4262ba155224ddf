import { calculateSubscriptionStatus, isStoreSubscription } from '@etudio/domain';
import { error as logError } from 'firebase-functions/logger';
import { readRecords } from '../core/firestoreRecords.js';
import { readSubscription, saveSubscription } from './subscriptionRecords.js';
import { syncStoreSubscription } from './syncStorePurchase.js';

/** A record whose update fails stays in `query`, so the next run repeats it. */
async function updateEachRecord(query, updateRecord) {
  for (const record of await readRecords(query)) {
    await updateRecord(record).catch((error) => logError(`update of subscription ${record.id} failed`, error));
  }
}

function endWebPeriod(context, teacherId, now) {
  return context.db.runTransaction(async (transaction) => {
    const subscription = await readSubscription(context, teacherId, transaction);
    saveSubscription(context, transaction, { ...subscription, status: calculateSubscriptionStatus(subscription, now) });
  });
}

/** Updates each subscription whose period has ended. A store is asked, in case its renewal notification was lost. */
export function expireSubscriptions(context, now) {
  const query = context.db
    .collection('subscriptions')
    .where('status', 'in', ['active', 'canceling'])
    .where('periodEnd', '<=', new Date(now));
  return updateEachRecord(query, (subscription) =>
    isStoreSubscription(subscription)
      ? syncStoreSubscription(context, subscription.teacherId)
      : endWebPeriod(context, subscription.teacherId, now),
  );
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
export function retryAcknowledgments(context) {
  const query = context.db.collection('storePurchases').where('needsAcknowledgment', '==', true);
  return updateEachRecord(query, ({ teacherId }) => syncStoreSubscription(context, teacherId));
}
