import assert from 'node:assert/strict';
import { test } from 'node:test';
import { processAttempt } from '@etudio/backend/src/attempts/processAttempt.js';
import { createAudioOnlyContent, SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { getAssignmentKeys, submitAttempt, uploadAttempt } from '@etudio/dev/fixtures/homework.js';
import { createStudent } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';
import { encodeTone } from '../media/sampleFiles.js';

const FIVE_SECOND_AUDIO = encodeTone('m4a');

const { context, teacher, assignScale, readDocument } = await createTestStudio();
const content = await createAudioOnlyContent(context, { teacher });

/** Records one attempt at each of `recordingTimes` as a new student, and returns the week of 11 January and the link. */
async function practiceAt(timeZone, recordingTimes) {
  const student = await createStudent(context, { teacher });
  const assignment = await assignScale({ student, contentId: content.id });
  await context.db.doc(`users/${student.id}`).update({ timeZone });
  for (const recordedAt of recordingTimes) {
    await submitAttempt(context, { assignment, recordedAt, audio: FIVE_SECOND_AUDIO });
  }
  return {
    week: await readDocument(`practiceWeeks/${student.id}_${teacher.id}_2027-01-11`),
    link: await readDocument(`links/teacher_${teacher.id}_${student.id}`),
  };
}

test('sums the attempts and seconds of each day', async () => {
  const { week } = await practiceAt('UTC', ['2027-01-11T08:00Z', '2027-01-11T09:00Z', '2027-01-12T08:00Z']);

  assert.deepEqual(week.days, {
    '2027-01-11': { attemptCount: 2, durationSec: 10 },
    '2027-01-12': { attemptCount: 1, durationSec: 5 },
  });
});

test('counts Sunday evening in UTC as Monday for a student in Tokyo', async () => {
  const { week } = await practiceAt('Asia/Tokyo', ['2027-01-10T22:00Z']);

  assert.deepEqual(Object.keys(week.days), ['2027-01-11']);
});

test('uses UTC for a time zone that the server does not know', async () => {
  const { week } = await practiceAt('Mars/Olympus', ['2027-01-11T23:30Z']);

  assert.deepEqual(Object.keys(week.days), ['2027-01-11']);
});

test('keeps lastPracticedAt when an older recording arrives', async () => {
  const { link } = await practiceAt('UTC', ['2027-01-12T08:00Z', '2027-01-11T08:00Z']);

  assert.equal(link.lastPracticedAt, Date.parse('2027-01-12T08:00Z'));
});

test('records library practice in a week that has no teacher', async () => {
  const student = await createStudent(context, { teacher, timeZone: 'UTC' });

  await submitAttempt(context, { student, contentId: SCALE_ID });

  assertFields(await readDocument(`practiceWeeks/${student.id}_self_2027-01-11`), {
    teacherId: null,
    goalDays: 5,
  });
});

for (const phoneDate of ['2001-01-01', '2040-01-01']) {
  test(`replaces a recordedAt of ${phoneDate} with the time of arrival`, async () => {
    const keys = getAssignmentKeys(await assignScale({ contentId: content.id }));
    const fields = { ...keys, contentId: content.id, recordedAt: new Date(phoneDate) };
    const attemptId = await uploadAttempt(context, { ...fields, audio: FIVE_SECOND_AUDIO });

    await processAttempt(context, { attemptId, requestedAt: TEST_NOW });

    assertFields(await readDocument(`attempts/${attemptId}`), { recordedAt: TEST_NOW });
  });
}
