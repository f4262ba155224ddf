import { isStoreSubscription } from '@etudio/domain';
import { z } from 'zod';
import { readSubscription } from './subscriptionRecords.js';
import { syncStoreSubscription } from './syncStorePurchase.js';

export const refreshSubscription = {
  roles: ['teacher'],
  schema: z.strictObject({}),
  async handler(context, { caller }) {
    const subscription = await readSubscription(context, caller.id);
    if (!isStoreSubscription(subscription)) return subscription;
    await syncStoreSubscription(context, caller.id);
    return readSubscription(context, caller.id);
  },
};
