import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { readRecords } from '../core/firestoreRecords.js';
import { deleteMediaOfParent } from '../media/mediaFiles.js';
import { isContentAssigned, readOwnContent } from './contentRecords.js';
import { removeShare } from './lessonShares.js';

/** Takes content out of every library, after which it cannot be assigned. Returns false when it does not exist. */
function archiveContent(db, { contentId, ownerId }) {
  return db.runTransaction(async (transaction) => {
    const content = await readOwnContent(db, { contentId, ownerId }, transaction);
    if (!content) return false;
    for (const teacherId of content.sharedWithIds) removeShare(db, transaction, { contentId, teacherId });
    transaction.update(db.doc(`content/${contentId}`), { archived: true });
    return true;
  });
}

/** Assigned content stays archived with its files. The document goes last, so an interrupted call can be repeated. */
async function deleteOwnContent(context, { contentId, ownerId }) {
  const { db } = context;
  const exists = await archiveContent(db, { contentId, ownerId });
  if (!exists || (await isContentAssigned(db, contentId))) return;
  await deleteMediaOfParent(context, 'content', contentId);
  await db.doc(`content/${contentId}`).delete();
}

export const deleteContent = {
  roles: ['teacher'],
  schema: z.object({ contentId: idSchema }),
  handler: (context, { caller, input: { contentId } }) => deleteOwnContent(context, { contentId, ownerId: caller.id }),
};

/** Deletes the library of a teacher whose account is being deleted, and ends the shares that they received. */
export async function deleteTeacherContent(context, teacherId) {
  const { db } = context;
  const contents = db.collection('content').select();
  for (const { id } of await readRecords(contents.where('ownerId', '==', teacherId))) {
    await deleteOwnContent(context, { contentId: id, ownerId: teacherId });
  }
  await db.runTransaction(async (transaction) => {
    for (const { id } of await readRecords(contents.where('sharedWithIds', 'array-contains', teacherId), transaction)) {
      removeShare(db, transaction, { contentId: id, teacherId });
    }
  });
}
