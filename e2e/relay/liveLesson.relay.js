import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createLiveLessonAdapters } from '@etudio/dev/standIns/liveLessons/adapters.js';
import { getButton } from '../support/actions.js';
import { test as baseTest, expect } from '../support/fixtures.js';
import { measureReceivedStream, readCandidateTypes } from '../support/liveAudio.js';
import {
  acceptCall,
  expectReceivedTone,
  getCallText,
  openLessonPhones,
  ringStudent,
  STUDENT_TONE_HZ,
  TEACHER_TONE_HZ,
} from '../support/liveLesson.js';
import { clickAndReadTime, waitForTextTime } from '../support/pageTimes.js';
import { createTurnServer } from './turnServer.js';

const ROOM_OPERATIONS = ['startLiveSession', 'acceptLiveSession'];

/** Runs the callables that issue a room in this process, because the emulator's context names no TURN server. */
function routeRoomOperations(phone, context, user) {
  return phone.route('**/etudio-api', async (route) => {
    const { operation, input } = route.request().postDataJSON().data;
    if (!ROOM_OPERATIONS.includes(operation)) return route.continue();
    return route.fulfill({ json: { result: await callAs(context, user, operation, input) } });
  });
}

const test = baseTest.extend({
  /** A ringing call whose phones may connect only through `turnServer`. */
  lesson: async ({ backend, openPhone }, provide) => {
    const turnServer = await createTurnServer();
    const turnSettings = { turnUrls: turnServer.url, turnSecret: turnServer.secret, isRelayOnly: true };
    const context = { ...backend, ...createLiveLessonAdapters(turnSettings) };
    const lesson = await openLessonPhones({ backend, openPhone });
    await routeRoomOperations(lesson.teacherPhone, context, lesson.teacher);
    await routeRoomOperations(lesson.studentPhone, context, lesson.student);

    try {
      await turnServer.start();
      await ringStudent(lesson);
      await provide({ ...lesson, turnServer });
    } finally {
      await turnServer.stop();
    }
  },
});

test("relay: both tones pass through coturn with the function's credentials", async ({ lesson }) => {
  const { teacherPhone, studentPhone } = lesson;

  const [acceptedAt, ...connectedTimes] = await Promise.all([
    clickAndReadTime(getButton(studentPhone, 'Accept')),
    waitForTextTime(teacherPhone, '[role=status]', 'Connected'),
    waitForTextTime(studentPhone, '[role=status]', 'Connected'),
  ]);

  await expectReceivedTone(studentPhone, TEACHER_TONE_HZ);
  await expectReceivedTone(teacherPhone, STUDENT_TONE_HZ);
  expect(await readCandidateTypes(teacherPhone)).toEqual(['relay', 'relay']);
  console.log(`Accept to Connected on both phones: ${Math.max(...connectedTimes) - acceptedAt} ms`);
  console.log(`Received audio: ${Math.round((await measureReceivedStream(teacherPhone)).bitrateKbps)} kbps`);
});

test('relay: a call reconnects after coturn restarts', async ({ lesson }) => {
  const { teacherPhone, turnServer } = lesson;
  await acceptCall(lesson);

  await turnServer.stop();
  await expect(getCallText(teacherPhone, 'Reconnecting…')).toBeVisible();
  await turnServer.start();

  await expect(getCallText(teacherPhone, 'Connected')).toBeVisible();
  await expectReceivedTone(teacherPhone, STUDENT_TONE_HZ);
});
