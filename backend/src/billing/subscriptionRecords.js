import { readRecord } from '../core/firestoreRecords.js';

export function readSubscription({ db }, teacherId, transaction) {
  return readRecord(db.doc(`subscriptions/${teacherId}`), transaction);
}

export function saveSubscription({ db }, transaction, subscription) {
  const { teacherId, source, plan, status, periodEnd, finalRenewalAt } = subscription;
  transaction.set(db.doc(`subscriptions/${teacherId}`), {
    teacherId,
    source,
    plan,
    status,
    periodEnd: new Date(periodEnd),
    finalRenewalAt: finalRenewalAt ? new Date(finalRenewalAt) : null,
  });
}

export function expireSubscription(context, transaction, subscription) {
  const periodEnd = Math.min(subscription.periodEnd, context.getNow());
  saveSubscription(context, transaction, { ...subscription, status: 'expired', periodEnd });
}

/** Reads `{ teacherId, accountToken, source, purchaseId, needsAcknowledgment, fetchedAt }`, or null. */
export function readPurchaseBinding({ db }, teacherId, transaction) {
  return readRecord(db.doc(`storePurchases/${teacherId}`), transaction);
}
