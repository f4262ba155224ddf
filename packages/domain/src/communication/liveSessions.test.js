import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  activateSession,
  buildRingingSession,
  expireSession,
  hangUpSession,
  hasSessionExpired,
  renewSession,
} from './liveSessions.js';

const RINGING_SESSION = buildRingingSession('session-1', { teacherId: 'teacher-1', studentId: 'student-1' }, 0);
// Accepted at 10 s, with audio last reported at 70 s.
const ACTIVE_SESSION = renewSession(activateSession(RINGING_SESSION, 10_000), 70_000);

test('rings until just before 45 seconds', () => {
  assert.equal(hasSessionExpired(RINGING_SESSION, 44_999), false);
});

test('expires a ringing session at 45 seconds', () => {
  assert.equal(hasSessionExpired(RINGING_SESSION, 45_000), true);
});

test('never expires a closed session', () => {
  assert.equal(hasSessionExpired(expireSession(RINGING_SESSION), 90_000), false);
});

test('measures the duration from acceptance to the hang-up', () => {
  assert.equal(hangUpSession(ACTIVE_SESSION, 'teacher-1', 73_000).durationSec, 63);
});

test('leaves the reconnection wait out of the duration of a session that is hung up', () => {
  assert.equal(hangUpSession(ACTIVE_SESSION, 'teacher-1', 100_000).durationSec, 60);
});

test('leaves the reconnection wait out of the duration of an expired session', () => {
  assert.equal(expireSession(ACTIVE_SESSION).durationSec, 60);
});
