import assert from 'node:assert/strict';
import { test } from 'node:test';
import { failStuckAttempts } from '@etudio/backend/src/attempts/failStuckAttempts.js';
import { finishAttempt } from '@etudio/backend/src/attempts/finishAttempt.js';
import { processAttempt } from '@etudio/backend/src/attempts/processAttempt.js';
import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { getAssignmentKeys, uploadAttempt } from '@etudio/dev/fixtures/homework.js';
import { synthesizePerformance } from '@etudio/dev/fixtures/performanceAudio.js';
import { MAX_MARK_COUNT } from '@etudio/scoring';
import { assertFields } from '../../support/assertFields.js';
import { TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

const AUDIO = synthesizePerformance(SCALE_ID);

const { context, assignScale, readDocument } = await createTestStudio();

async function createWaitingAttempt(fields) {
  const keys = getAssignmentKeys(await assignScale());
  return uploadAttempt(context, { ...keys, contentId: SCALE_ID, audio: AUDIO, ...fields });
}

function deliverEvent(attemptId, requestedAt = TEST_NOW) {
  return processAttempt(context, { attemptId, requestedAt });
}

async function readOutcome(attemptId) {
  const { state, failureReason = null, assignmentId } = await readDocument(`attempts/${attemptId}`);
  const { attemptCount } = await readDocument(`assignments/${assignmentId}`);
  return { state, failureReason, attemptCount };
}

test('counts an attempt once when its event is delivered three times', async () => {
  const attemptId = await createWaitingAttempt();

  await Promise.all([deliverEvent(attemptId), deliverEvent(attemptId)]);
  await deliverEvent(attemptId);

  assertFields(await readOutcome(attemptId), { state: 'scored', attemptCount: 1 });
});

test('fails an attempt whose scoring passes the 60-second deadline', async () => {
  const attemptId = await createWaitingAttempt();

  await deliverEvent(attemptId, TEST_NOW - 59_999);

  assert.deepEqual(await readOutcome(attemptId), { state: 'failed', failureReason: 'timeout', attemptCount: 0 });
});

test('scores the kept recording on Retry and counts it once', async () => {
  const attemptId = await createWaitingAttempt();
  await deliverEvent(attemptId, TEST_NOW - 59_999);

  await context.db.doc(`attempts/${attemptId}`).update({ state: 'scoring' });
  await deliverEvent(attemptId);

  assert.deepEqual(await readOutcome(attemptId), { state: 'scored', failureReason: null, attemptCount: 1 });
});

test('ignores an event that is older than the deadline', async () => {
  const attemptId = await createWaitingAttempt();

  await deliverEvent(attemptId, TEST_NOW - 60_000);

  assertFields(await readOutcome(attemptId), { state: 'scoring' });
});

for (const [remainingMs, expectedState] of [
  [1, 'scoring'],
  [0, 'failed'],
]) {
  test(`leaves a claimed attempt ${expectedState} when the job runs ${remainingMs} ms before its deadline`, async () => {
    const attemptId = await createWaitingAttempt({ scoringDeadlineAt: new Date(TEST_NOW) });

    await failStuckAttempts(context, TEST_NOW - remainingMs);

    assertFields(await readOutcome(attemptId), { state: expectedState });
  });
}

test('fails an attempt that no trigger claimed in 60 seconds', async () => {
  const attemptId = await createWaitingAttempt();

  await failStuckAttempts(context, Date.now() + 61_000);

  assertFields(await readOutcome(attemptId), { state: 'failed', failureReason: 'timeout' });
});

test('never fails an attempt that is uploading', async () => {
  const attemptId = await createWaitingAttempt();
  await context.db.doc(`attempts/${attemptId}`).update({ state: 'uploading' });

  await failStuckAttempts(context, Date.now() + 86_400_000);

  assertFields(await readOutcome(attemptId), { state: 'uploading' });
});

test('discards the result of a claim that a Retry has replaced', async () => {
  const attemptId = await createWaitingAttempt({ scoringDeadlineAt: new Date(TEST_NOW + 60_000) });
  const earlierClaim = { ...(await readDocument(`attempts/${attemptId}`)), scoringDeadlineAt: TEST_NOW };

  await finishAttempt(context, earlierClaim, { state: 'unscored' });

  assertFields(await readOutcome(attemptId), { state: 'scoring', attemptCount: 0 });
});

test('stores the largest result within the document size limit', async () => {
  const attemptId = await createWaitingAttempt();
  const mark = { type: 'wrongPitch', noteIndex: 5999, midi: 60, playedMidi: 61, cents: -12 };
  const noteMarks = Array(MAX_MARK_COUNT).fill({ ...mark, referenceTimeSec: 599.125, attemptTimeSec: 599.375 });

  await finishAttempt(context, await readDocument(`attempts/${attemptId}`), { state: 'scored', noteMarks });

  assertFields(await readOutcome(attemptId), { state: 'scored' });
});

test("does not score the reference audio as a student's recording", async () => {
  const attempt = await readDocument(`attempts/${await createWaitingAttempt()}`);
  const { referenceMediaId } = await readDocument(`content/${SCALE_ID}`);
  await context.db
    .doc(`attempts/${referenceMediaId}`)
    .set({ ...attempt, id: referenceMediaId, audioMediaId: referenceMediaId });

  await deliverEvent(referenceMediaId);

  assertFields(await readOutcome(referenceMediaId), { state: 'failed', attemptCount: 0 });
});
