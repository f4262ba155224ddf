import { idSchema } from '@etudio/domain';
import { z } from 'zod';
import { readUser } from '../../core/firestoreRecords.js';

/** Public, because a phone that still holds a deleted user's recordings has no credentials. Ids cannot be guessed. */
export const getAccountStatus = {
  isPublic: true,
  schema: z.object({ userId: idSchema }),
  handler: async ({ db }, { input }) => ({ isDeleted: (await readUser(db, input.userId)) === null }),
};
