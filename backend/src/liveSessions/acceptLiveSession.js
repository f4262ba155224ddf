import { activateSession, idSchema } from '@etudio/domain';
import { z } from 'zod';
import { createRefusal } from '../core/errors.js';
import { updateOpenSession } from './sessionRecords.js';

/** Answers a ringing session on one of the student's phones, and returns it with the student's room. */
export const acceptLiveSession = {
  roles: ['student'],
  schema: z.object({ sessionId: idSchema, requestId: idSchema }),
  async handler(context, { caller, input: { sessionId, requestId } }) {
    const session = await updateOpenSession(context, { sessionId, userId: caller.id }, (openSession, now) => {
      if (openSession.state === 'active') return openSession;
      return { ...activateSession(openSession, now), acceptRequestId: requestId };
    });

    if (session.state !== 'active') {
      throw createRefusal('failed-precondition', 'lesson-over', `live session ${sessionId} is ${session.state}`);
    }
    if (session.acceptRequestId !== requestId) {
      throw createRefusal('failed-precondition', 'lesson-answered', `live session ${sessionId} is already accepted`);
    }
    return { session, room: context.liveAudioRooms.issueRoom(caller.id, context.getNow()) };
  },
};
