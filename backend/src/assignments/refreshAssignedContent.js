import { isDeepStrictEqual } from 'node:util';
import { pickAssignedContent } from '@etudio/domain';
import { readRecord } from '../core/firestoreRecords.js';

/** Carries an edit of content, from the record `before` to `after`, into the copy that each of its assignments keeps. */
export async function refreshAssignedContent({ db }, { before, after }) {
  if (isDeepStrictEqual(pickAssignedContent(before), pickAssignedContent(after))) return;

  await db.runTransaction(async (transaction) => {
    // Events arrive in any order, so the copy is made from the current document.
    const content = await readRecord(db.doc(`content/${after.id}`), transaction);
    if (!content) return;
    const { docs } = await transaction.get(db.collection('assignments').where('contentId', '==', content.id).select());
    for (const { ref } of docs) transaction.update(ref, { content: pickAssignedContent(content) });
  });
}
