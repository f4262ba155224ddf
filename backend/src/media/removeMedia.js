import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { readRecord } from '../core/firestoreRecords.js';
import { readMediaParent } from './mediaAccess.js';
import { deleteMedia } from './mediaFiles.js';
import { createUnavailableRefusal } from './mediaRefusals.js';

/** Removes an upload that its owner no longer needs. An attached file is deleted only with its document. */
export const removeMedia = {
  roles: ['teacher', 'student'],
  schema: z.object({ mediaId: idSchema }),
  async handler(context, { caller, input: { mediaId } }) {
    const media = await readRecord(context.db.doc(`media/${mediaId}`));
    if (!media) return;
    if (media.ownerId !== caller.id) throw createUnavailableRefusal(mediaId);
    if (media.state === 'verified' && (await readMediaParent(context.db, media))) {
      const message = `media ${mediaId} is attached to ${media.parentCollection}/${media.parentId}`;
      throw createRefusal('failed-precondition', 'media-in-use', message);
    }
    await deleteMedia(context, mediaId);
  },
};
