import { idSchema, ROLES } from '@etudio/domain';
import { z } from 'zod';
import { readRecord } from '../core/firestoreRecords.js';
import { canReadMedia } from './mediaAccess.js';
import { createMediaUrl } from './mediaObjects.js';
import { createUnavailableRefusal } from './mediaRefusals.js';

export const getMediaUrl = {
  roles: ROLES,
  schema: z.object({ mediaId: idSchema }),
  async handler(context, { caller, input: { mediaId } }) {
    const media = await readRecord(context.db.doc(`media/${mediaId}`));
    const isReadable = media?.state === 'verified' && (await canReadMedia(context, caller, media));
    if (!isReadable) throw createUnavailableRefusal(mediaId);
    return { url: await createMediaUrl(context.storage, media) };
  },
};
