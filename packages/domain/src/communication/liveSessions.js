export const OPEN_SESSION_STATES = ['ringing', 'active'];

/** How long a call rings before it is missed. */
export const RING_TIMEOUT_MS = 45_000;

/** How long an active session lasts without connected audio. */
export const RECONNECT_TIMEOUT_MS = 45_000;

/** How often each phone in a call reports whether its audio is connected. */
export const HEARTBEAT_INTERVAL_MS = 5000;

export function isSessionOpen(session) {
  return OPEN_SESSION_STATES.includes(session.state);
}

export function hasSessionExpired(session, now) {
  return isSessionOpen(session) && now >= session.expiresAt;
}

/** Returns a new session between the people of a teacher `link`. It copies the names, so a call needs no other read. */
export function buildRingingSession(id, { teacherId, studentId, teacherName, studentName, instrument }, now) {
  return {
    id,
    teacherId,
    studentId,
    teacherName,
    studentName,
    instrument,
    state: 'ringing',
    createdAt: now,
    expiresAt: now + RING_TIMEOUT_MS,
    acceptRequestId: null,
    startedAt: null,
    lastConnectedAt: null,
    endedAt: null,
    endReason: null,
    durationSec: null,
  };
}

function markMissed(session, endReason, endedAt) {
  return { ...session, state: 'missed', endReason, endedAt, expiresAt: null };
}

function markEnded(session, endReason, endedAt) {
  const durationSec = Math.round((endedAt - session.startedAt) / 1000);
  return { ...session, state: 'ended', endReason, endedAt, durationSec, expiresAt: null };
}

/** Returns an active `session` after a phone reported connected audio, which proves that both phones are present. */
export function renewSession(session, now) {
  return { ...session, lastConnectedAt: now, expiresAt: now + RECONNECT_TIMEOUT_MS };
}

export function activateSession(session, now) {
  return renewSession({ ...session, state: 'active', startedAt: now }, now);
}

/** Returns an expired `session` as closed. The wait for a lost phone is not part of the duration. */
export function expireSession(session) {
  if (session.state === 'ringing') return markMissed(session, 'unanswered', session.expiresAt);
  return markEnded(session, 'connectionLost', session.lastConnectedAt);
}

/** Returns an open `session` after `userId` canceled, declined or ended it. */
export function hangUpSession(session, userId, now) {
  if (session.state === 'ringing') {
    return markMissed(session, userId === session.studentId ? 'declined' : 'canceled', now);
  }
  const isAudioConnected = now - session.lastConnectedAt <= 2 * HEARTBEAT_INTERVAL_MS;
  return markEnded(session, 'hungUp', isAudioConnected ? now : session.lastConnectedAt);
}
