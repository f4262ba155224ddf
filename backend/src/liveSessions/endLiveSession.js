import { expireSession, hangUpSession, idSchema } from '@etudio/domain';
import { z } from 'zod';
import { updateOpenSession } from './sessionRecords.js';

/** Cancels or declines a ringing session, or ends an active one. `hasFailed` means that the caller's audio stopped. */
export const endLiveSession = {
  roles: ['teacher', 'student'],
  schema: z.object({ sessionId: idSchema, hasFailed: z.boolean().default(false) }),
  async handler(context, { caller: { id: userId }, input: { sessionId, hasFailed } }) {
    await updateOpenSession(context, { sessionId, userId }, (session, now) =>
      hasFailed && session.state === 'active' ? expireSession(session) : hangUpSession(session, userId, now),
    );
  },
};
