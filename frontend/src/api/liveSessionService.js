import { addDoc, collection, serverTimestamp } from 'firebase/firestore';
import { callFunction } from './clientService';
import { filterByStudent, watchQuery } from './documentService';

const PAST_LESSON_PAGE_SIZE = 5;

export function queryLiveSession(sessionId) {
  return { collection: 'liveSessions', id: sessionId };
}

export function queryRingingSessions(memberFilter) {
  return { collection: 'liveSessions', filters: [memberFilter, ['state', '==', 'ringing']] };
}

export function queryLessonHistory(viewer, studentId) {
  return {
    collection: 'liveSessions',
    filters: filterByStudent(viewer, studentId),
    order: ['createdAt', 'desc'],
    maxCount: PAST_LESSON_PAGE_SIZE,
  };
}

/** Resolves with `{ session, room }`. */
export function startLiveSession(client, { sessionId, studentId }) {
  return callFunction(client, 'startLiveSession', { sessionId, studentId });
}

/** Resolves with `{ session, room }`. `requestId` tells a repeated request from that of another phone. */
export function acceptLiveSession(client, { sessionId, requestId }) {
  return callFunction(client, 'acceptLiveSession', { sessionId, requestId });
}

/** Cancels, declines or ends a session. */
export function endLiveSession(client, { sessionId, hasFailed }) {
  return callFunction(client, 'endLiveSession', { sessionId, hasFailed });
}

export function sendLiveHeartbeat(client, { sessionId, isConnected }) {
  return callFunction(client, 'sendLiveHeartbeat', { sessionId, isConnected });
}

/** Returns the channel over which LiveAudio exchanges JSON signals with the phone of `peerId`. */
export function createSignalingChannel(client, { sessionId, userId, peerId }) {
  const path = `liveSessions/${sessionId}/signalingMessages`;
  let sentCount = 0;

  return {
    sendSignal(signal) {
      // Signals are numbered because two server timestamps can be equal.
      const payload = JSON.stringify({ index: sentCount, signal });
      sentCount += 1;
      return addDoc(collection(client.firestore, path), { senderId: userId, payload, sentAt: serverTimestamp() });
    },

    /** Calls `onSignal` once for each of the peer's signals, in order. Returns an unsubscribe. */
    watchSignals({ onSignal, onError }) {
      let nextIndex = 0;

      function deliverSignals(messages) {
        const payloads = messages.map(({ payload }) => JSON.parse(payload)).filter(({ index }) => index >= nextIndex);
        for (const { index, signal } of payloads.sort((first, second) => first.index - second.index)) {
          nextIndex = index + 1;
          onSignal(signal);
        }
      }

      const descriptor = { collection: path, filters: [['senderId', '==', peerId]] };
      return watchQuery(client, descriptor, { onData: deliverSignals, onError });
    },
  };
}
