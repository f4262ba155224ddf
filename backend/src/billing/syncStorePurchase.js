import { hasEntitlement } from '@etudio/domain';
import { createRefusal } from '../core/errors.js';
import { readRecords } from '../core/firestoreRecords.js';
import { callStore } from './callStore.js';
import { readPurchaseBinding, readSubscription, saveSubscription } from './subscriptionRecords.js';

/**
 * The account token decides before the purchase id does: Apple keeps one id per Apple Account, also when a second
 * teacher subscribes with it. A purchase made outside the app, such as a promo code, has no token.
 */
async function findOwnerId({ db }, transaction, { accountToken, source, purchaseId }) {
  const bindings = db.collection('storePurchases');
  if (accountToken) {
    const [binding] = await readRecords(bindings.where('accountToken', '==', accountToken), transaction);
    if (binding) return binding.teacherId;
  }
  const query = bindings.where('source', '==', source).where('purchaseId', '==', purchaseId);
  const [binding] = await readRecords(query, transaction);
  return binding?.teacherId;
}

/** Keeps a slow answer from undoing a newer one, and another purchase from shortening what the teacher has paid for. */
function shouldApplyPurchase(purchase, { subscription, binding }) {
  const isCurrentPurchase = subscription?.source === purchase.source && binding?.purchaseId === purchase.purchaseId;
  if (isCurrentPurchase) return purchase.fetchedAt >= binding.fetchedAt;
  if (!hasEntitlement(purchase, purchase.fetchedAt)) return false;
  return !hasEntitlement(subscription, purchase.fetchedAt) || purchase.periodEnd >= subscription.periodEnd;
}

/** Returns the id of the teacher whose subscription now follows `purchase`, or null. */
async function applyPurchase(context, transaction, purchase, claimantId) {
  const teacherId = (await findOwnerId(context, transaction, purchase)) ?? claimantId;
  if (!teacherId) return null;
  if (claimantId && claimantId !== teacherId) {
    throw createRefusal('already-exists', 'purchase-taken', `the purchase is not bound to teacher ${claimantId}`);
  }
  const subscription = await readSubscription(context, teacherId, transaction);
  const binding = await readPurchaseBinding(context, teacherId, transaction);
  if (!shouldApplyPurchase(purchase, { subscription, binding })) return null;

  const { source, purchaseId, needsAcknowledgment, fetchedAt } = purchase;
  const bindingFields = { teacherId, source, purchaseId, needsAcknowledgment, fetchedAt: new Date(fetchedAt) };
  transaction.set(context.db.doc(`storePurchases/${teacherId}`), bindingFields, { merge: true });
  saveSubscription(context, transaction, { ...purchase, teacherId });
  return teacherId;
}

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

/** Brings the store subscription of `teacherId` up to date. */
export async function syncStoreSubscription(context, teacherId) {
  const { source, purchaseId } = await readPurchaseBinding(context, teacherId);
  await syncStorePurchase(context, { source, purchaseId });
}
