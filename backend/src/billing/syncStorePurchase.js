import { applyPurchase } from './applyPurchase.js';
import { callStore } from './callStore.js';
import { expireSubscription, readPurchaseBinding, readSubscription } from './subscriptionRecords.js';

async function acknowledgePurchase(context, teacherId, purchase) {
  await callStore(context, purchase.source, (store) => store.acknowledgePurchase(purchase));
  await context.db.doc(`storePurchases/${teacherId}`).update({ needsAcknowledgment: false });
}

/**
 * Asks the store about a purchase and writes the answer to its teacher's subscription. `claimantId` is the teacher who
 * presents the purchase, if any. Returns the purchase, or null when the store does not know it.
 */
export async function syncStorePurchase(context, { source, purchaseId, claimantId }) {
  const fetchedAt = context.getNow();
  const fields = await callStore(context, source, (store) => store.fetchPurchase(purchaseId));
  if (!fields) return null;

  const purchase = { ...fields, source, purchaseId, fetchedAt };
  const teacherId = await context.db.runTransaction((transaction) =>
    applyPurchase(context, transaction, purchase, claimantId),
  );
  // After a failure `needsAcknowledgment` stays true, and the retryAcknowledgments job repeats the request.
  if (teacherId && purchase.needsAcknowledgment)
    await acknowledgePurchase(context, teacherId, purchase).catch(() => null);
  return purchase;
}

/** Brings the store subscription of `teacherId` up to date. Returns its purchase, or null. */
export async function syncStoreSubscription(context, teacherId) {
  const { source, purchaseId } = await readPurchaseBinding(context, teacherId);
  if (!purchaseId) return null;
  const purchase = await syncStorePurchase(context, { source, purchaseId });
  if (purchase) return purchase;

  // Play drops a purchase 60 days after it expires. Left past due, the teacher could never subscribe again.
  await context.db.runTransaction(async (transaction) => {
    const subscription = await readSubscription(context, teacherId, transaction);
    if (subscription.periodEnd <= context.getNow()) expireSubscription(context, transaction, subscription);
  });
  return null;
}
