import { idSchema, renewSession } from '@etudio/domain';
import { z } from 'zod';
import { updateOpenSession } from './sessionRecords.js';

/** Renews a session whose audio is connected. It also closes an expired one, so no phone waits for the periodic job. */
export const sendLiveHeartbeat = {
  roles: ['teacher', 'student'],
  schema: z.object({ sessionId: idSchema, isConnected: z.boolean() }),
  async handler(context, { caller, input: { sessionId, isConnected } }) {
    await updateOpenSession(context, { sessionId, userId: caller.id }, (session, now) =>
      session.state === 'active' && isConnected ? renewSession(session, now) : session,
    );
  },
};
