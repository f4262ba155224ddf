import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { closeExpiredSessions } from '@etudio/backend/src/liveSessions/closeExpiredSessions.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { linkTeacher } from '@etudio/dev/fixtures/people.js';
import { createLiveLessonAdapters } from '@etudio/dev/standIns/liveLessons/adapters.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

let studio;

beforeEach(async () => {
  studio = await createTestStudio(createLiveLessonAdapters({ turnUrls: 'turn:turn.example', turnSecret: 'secret' }));
});

const runOperation = (user, operation, input) =>
  callAs(studio.context, user, operation, { sessionId: 'session-1', ...input });
const startSession = (user = studio.teacher, input) =>
  runOperation(user, 'startLiveSession', { studentId: studio.student.id, ...input });
const acceptSession = (user = studio.student, requestId = 'phone-1') =>
  runOperation(user, 'acceptLiveSession', { requestId });
const endSession = (user) => runOperation(user, 'endLiveSession');
const sendHeartbeat = (isConnected, user = studio.teacher) => runOperation(user, 'sendLiveHeartbeat', { isConnected });
const readSession = () => studio.readDocument('liveSessions/session-1');
const setElapsedSec = (elapsedSec) => studio.context.setNow(TEST_NOW + elapsedSec * 1000);
const expireSubscription = () =>
  studio.context.db.doc(`subscriptions/${studio.teacher.id}`).update({ status: 'expired' });

/** Starts a session, accepts it at 10 s and reports connected audio at 40 s. */
async function runLesson() {
  await startSession();
  setElapsedSec(10);
  await acceptSession();
  setElapsedSec(40);
  await sendHeartbeat(true);
}

async function startSessionOfOtherTeacher() {
  await linkTeacher(studio.context, { teacher: studio.otherTeacher, student: studio.student });
  await startSession(studio.otherTeacher, { sessionId: 'other-session' });
}

describe('startLiveSession', () => {
  test('stores a ringing session', async () => {
    await startSession();

    assertFields(await readSession(), { state: 'ringing', teacherId: studio.teacher.id, studentId: studio.student.id });
  });

  test('issues TURN credentials for the teacher', async () => {
    const { room } = await startSession();

    assert.equal(room.iceServers[0].username, `${TEST_NOW / 1000 + 14_400}:${studio.teacher.id}`);
  });

  test('changes nothing when the request is repeated', async () => {
    await runLesson();

    await startSession();

    assert.equal((await readSession()).state, 'active');
  });

  test("closes the session that the teacher's killed app left open", async () => {
    await runLesson();
    setElapsedSec(70);

    await startSession(studio.teacher, { sessionId: 'session-2' });

    assertFields(await readSession(), { state: 'ended', durationSec: 30 });
  });

  test("refuses while the student is in another teacher's call", async () => {
    await startSessionOfOtherTeacher();

    await assertRefused(startSession(), 'student-busy');
  });

  test("ignores another teacher's expired call", async () => {
    await startSessionOfOtherTeacher();
    setElapsedSec(45);

    assert.equal((await startSession()).session.state, 'ringing');
  });

  test("refuses the sessionId of another teacher's call", async () => {
    await startSessionOfOtherTeacher();

    await assertRefused(startSession(studio.teacher, { sessionId: 'other-session' }), 'invalid-input');
  });

  test('refuses a teacher whose subscription has lapsed', async () => {
    await expireSubscription();

    await assertRefused(startSession(), 'subscription-required');
  });

  test('refuses a teacher with no link', () => assertRefused(startSession(studio.otherTeacher), 'not-linked'));

  test('refuses a student', () => assertRefused(startSession(studio.student), 'wrong-role'));

  test('refuses a sessionId that is a path', () =>
    assertRefused(startSession(studio.teacher, { sessionId: 'a/b/c' }), 'invalid-input'));
});

