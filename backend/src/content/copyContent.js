import { idSchema, newContentIdSchema } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { readUser } from '../core/firestoreRecords.js';
import { copyMedia } from '../media/mediaFiles.js';
import { buildContentFields, readOwnContent, requireReadyContent } from './contentRecords.js';

const UPLOAD_MEDIA_FIELDS = ['referenceMediaId', 'scorePdfMediaId', 'notationMediaId', 'feedbackRefId'];

/** Returns the media fields of the copy. */
async function copyContentFiles(context, original, destination) {
  const mediaFields = {};
  for (const field of UPLOAD_MEDIA_FIELDS) {
    mediaFields[field] = original[field] && (await copyMedia(context, original[field], destination));
  }
  return mediaFields;
}

/** Copies a lesson that is shared with the caller, with its files, as `contentId`. It can be repeated. */
export const copyContent = {
  roles: ['teacher'],
  schema: z.object({ sourceContentId: idSchema, contentId: newContentIdSchema }),
  async handler(context, { caller, input: { sourceContentId, contentId } }) {
    const { db, getNow } = context;
    const copyKeys = { contentId, ownerId: caller.id };
    if (await readOwnContent(db, copyKeys)) return;

    const { id, ...original } = await requireReadyContent(db, { contentId: sourceContentId, teacherId: caller.id });
    if (!original.sharedWithIds.includes(caller.id)) {
      throw createRefusal('permission-denied', 'content-not-copyable', `content ${id} is not shared with ${caller.id}`);
    }
    const owner = await readUser(db, caller.id);
    const mediaFields = await copyContentFiles(context, original, { ownerId: caller.id, parentId: contentId });
    const fields = buildContentFields(owner, { ...original, ...mediaFields, copiedFromId: id }, getNow());
    await db.runTransaction(async (transaction) => {
      if (await readOwnContent(db, copyKeys, transaction)) return;
      transaction.create(db.doc(`content/${contentId}`), fields);
    });
  },
};
