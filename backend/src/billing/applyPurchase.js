import { hasEntitlement } from '@etudio/domain';
import { createRefusal } from '../core/errors.js';
import { readRecords } from '../core/firestoreRecords.js';
import { expireSubscription, readPurchaseBinding, readSubscription, saveSubscription } from './subscriptionRecords.js';

async function findBoundTeacherId({ db }, transaction, field, value) {
  if (!value) return undefined;
  const [binding] = await readRecords(db.collection('storePurchases').where(field, '==', value), transaction);
  return binding?.teacherId;
}

/** Keeps a slow answer from undoing a newer one, and another purchase from shortening what the teacher has paid for. */
function shouldApplyPurchase(purchase, { subscription, binding }) {
  const isCurrentPurchase = subscription?.source === purchase.source && binding?.purchaseId === purchase.purchaseId;
  if (isCurrentPurchase) return purchase.fetchedAt >= binding.fetchedAt;
  if (!hasEntitlement(purchase, purchase.fetchedAt)) return false;
  return !hasEntitlement(subscription, purchase.fetchedAt) || purchase.periodEnd >= subscription.periodEnd;
}

async function unbindPurchase(context, transaction, teacherId, { source }) {
  const subscription = await readSubscription(context, teacherId, transaction);
  if (subscription?.source === source) expireSubscription(context, transaction, subscription);
  transaction.update(context.db.doc(`storePurchases/${teacherId}`), { purchaseId: null, needsAcknowledgment: false });
}

function bindPurchase(context, transaction, teacherId, purchase) {
  const { source, purchaseId, needsAcknowledgment, fetchedAt } = purchase;
  const fields = { teacherId, source, purchaseId, needsAcknowledgment, fetchedAt: new Date(fetchedAt) };
  transaction.set(context.db.doc(`storePurchases/${teacherId}`), fields, { merge: true });
  saveSubscription(context, transaction, { ...purchase, teacherId });
}

/**
 * Writes `purchase` to the subscription of the one teacher it belongs to, and returns their id, or null when nothing
 * changed. The buyer's account token decides first, because Apple keeps the purchase id when a second teacher subscribes
 * with the same Apple Account. A purchase with no token, such as a promo code, belongs to its first claimant.
 */
export async function applyPurchase(context, transaction, purchase, claimantId) {
  const buyerId = await findBoundTeacherId(context, transaction, 'accountToken', purchase.accountToken);
  const holderId = await findBoundTeacherId(context, transaction, 'purchaseId', purchase.purchaseId);
  const teacherId = buyerId ?? holderId ?? claimantId;
  if (!teacherId) return null;
  if (claimantId && claimantId !== teacherId) {
    throw createRefusal('already-exists', 'purchase-taken', `the purchase is not bound to teacher ${claimantId}`);
  }

  const subscription = await readSubscription(context, teacherId, transaction);
  const binding = await readPurchaseBinding(context, teacherId, transaction);
  if (holderId && holderId !== teacherId) await unbindPurchase(context, transaction, holderId, purchase);
  if (!shouldApplyPurchase(purchase, { subscription, binding })) return null;
  bindPurchase(context, transaction, teacherId, purchase);
  return teacherId;
}
