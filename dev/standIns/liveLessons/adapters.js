import { createLiveAudioRooms } from '@etudio/backend/src/adapters/liveAudioRooms.js';
import { getFunctionsUrl } from '../../environment.js';

/** Phones on one network connect directly, so a room names no STUN or TURN server unless `turnSettings` do. */
export function createLiveLessonAdapters(turnSettings = { turnUrls: '' }) {
  const pageUrl = `${getFunctionsUrl()}/etudio-liveAudioPage`;
  return { liveAudioRooms: createLiveAudioRooms({ pageUrl, ...turnSettings }) };
}
