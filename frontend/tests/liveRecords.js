import { buildRingingSession } from '@etudio/domain';
import { buildTeacherLink } from './records';

export const ROOM = { pageUrl: 'https://functions.example/page', iceServers: [], iceTransportPolicy: 'all' };

/** Returns a ringing session between the teacher and the student of STUDIO_RECORDS. */
export function buildLiveSession(fields) {
  return { ...buildRingingSession('session-1', buildTeacherLink(), Date.now()), ...fields };
}
