import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLiveAudioRooms } from '@etudio/backend/src/adapters/liveAudioRooms.js';

function issueRoom(settings) {
  return createLiveAudioRooms({ turnUrls: 'turn:turn.example:3478', turnSecret: 'secret', ...settings }).issueRoom(
    'user-1',
    1_000_000,
  );
}

test('issues a username that expires after four hours', () => {
  assert.equal(issueRoom().iceServers[0].username, '15400:user-1');
});

test('signs the username with the shared secret', () => {
  // printf 15400:user-1 | openssl sha1 -hmac secret -binary | base64
  assert.equal(issueRoom().iceServers[0].credential, 'jxmX2sg3m1soKy+rgeOazIdnZLY=');
});

test('accepts spaces and a trailing comma in turnUrls', () => {
  const room = issueRoom({ turnUrls: ' stun:turn.example, turns:turn.example:443?transport=tcp,' });

  assert.deepEqual(room.iceServers[0].urls, ['stun:turn.example', 'turns:turn.example:443?transport=tcp']);
});

test('names an entry of turnUrls that has no scheme', () => {
  assert.throws(() => issueRoom({ turnUrls: 'turn.example:3478' }), /received turn\.example:3478/);
});

test('names no ICE server when turnUrls is empty', () => {
  assert.deepEqual(issueRoom({ turnUrls: '' }).iceServers, []);
});

test('restricts the transport to the relay when isRelayOnly is set', () => {
  assert.equal(issueRoom({ isRelayOnly: true }).iceTransportPolicy, 'relay');
});
