import { HEARTBEAT_INTERVAL_MS, RECONNECT_TIMEOUT_MS } from '@etudio/domain';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { createSignalingChannel, sendLiveHeartbeat } from '../../api/liveSessionService';
import useSession from '../useSession';
import useWakeLock from '../useWakeLock';

// The server closes a silent session first. This later timeout is for a phone that cannot reach the server.
const UNCONNECTED_TIMEOUT_MS = RECONNECT_TIMEOUT_MS + 2 * HEARTBEAT_INTERVAL_MS;

function useHeartbeat(sessionId, isConnected) {
  const { client } = useSession();
  // The next heartbeat of either phone replaces a lost one.
  const sendHeartbeat = useLatestCallback(() => sendLiveHeartbeat(client, { sessionId, isConnected }).catch(() => {}));

  useEffect(() => {
    const timer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sendHeartbeat]);
}

/**
 * Keeps this phone in an open `session` while mounted. Returns the `status` (`ringing`, `connecting`, `connected` or
 * `dropped`) and `liveAudioProps`. Calls `endCall(reason)` when the audio cannot continue.
 */
export default function useCallAudio(session, endCall) {
  const { client, userId } = useSession();
  const isCaller = userId === session.teacherId;
  const peerId = isCaller ? session.studentId : session.teacherId;
  const [signaling] = useState(() => createSignalingChannel(client, { sessionId: session.id, userId, peerId }));
  const [audioState, setAudioState] = useState('connecting');
  const status = session.state === 'ringing' ? 'ringing' : audioState;

  useWakeLock(true);
  useHeartbeat(session.id, status === 'connected');

  useEffect(() => {
    if (status === 'connected') return undefined;
    const timer = setTimeout(() => endCall('connectionLost'), UNCONNECTED_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [endCall, status]);

  function handleStateChange(state) {
    if (state === 'ended') endCall('audioFailed');
    else setAudioState(state);
  }

  return { status, liveAudioProps: { isCaller, signaling, onStateChange: handleStateChange } };
}
