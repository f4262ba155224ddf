import { convertToRecord } from '@etudio/domain';

/** Reads a document as a record, or null when it does not exist. `transaction` is optional. */
export async function readRecord(reference, transaction) {
  return convertToRecord(await (transaction ? transaction.get(reference) : reference.get()));
}

/** Reads the results of a query as records. `transaction` is optional. */
export async function readRecords(query, transaction) {
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.docs.map(convertToRecord);
}

export function readUser(db, userId, transaction) {
  return readRecord(db.doc(`users/${userId}`), transaction);
}
