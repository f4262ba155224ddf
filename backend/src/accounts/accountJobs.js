import { deleteDocuments } from './deletion/deleteDocuments.js';

const TEMPORARY_COLLECTIONS = ['accessCodes', 'emailLocks', 'passwordResets', 'rateLimits'];
const MAX_INVITES_PER_RUN = 500;

export function expireInvites({ db }, now) {
  const query = db.collection('invites').where('status', '==', 'pending').where('expiresAt', '<=', new Date(now));
  return db.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(query.limit(MAX_INVITES_PER_RUN).select());
    for (const { ref } of docs) transaction.update(ref, { status: 'expired' });
  });
}

export async function deleteExpiredDocuments({ db }, now) {
  for (const collection of TEMPORARY_COLLECTIONS) {
    await deleteDocuments(db.collection(collection).where('deleteAt', '<=', new Date(now)));
  }
}