describe('a ringing session', () => {
  beforeEach(() => startSession());

  test('becomes active when the student accepts', async () => {
    setElapsedSec(10);

    await acceptSession();

    assertFields(await readSession(), { state: 'active', startedAt: TEST_NOW + 10_000 });
  });

  test('can be accepted again by the same request', async () => {
    await acceptSession();

    assert.equal((await acceptSession()).session.state, 'active');
  });

  test("cannot be accepted on the student's second phone", async () => {
    await acceptSession();

    await assertRefused(acceptSession(studio.student, 'phone-2'), 'lesson-answered');
  });

  test('cannot be accepted after 45 seconds', async () => {
    setElapsedSec(45);

    await assertRefused(acceptSession(), 'lesson-over');
  });

  test('cannot be accepted by another student', () => assertRefused(acceptSession(studio.otherStudent), 'not-found'));

  test('cannot be accepted by its teacher', () => assertRefused(acceptSession(studio.teacher), 'wrong-role'));

  test('cannot be accepted with an empty requestId', () =>
    assertRefused(acceptSession(studio.student, ''), 'invalid-input'));

  test('is missed when the student declines', async () => {
    await endSession(studio.student);

    assertFields(await readSession(), { state: 'missed', endReason: 'declined', durationSec: null });
  });

  test('is missed when the teacher cancels', async () => {
    await endSession(studio.teacher);

    assertFields(await readSession(), { state: 'missed', endReason: 'canceled' });
  });

  test('is missed at the first heartbeat after 45 seconds', async () => {
    setElapsedSec(45);

    await sendHeartbeat(false);

    assertFields(await readSession(), { state: 'missed', endReason: 'unanswered' });
  });
});

describe('an active session', () => {
  beforeEach(runLesson);

  test('records its duration from acceptance when it is ended', async () => {
    setElapsedSec(43);

    await endSession(studio.student);

    assertFields(await readSession(), { state: 'ended', endedAt: TEST_NOW + 43_000, durationSec: 33 });
  });

  test('keeps its duration when the other side also ends it', async () => {
    await endSession(studio.student);
    setElapsedSec(44);

    await endSession(studio.teacher);

    assert.equal((await readSession()).durationSec, 30);
  });

  test('ends as a lost connection when the audio of one phone fails', async () => {
    await runOperation(studio.student, 'endLiveSession', { hasFailed: true });

    assert.equal((await readSession()).endReason, 'connectionLost');
  });

  test('can be ended after the subscription lapses', async () => {
    await expireSubscription();

    await endSession(studio.teacher);

    assert.equal((await readSession()).state, 'ended');
  });

  test('loses its signaling messages when it is ended', async () => {
    const signalingMessages = studio.context.db.collection('liveSessions/session-1/signalingMessages');
    await signalingMessages.add({ payload: '{}' });

    await endSession(studio.teacher);

    assert.equal((await signalingMessages.get()).size, 0);
  });

  test('ends at its last connected heartbeat when one app is killed', async () => {
    setElapsedSec(60);
    await sendHeartbeat(false);
    setElapsedSec(85);

    await sendHeartbeat(false);

    assertFields(await readSession(), { state: 'ended', endReason: 'connectionLost', durationSec: 30 });
  });

  test('is ended by the periodic job when both apps are killed', async () => {
    await closeExpiredSessions(studio.context, TEST_NOW + 600_000);

    assertFields(await readSession(), { state: 'ended', durationSec: 30 });
  });

  test('is left open by the periodic job while heartbeats are recent', async () => {
    await closeExpiredSessions(studio.context, TEST_NOW + 84_000);

    assert.equal((await readSession()).state, 'active');
  });

  test('cannot be ended by another teacher', () => assertRefused(endSession(studio.otherTeacher), 'not-found'));

  test('cannot be ended by a parent', () => assertRefused(endSession(studio.parent), 'wrong-role'));

  test('refuses a heartbeat of another student', () =>
    assertRefused(sendHeartbeat(true, studio.otherStudent), 'not-found'));

  test('refuses a heartbeat whose isConnected is not a boolean', () =>
    assertRefused(sendHeartbeat('yes'), 'invalid-input'));
});
