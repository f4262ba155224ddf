import { createHmac } from 'node:crypto';

// A reconnection authenticates again, so the credentials must outlast the longest lesson.
const CREDENTIAL_LIFETIME_SEC = 4 * 60 * 60;

/**
 * Returns the issuer of live-lesson rooms. `turnUrls` is a comma-separated list of the `stun:`, `turn:` and `turns:`
 * URLs of a coturn server whose `static-auth-secret` is `turnSecret`.
 */
export function createLiveAudioRooms({ pageUrl, turnUrls, turnSecret, isRelayOnly = false }) {
  const urls = turnUrls.split(/[\s,]+/).filter(Boolean);
  const invalidUrl = urls.find((url) => !/^(stun|turn)s?:[^/]+$/.test(url));
  if (invalidUrl) {
    throw new Error(`turnUrls must be like turn:host:3478, turns:host:5349 or stun:host:3478, received ${invalidUrl}`);
  }

  function createIceServer(userId, now) {
    const username = `${Math.floor(now / 1000) + CREDENTIAL_LIFETIME_SEC}:${userId}`;
    return { urls, username, credential: createHmac('sha1', turnSecret).update(username).digest('base64') };
  }

  return {
    /** Returns what one phone's LiveAudio needs: the page to load, and the configuration of its peer connection. */
    issueRoom(userId, now) {
      return {
        pageUrl,
        iceServers: urls.length > 0 ? [createIceServer(userId, now)] : [],
        iceTransportPolicy: isRelayOnly ? 'relay' : 'all',
      };
    },
  };
}
