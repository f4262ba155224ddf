import { onRequest } from 'firebase-functions/https';
import { acceptLiveSession } from './acceptLiveSession.js';
import { closeExpiredSessions } from './closeExpiredSessions.js';
import { endLiveSession } from './endLiveSession.js';
import { sendLiveHeartbeat } from './sendLiveHeartbeat.js';
import { serveLiveAudioPage } from './serveLiveAudioPage.js';
import { startLiveSession } from './startLiveSession.js';

export default {
  callables: { startLiveSession, acceptLiveSession, endLiveSession, sendLiveHeartbeat },
  jobs: { closeExpiredSessions: { schedule: 'every 1 minutes', run: closeExpiredSessions } },
  functions: { liveAudioPage: () => onRequest(serveLiveAudioPage) },
};
