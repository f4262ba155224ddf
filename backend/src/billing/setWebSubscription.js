import {
  addBillingPeriod,
  idSchema,
  isRenewingStatus,
  isStoreSubscription,
  SUBSCRIPTION_PLANS,
  SUBSCRIPTION_STATUSES,
} from '@etudio/domain';
import { z } from 'zod';
import { readUser } from '../core/firestoreRecords.js';
import { readSubscription, saveSubscription } from './subscriptionRecords.js';

const webSubscriptionSchema = z.object({
  teacherId: idSchema,
  plan: z.enum(SUBSCRIPTION_PLANS),
  status: z.enum(SUBSCRIPTION_STATUSES).default('active'),
  periodEnd: z.int().positive().optional(),
});

function calculateDefaultPeriodEnd({ plan, status }, now) {
  return status === 'active' || status === 'canceling' ? addBillingPeriod(now, plan) : now;
}

/** Records what the web service reports about a subscription, and returns the subscription. */
export async function setWebSubscription(context, fields) {
  const { data: input, error } = webSubscriptionSchema.safeParse(fields);
  if (error) throw new Error(z.prettifyError(error));
  const { teacherId, periodEnd = calculateDefaultPeriodEnd(input, context.getNow()) } = input;

  await context.db.runTransaction(async (transaction) => {
    const user = await readUser(context.db, teacherId, transaction);
    if (user?.role !== 'teacher') throw new Error(`user ${teacherId} is not a teacher`);
    const current = await readSubscription(context, teacherId, transaction);
    if (isStoreSubscription(current) && isRenewingStatus(current.status)) {
      throw new Error(`teacher ${teacherId} is still billed by ${current.source}; cancel that subscription first`);
    }
    saveSubscription(context, transaction, { ...input, periodEnd, source: 'web' });
  });
  return readSubscription(context, teacherId);
}
