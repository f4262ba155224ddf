import { PORTS } from '@etudio/dev/addresses.js';
import { createAudioOnlyContent, createUpload, SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { assignPiece, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getButton, getText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { getScoreCanvas } from '../support/library.js';
import {
  assignToNewStudent,
  listStoredAttempts,
  playIntoMicrophone,
  recordAttempt,
  writeCountedInPerformance,
} from '../support/practice.js';
import { captureScreen, captureScreenVariants, captureWhenShown } from '../support/screenshots.js';

const COUNT_UP_MS = 1000;

async function waitForScores(page) {
  await getButton(page, 'Try again').waitFor();
  await page.waitForTimeout(COUNT_UP_MS);
}

function refuseNextCall(page) {
  const refusal = { status: 403, json: { error: { status: 'PERMISSION_DENIED' } } };
  return page.route(
    ({ port }) => Number(port) === PORTS.functions,
    (route) => route.fulfill(refusal),
    { times: 1 },
  );
}

function stallUploads(page) {
  return page.route(
    ({ port }) => Number(port) === PORTS.standIns,
    () => {},
  );
}

/** Opens Practice on content that `createContent` makes for a new teacher. */
async function openTeacherContent({ backend, openPhone }, createContent) {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const { id: contentId } = await createContent(backend, { teacher });
  await assignPiece(backend, {
    teacher,
    student,
    contentId,
    startTempo: 100,
    note: 'Use the whole bow on every note.',
  });
  const microphonePath = writeCountedInPerformance(SCALE_ID, { errors: { wrong: [6] } });
  const page = await openPhone(student, { microphonePath });
  await pressButton(page, 'Practice');
  return { page, student, microphonePath };
}

test('a piece with notation, from Listen to a drill', async ({ backend, openPhone }) => {
  const contentId = 'ode-to-joy-violin';
  const goal = { contentId, startTempo: 100, goalTempo: 110, note: 'Keep the dotted rhythm long in bar 4.' };
  const { student, assignment } = await assignToNewStudent(backend, goal);
  await submitAttempt(backend, { assignment, errors: { wrong: [3, 11, 20, 33, 40, 52], missed: [24, 45] } });
  const errors = { wrong: [11], early: [17], late: [21], missed: [25] };
  const microphonePath = writeCountedInPerformance(contentId, { errors });
  const page = await openPhone(student, { microphonePath });

  await pressButton(page, 'Practice');
  await page.getByTestId('notation').waitFor();
  await captureScreenVariants(page, 'practice-practice-ready');
  await pressButton(page, 'Listen');
  await page.getByTestId('playhead').waitFor();
  await captureScreen(page, 'practice-practice-listening');

  const performance = playIntoMicrophone(page, microphonePath);
  await captureWhenShown(page, 'Get ready', 'practice-practice-count-in');
  await captureWhenShown(page, /^0:1\d$/, 'practice-practice-recording');
  await performance;
  await pressButton(page, 'Stop');
  await waitForScores(page);
  await captureScreenVariants(page, 'practice-result-scored');

  await pressButton(page, 'Bar 3: wrong note');
  await page.getByRole('slider', { name: 'Position in the recording' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'practice-result-note-selected');
  await pressButton(page, /Bar 3: you played/);
  await captureWhenShown(page, 'Just this part', 'practice-practice-drill');
  await pressButton(page, 'Bars 3–4');
  await captureWhenShown(page, 'Choose a passage', 'practice-practice-choose-bars');
});

test('a recording made offline that meets the goal', async ({ backend, openPhone }) => {
  const { student } = await assignToNewStudent(backend, { startTempo: 100, minAttempts: 1 });
  const microphonePath = writeCountedInPerformance(SCALE_ID);
  const page = await openPhone(student, { microphonePath, permissions: [] });

  await pressButton(page, 'Practice');
  await page.getByTestId('notation').waitFor();
  await captureWhenShown(page, 'Open settings', 'practice-practice-microphone-denied');

  await page.context().grantPermissions(['microphone']);
  await page.context().setOffline(true);
  await pressButton(page, 'Back');
  await pressButton(page, 'Practice');
  await captureWhenShown(page, 'will be sent later', 'practice-practice-offline');
  await recordAttempt(page, microphonePath);
  await captureWhenShown(page, 'Uploading', 'practice-result-offline');

  await page.context().setOffline(false);
  await waitForScores(page);
  await captureScreen(page, 'practice-result-goal-met');
});

test("a teacher's upload", async ({ backend, openPhone }) => {
  const { page, microphonePath } = await openTeacherContent({ backend, openPhone }, createUpload);

  await getScoreCanvas(page).waitFor();
  await captureScreen(page, 'practice-practice-pdf');
  await page.getByRole('radio', { name: 'Timeline' }).click();
  await captureScreen(page, 'practice-practice-timeline');
  await pressButton(page, 'All of it');
  await captureWhenShown(page, 'Choose a passage', 'practice-practice-choose-times');
  await pressButton(page, 'Done');

  await recordAttempt(page, microphonePath);
  await waitForScores(page);
  await captureScreen(page, 'practice-result-timeline');
});

test('audio-only homework, and results without scores', async ({ backend, openPhone }) => {
  const { page, student, microphonePath } = await openTeacherContent({ backend, openPhone }, createAudioOnlyContent);

  await captureWhenShown(page, 'Listen, then play', 'practice-practice-audio-only');
  await recordAttempt(page, microphonePath);
  await captureWhenShown(page, 'Sent to the teacher', 'practice-result-unscored');

  const [{ id }] = await listStoredAttempts(backend, student);
  const attemptReference = backend.db.doc(`attempts/${id}`);
  await attemptReference.update({ state: 'failed', failureReason: 'no-signal', attemptNumber: null });
  await captureWhenShown(page, "We couldn't hear", 'practice-result-no-signal');
  await attemptReference.update({ failureReason: 'timeout' });
  await captureWhenShown(page, 'Scoring took too long', 'practice-result-timeout');

  await refuseNextCall(page);
  await stallUploads(page);
  await pressButton(page, 'Record again');
  await pressButton(page, 'Record');
  await getText(page, /^0:0[1-9]$/)
    .first()
    .waitFor();
  await pressButton(page, 'Stop');
  await captureWhenShown(page, "recording couldn't be sent", 'practice-result-refused');
  await pressButton(page, 'Retry');
  await captureWhenShown(page, 'Sending your recording', 'practice-result-sending');
  await captureWhenShown(page, 'longer than usual', 'practice-result-slow');
});
