import { STORE_SOURCES } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { callStore } from './callStore.js';
import { readSubscription } from './subscriptionRecords.js';
import { syncStorePurchase } from './syncStorePurchase.js';

// Apple's signed transaction, with its three certificates, has about 6,000 characters.
const MAX_RECEIPT_LENGTH = 20_000;

/** The receipt only identifies the purchase. Its plan, status and dates come from the store. */
export const verifyPurchase = {
  roles: ['teacher'],
  schema: z.object({
    source: z.enum(STORE_SOURCES),
    receipt: z
      .string()
      .max(MAX_RECEIPT_LENGTH)
      .regex(/^[\w-][\w.-]*$/),
  }),
  async handler(context, { caller, input: { source, receipt } }) {
    const purchaseId = await callStore(context, source, (store) => store.readReceipt(receipt));
    const purchase = purchaseId && (await syncStorePurchase(context, { source, purchaseId, claimantId: caller.id }));
    if (!purchase) throw createRefusal('not-found', 'purchase-invalid', `${source} has no subscription for receipt`);
    if (purchase.status === 'pending') {
      throw createRefusal('failed-precondition', 'purchase-pending', `${source} has not received the payment`);
    }
    return readSubscription(context, caller.id);
  },
};
