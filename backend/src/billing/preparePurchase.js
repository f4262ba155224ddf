import { randomUUID } from 'node:crypto';
import { calculateSubscriptionStatus, canPurchasePlan, STORE_SOURCES } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { readPurchaseBinding, readSubscription } from './subscriptionRecords.js';

/** Returns the UUID that the stores attach to the purchases of `teacherId`, and creates it on first use. */
export function ensureAccountToken(context, teacherId) {
  return context.db.runTransaction(async (transaction) => {
    const binding = await readPurchaseBinding(context, teacherId, transaction);
    const accountToken = binding?.accountToken ?? randomUUID();
    transaction.set(context.db.doc(`storePurchases/${teacherId}`), { teacherId, accountToken }, { merge: true });
    return accountToken;
  });
}

/** Runs before the purchase sheet opens, so that nobody pays for a purchase that the server cannot use. */
export const preparePurchase = {
  roles: ['teacher'],
  schema: z.object({ source: z.enum(STORE_SOURCES) }),
  async handler(context, { caller, input: { source } }) {
    if (!context.stores[source]) {
      throw createRefusal('failed-precondition', 'purchase-unavailable', `stores.${source} is not configured`);
    }
    const status = calculateSubscriptionStatus(await readSubscription(context, caller.id), context.getNow());
    if (!canPurchasePlan(status)) {
      throw createRefusal('failed-precondition', 'already-subscribed', `the subscription of ${caller.id} is ${status}`);
    }
    return { accountToken: await ensureAccountToken(context, caller.id) };
  },
};
