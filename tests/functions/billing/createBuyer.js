import { ensureAccountToken } from '@etudio/backend/src/billing/preparePurchase.js';
import { readSubscription } from '@etudio/backend/src/billing/subscriptionRecords.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';

/** Creates a teacher who has opened the purchase sheet, with no subscription unless one is given. */
export async function createBuyer(context, subscription = null) {
  const teacher = await createTeacher(context, { subscription });
  return {
    id: teacher.id,
    accountToken: await ensureAccountToken(context, teacher.id),
    callOperation: (operation, input) => callAs(context, teacher, operation, input),
    readSubscription: () => readSubscription(context, teacher.id),
  };
}
