import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createAudioOnlyContent, SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { synthesizePerformance } from '@etudio/dev/fixtures/performanceAudio.js';
import { assertFields } from '../../support/assertFields.js';
import { createTestStudio } from '../../support/testStudio.js';
import { encodeTone } from '../media/sampleFiles.js';

const { context, teacher, student, assignScale, readAssignment } = await createTestStudio();

test('scores a first attempt and sets its assignment in progress', async () => {
  const assignment = await assignScale();

  const attempt = await submitAttempt(context, { assignment, tempoPct: 70 });

  assertFields(attempt, { state: 'scored', attemptNumber: 1, metGoal: false });
  assert.ok(attempt.total >= 95, `total must be at least 95, received ${attempt.total}`);
  assertFields(await readAssignment(assignment), { status: 'inProgress', attemptCount: 1, bestTotal: attempt.total });
});

test('marks a wrong note', async () => {
  const attempt = await submitAttempt(context, { assignment: await assignScale(), errors: { wrong: [2] } });

  assertFields(attempt.noteMarks[2], { type: 'wrongPitch', midi: 66, playedMidi: 65 });
});

test('submits the assignment when the goal is met', async () => {
  const assignment = await assignScale({ minAttempts: 2 });
  await submitAttempt(context, { assignment, tempoPct: 80 });

  const attempt = await submitAttempt(context, { assignment });

  assert.equal(attempt.metGoal, true);
  assertFields(await readAssignment(assignment), { status: 'submitted', submittedLate: false, open: true });
});

test('does not submit a performance at half speed with the slider at the goal tempo', async () => {
  const assignment = await assignScale({ minAttempts: 1, targetScore: 50 });

  await submitAttempt(context, { assignment, tempoPct: 100, audio: synthesizePerformance(SCALE_ID, { tempoPct: 50 }) });

  assertFields(await readAssignment(assignment), { status: 'inProgress', bestTotalAtGoalTempo: null });
});

test('scores two bars without counting them toward a whole-piece goal', async () => {
  const assignment = await assignScale({ minAttempts: 1 });

  const attempt = await submitAttempt(context, { assignment, barRange: { startBar: 1, endBar: 2 } });

  assertFields(attempt, { state: 'scored', countsTowardGoal: false });
  assertFields(await readAssignment(assignment), { status: 'inProgress', attemptCount: 0, bestTotal: null });
});

for (const [recordedAt, submittedLate] of [
  ['2027-01-10T23:00+09:00', false],
  ['2027-01-11T01:00+09:00', true],
]) {
  test(`sets submittedLate to ${submittedLate} for a recording of ${recordedAt} that was due on 10 January`, async () => {
    const assignment = await assignScale({ minAttempts: 1, dueDate: '2027-01-10' });

    await submitAttempt(context, { assignment, recordedAt });

    assertFields(await readAssignment(assignment), { status: 'submitted', submittedLate });
  });
}

test('stores an attempt on audio-only content unscored, and counts it', async () => {
  const content = await createAudioOnlyContent(context, { teacher });
  const assignment = await assignScale({ contentId: content.id, minAttempts: 1 });

  const attempt = await submitAttempt(context, { assignment, audio: encodeTone('m4a') });

  assertFields(attempt, { state: 'unscored', total: null, durationSec: 5 });
  assertFields(await readAssignment(assignment), { status: 'submitted', attemptCount: 1, bestTotal: null });
});

test('fails silence on audio-only content with no-signal', async () => {
  const content = await createAudioOnlyContent(context, { teacher });
  const assignment = await assignScale({ contentId: content.id });

  const attempt = await submitAttempt(context, { assignment, audio: encodeTone('m4a', '-af volume=0') });

  assertFields(attempt, { state: 'failed', failureReason: 'no-signal' });
});

test('scores library practice with no assignment', async () => {
  const attempt = await submitAttempt(context, { student, contentId: SCALE_ID });

  assertFields(attempt, { state: 'scored', assignmentId: null, countsTowardGoal: false });
});

test('keeps a recording for a withdrawn assignment without submitting it', async () => {
  const assignment = await assignScale({ minAttempts: 1 });
  await callAs(context, teacher, 'withdrawAssignment', { assignmentId: assignment.id });

  const attempt = await submitAttempt(context, { assignment });

  assert.equal(attempt.state, 'scored');
  assertFields(await readAssignment(assignment), { open: false, submittedAt: null });
});

test('fails silence with no-signal and does not count it', async () => {
  const assignment = await assignScale();

  const attempt = await submitAttempt(context, { assignment, audio: encodeTone('m4a', '-af volume=0') });

  assertFields(attempt, { state: 'failed', failureReason: 'no-signal' });
  assertFields(await readAssignment(assignment), { status: 'assigned', attemptCount: 0 });
});

test('fails a passage that has no notes with no-match', async () => {
  const timeRange = { startSec: 100, endSec: 110 };

  const attempt = await submitAttempt(context, { assignment: await assignScale(), timeRange });

  assertFields(attempt, { state: 'failed', failureReason: 'no-match' });
});

test('counts twenty concurrent attempts and finds the best of them', async () => {
  const assignment = await assignScale();
  const recordings = Array(20).fill(synthesizePerformance(SCALE_ID, { errors: { wrong: [2, 6] } }));
  recordings[7] = synthesizePerformance(SCALE_ID);

  const attempts = await Promise.all(recordings.map((audio) => submitAttempt(context, { assignment, audio })));

  const { attemptCount, bestAttempt } = await readAssignment(assignment);
  assert.deepEqual([attemptCount, bestAttempt.id], [20, attempts[7].id]);
  assert.equal(new Set(attempts.map((attempt) => attempt.attemptNumber)).size, 20);
  assert.equal(attempts.filter((attempt) => attempt.metGoal).length, 1);
});
