import { expect, test } from '../support/fixtures.js';
import { measureReceivedStream, readMicrophoneSettings } from '../support/liveAudio.js';
import {
  connectLesson,
  expectReceivedTone,
  getCallText,
  readLessonSession,
  STUDENT_TONE_HZ,
} from '../support/liveLesson.js';

// The preview copies the page into an iframe, which drops its headers and receives messages as iOS does.
test('live lesson: the page joins under its own security policy, from a message sent as on Android', async ({
  backend,
  page,
}) => {
  const room = backend.liveAudioRooms.issueRoom('student-1', Date.now());
  await page.addInitScript(() => {
    window.pageMessages = [];
    window.ReactNativeWebView = { postMessage: (data) => window.pageMessages.push(JSON.parse(data)) };
  });
  await page.goto(room.pageUrl);

  const joinMessage = JSON.stringify({ type: 'join', room, isCaller: false, settings: {} });
  await page.evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), joinMessage);

  await expect
    .poll(() => page.evaluate(() => window.pageMessages.at(-1)))
    .toMatchObject({ signal: { type: 'joined' } });
});

test('live lesson: with headphones, unprocessed audio arrives as Opus at 96 kbps or more', async ({
  backend,
  openPhone,
}) => {
  const { teacherPhone, studentPhone } = await connectLesson({ backend, openPhone });

  await studentPhone.getByRole('switch', { name: 'Headphones' }).check();

  await expect
    .poll(() => readMicrophoneSettings(studentPhone))
    .toMatchObject({ echoCancellation: false, noiseSuppression: false, autoGainControl: false });
  await expectReceivedTone(teacherPhone, STUDENT_TONE_HZ);
  const { mimeType, bitrateKbps } = await measureReceivedStream(teacherPhone);
  expect(mimeType).toBe('audio/opus');
  expect(bitrateKbps).toBeGreaterThanOrEqual(96);
});

test("live lesson: the server ends the session after the student's app is killed", async ({ backend, openPhone }) => {
  const { teacher, teacherPhone, studentPhone } = await connectLesson({ backend, openPhone });

  await studentPhone.close();
  await expect(getCallText(teacherPhone, 'Reconnecting…')).toBeVisible();
  // Skips the rest of the reconnection timeout, which the function tests cover.
  const { id } = await readLessonSession(backend, teacher);
  await backend.db.doc(`liveSessions/${id}`).update({ expiresAt: new Date() });

  await expect(getCallText(teacherPhone, 'Connection lost')).toBeVisible();
  expect(await readLessonSession(backend, teacher)).toMatchObject({ state: 'ended', endReason: 'connectionLost' });
});
