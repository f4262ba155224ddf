import { createHash } from 'node:crypto';
import { FieldValue } from 'firebase-admin/firestore';
import { createRefusal } from './errors.js';
import { readRecord } from './firestoreRecords.js';

// The key is hashed because it can be an email or IP address.
function getCounterReference(db, limit, key) {
  return db.doc(`rateLimits/${createHash('sha256').update(`${limit.name}/${key}`).digest('hex')}`);
}

/**
 * Counts one request by `key` against `limit`, which is `{ name, maxCount, windowMs }`, or refuses it as `rate-limited`.
 * A window starts at the first request.
 */
export function consumeRateLimit({ db, getNow }, limit, key) {
  const reference = getCounterReference(db, limit, key);
  return db.runTransaction(async (transaction) => {
    const counter = await readRecord(reference, transaction);
    if (!counter || counter.deleteAt <= getNow()) {
      transaction.set(reference, { count: 1, deleteAt: new Date(getNow() + limit.windowMs) });
    } else if (counter.count < limit.maxCount) {
      transaction.update(reference, { count: counter.count + 1 });
    } else {
      const message = `${limit.name} allows ${limit.maxCount} requests in ${limit.windowMs} ms`;
      throw createRefusal('resource-exhausted', 'rate-limited', message);
    }
  });
}

/** Takes back one counted request, for a limit that applies to failures only. */
export async function refundRateLimit({ db }, limit, key) {
  // A counter whose window just ended may be deleted already, and a missed refund must not fail the request.
  await getCounterReference(db, limit, key)
    .update({ count: FieldValue.increment(-1) })
    .catch(() => null);
}
