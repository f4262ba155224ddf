import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createSecureServer } from 'node:http2';
import { Agent } from 'node:https';
import { connect } from 'node:net';
import { describe, test } from 'node:test';
import { createApnsSender } from '@etudio/backend/src/adapters/apnsSender.js';
import { createFcmSender } from '@etudio/backend/src/adapters/fcmSender.js';
import { LOOPBACK_HOST } from '@etudio/dev/addresses.js';
import { initializeApp } from 'firebase-admin/app';
import { getMessaging } from 'firebase-admin/messaging';
import { jwtVerify } from 'jose';
import { assertFields } from '../../support/assertFields.js';
import { createCertificate } from '../../support/certificates.js';
import { startMockServer } from '../../support/mockServer.js';

const PUSH = {
  token: 'token-1',
  title: 'Live lesson',
  body: 'Clara Novak is calling.',
  payload: { kind: 'liveLesson', targetId: 'session-1' },
  collapseKey: `liveLesson/${'a'.repeat(100)}`,
  ttlSec: 45,
};

describe('FCM sender', () => {
  async function startMockFcm(t, response = { body: { name: 'projects/demo-push/messages/1' } }) {
    const { port, requests } = await startMockServer(t, () => response);
    // The Admin SDK takes an agent but no address, so this agent opens every connection to the mock.
    const httpAgent = new Agent();
    httpAgent.createConnection = () => connect(port, LOOPBACK_HOST);
    const credential = { getAccessToken: async () => ({ access_token: 'access-token-1', expires_in: 3600 }) };
    const app = initializeApp({ projectId: 'demo-push', credential, httpAgent }, randomUUID());
    return { sender: createFcmSender(getMessaging(app)), requests };
  }

  function buildErrorResponse(status, errorCode) {
    const details = [{ '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode }];
    return { status, body: { error: { code: status, message: errorCode, details } } };
  }

  test('sends a notification message on the channel of its kind', async (t) => {
    const { sender, requests } = await startMockFcm(t);

    assert.equal(await sender.sendPush(PUSH), 'sent');

    assert.equal(requests[0].url, '/v1/projects/demo-push/messages:send');
    assert.deepEqual(requests[0].body.message, {
      token: 'token-1',
      notification: { title: 'Live lesson', body: 'Clara Novak is calling.' },
      data: { body: '{"kind":"liveLesson","targetId":"session-1"}' },
      android: { priority: 'high', ttl: '45s', notification: { channel_id: 'liveLesson', tag: PUSH.collapseKey } },
    });
  });

  test('reports an unregistered token', async (t) => {
    const { sender } = await startMockFcm(t, buildErrorResponse(404, 'UNREGISTERED'));

    assert.equal(await sender.sendPush(PUSH), 'unregistered');
  });

  test('rejects on any other error', async (t) => {
    const { sender } = await startMockFcm(t, buildErrorResponse(429, 'QUOTA_EXCEEDED'));

    await assert.rejects(sender.sendPush(PUSH), /QUOTA_EXCEEDED/);
  });
});

describe('APNs sender', () => {
  const serverIdentity = createCertificate('APNs', { extension: `subjectAltName=IP:${LOOPBACK_HOST}` });
  const signingKey = createCertificate('Signing key');

  async function startMockApns(t, response = {}) {
    const cert = serverIdentity.certificate.toString();
    const server = createSecureServer({ key: serverIdentity.privateKey, cert });
    const { port, requests } = await startMockServer(t, () => response, server);
    const credentials = { teamId: 'team-1', keyId: 'key-1', privateKey: signingKey.privateKey };
    const sender = createApnsSender({
      ...credentials,
      bundleId: 'test.etudio.app',
      host: LOOPBACK_HOST,
      port,
      ca: [cert],
    });
    t.after(sender.close);
    return { sender, requests };
  }

  test('sends an alert with its data under the key that expo-notifications reads', async (t) => {
    const { sender, requests } = await startMockApns(t);

    assert.equal(await sender.sendPush(PUSH), 'sent');

    assert.equal(requests[0].url, '/3/device/token-1');
    assert.deepEqual(requests[0].body, {
      aps: { alert: { title: 'Live lesson', body: 'Clara Novak is calling.' }, sound: 'default' },
      body: { kind: 'liveLesson', targetId: 'session-1' },
    });
  });

  test('sets the topic, the expiry and a collapse id of at most 64 bytes', async (t) => {
    const { sender, requests } = await startMockApns(t);
    t.mock.method(Date, 'now', () => 1_800_000_000_000);

    await sender.sendPush(PUSH);

    const { headers } = requests[0];
    assertFields(headers, {
      'apns-topic': 'test.etudio.app',
      'apns-push-type': 'alert',
      'apns-expiration': '1800000045',
    });
    assert.match(headers['apns-collapse-id'], /^[\w-]{1,64}$/);
  });

  test("signs the request with the team's key", async (t) => {
    const { sender, requests } = await startMockApns(t);

    await sender.sendPush(PUSH);

    const [, token] = requests[0].headers.authorization.split(' ');
    const { protectedHeader } = await jwtVerify(token, signingKey.certificate.publicKey, { issuer: 'team-1' });
    assertFields(protectedHeader, { alg: 'ES256', kid: 'key-1' });
  });

  test('reports an unregistered token', async (t) => {
    const { sender } = await startMockApns(t, { status: 410, body: { reason: 'Unregistered', timestamp: 1 } });

    assert.equal(await sender.sendPush(PUSH), 'unregistered');
  });

  test('rejects a token of the other APNs environment', async (t) => {
    const { sender } = await startMockApns(t, { status: 400, body: { reason: 'BadDeviceToken' } });

    await assert.rejects(sender.sendPush(PUSH), /400: BadDeviceToken/);
  });
});
