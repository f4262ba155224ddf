import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createParent, createStudent, createTeacher, linkTeacher } from '@etudio/dev/fixtures/people.js';
import { randomUUID } from 'node:crypto';
import { getButton, getText, pressButton, signIn } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getCallText } from '../support/liveLesson.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function openPhoneWithFakeAudio(openPhone, user) {
  const phone = await openPhone();
  await phone.goto('/?liveAudio=fake');
  await phone.addStyleTag({ content: '[data-testid=fake-live-audio] { display: none !important }' });
  await signIn(phone, user);
  return phone;
}

function reportAudioState(phone, state) {
  return phone.getByTestId('fake-live-audio').getByText(state).dispatchEvent('click');
}

async function findRingingSessionId({ db }, student) {
  const query = db.collection('liveSessions').where('studentId', '==', student.id).where('state', '==', 'ringing');
  return (await query.get()).docs[0].id;
}

async function startSession(backend, teacher, student) {
  const sessionId = randomUUID();
  await callAs(backend, teacher, 'startLiveSession', { sessionId, studentId: student.id });
  return sessionId;
}

async function captureCallState(phone, text, name) {
  await getCallText(phone, text).waitFor();
  await captureScreen(phone, name);
}

test("a teacher's call", async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher, name: 'Mia Tanaka' });
  await createStudent(backend, { teacher });
  await assignPiece(backend, { teacher, student });
  const phone = await openPhoneWithFakeAudio(openPhone, teacher);
  await pressButton(phone, 'Live lesson');
  await phone.getByRole('radio', { name: 'Mia Tanaka' }).click();
  await captureScreenVariants(phone, 'live-start-chosen');

  await pressButton(phone, 'Call Mia');
  await captureCallState(phone, 'Ringing…', 'live-call-ringing');
  await callAs(backend, student, 'endLiveSession', { sessionId: await findRingingSessionId(backend, student) });
  await captureCallState(phone, 'Call declined', 'live-call-declined');

  await pressButton(phone, 'Call again');
  await getCallText(phone, 'Ringing…').waitFor();
  const sessionId = await findRingingSessionId(backend, student);
  await callAs(backend, student, 'acceptLiveSession', { sessionId, requestId: randomUUID() });
  await reportAudioState(phone, 'connected');
  await getCallText(phone, 'Connected').waitFor();
  await captureScreenVariants(phone, 'live-call-connected');

  await pressButton(phone, 'Open score');
  await phone.getByTestId('call').getByTestId('notation').waitFor();
  await captureScreen(phone, 'live-call-score');
  await pressButton(phone, 'Close score');

  await phone.getByRole('switch', { name: 'Mute' }).check();
  await reportAudioState(phone, 'dropped');
  await captureCallState(phone, 'Reconnecting…', 'live-call-reconnecting-muted');
  await pressButton(phone, 'End');
  await captureCallState(phone, /seconds$/, 'live-call-ended');

  await pressButton(phone, 'Done');
  await pressButton(phone, /Mia Tanaka/);
  await getText(phone, 'Declined').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'live-history-teacher');
});

test('a call that cannot start', async ({ backend, openPhone }) => {
  const [teacher, otherTeacher] = await Promise.all([createTeacher(backend), createTeacher(backend)]);
  const phone = await openPhone(teacher);
  await pressButton(phone, 'Live lesson');
  await getText(phone, 'No students yet').waitFor();
  await captureScreen(phone, 'live-start-empty');

  const student = await createStudent(backend, { teacher });
  await linkTeacher(backend, { teacher: otherTeacher, student });
  await startSession(backend, otherTeacher, student);
  await pressButton(phone, 'Call Jonas');
  await getText(phone, 'on another call').waitFor();
  await captureScreen(phone, 'live-start-busy');

  await phone.context().clearPermissions();
  await phone.context().grantPermissions([]);
  await pressButton(phone, 'Call Jonas');
  await getText(phone, 'needs the microphone').waitFor();
  await phone.context().setOffline(true);
  await captureScreen(phone, 'live-start-offline-microphone-denied');
  await phone.context().setOffline(false);

  await backend.db.doc(`subscriptions/${teacher.id}`).update({ status: 'expired' });
  await getButton(phone, 'Call Jonas').waitFor({ state: 'hidden' });
  await captureScreen(phone, 'live-start-lapsed');
});

test("a student's incoming call", async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const phone = await openPhone(student);
  const sessionId = await startSession(backend, teacher, student);
  await getButton(phone, 'Accept').waitFor();
  await captureScreenVariants(phone, 'live-incoming-student');

  await callAs(backend, teacher, 'endLiveSession', { sessionId });
  await captureCallState(phone, 'Missed live lesson', 'live-incoming-missed');
});

test("a child's incoming call on the parent's phone", async ({ backend, openPhone }) => {
  const [teacher, parent] = await Promise.all([createTeacher(backend), createParent(backend)]);
  const student = await createStudent(backend, { teacher, parents: [parent] });
  const phone = await openPhone(parent);
  await startSession(backend, teacher, student);
  await captureCallState(phone, 'Hand to Mia', 'live-incoming-parent');
});
