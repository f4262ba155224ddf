import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { processContent } from '@etudio/backend/src/content/processContent.js';
import { failStuckContent, PROCESSING_TIMEOUT_MS } from '@etudio/backend/src/content/processingRuns.js';
import { reprocessEditedContent } from '@etudio/backend/src/content/restartProcessing.js';
import { withMediaFile } from '@etudio/backend/src/media/mediaFiles.js';
import { readCatalogEntry } from '@etudio/catalog';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import {
  createAudioOnlyContent,
  createUpload,
  readContent,
  runProcessing,
  SCALE_ID,
  uploadContentFiles,
} from '@etudio/dev/fixtures/content.js';
import { assignPiece, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { synthesizePerformance } from '@etudio/dev/fixtures/performanceAudio.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';
import { encodeTone } from '../media/sampleFiles.js';
import { countContentFiles } from './countContentFiles.js';

const { context, teacher, otherTeacher, student } = await createTestStudio();
const SILENCE = encodeTone('wav', '-af volume=0');

function readJsonMedia(mediaId) {
  return withMediaFile(context, mediaId, async (filePath) => JSON.parse(await readFile(filePath, 'utf8')));
}

async function createUnprocessedUpload() {
  const input = await uploadContentFiles(context, { teacher });
  await callAs(context, teacher, 'createContent', input);
  return readContent(context, input.contentId);
}

async function retryProcessing({ id }, { feedbackEnabled = true, user = teacher } = {}) {
  await callAs(context, user, 'retryContentProcessing', { contentId: id, feedbackEnabled });
  return runProcessing(context, id);
}

async function changeInstrument(content, instrument) {
  await context.db.doc(`content/${content.id}`).update({ instrument });
  await reprocessEditedContent(context, { before: content, after: { ...content, instrument } });
  return runProcessing(context, content.id);
}

test('stores the notes of an upload with feedback as a piano roll', async () => {
  const content = await createUpload(context, { teacher });

  const { kind, notes } = await readJsonMedia(content.notationMediaId);

  assert.equal(kind, 'pianoRoll');
  assert.deepEqual(
    notes.map(({ midi }) => midi),
    [62, 64, 66, 67, 69, 71, 73, 74, 73, 71, 69, 67, 66, 64, 62],
  );
});

test("marks the wrong note of an attempt against the teacher's audio", async () => {
  const content = await createUpload(context, { teacher });
  const assignment = await assignPiece(context, { teacher, student, contentId: content.id });

  const audio = synthesizePerformance(SCALE_ID, { errors: { wrong: [2] } });
  const { noteMarks } = await submitAttempt(context, { assignment, audio });

  assert.deepEqual(
    noteMarks.filter(({ type }) => type === 'wrongPitch').map(({ noteIndex }) => noteIndex),
    [2],
  );
});

test('estimates the bpm of an upload without feedback and stores no analysis', async () => {
  const content = await createUpload(context, { teacher, feedbackEnabled: false });

  assert.ok(Math.abs(content.bpm - readCatalogEntry(SCALE_ID).bpm) <= 2, `bpm is ${content.bpm}`);
  assertFields(content, { processing: 'ready', feedbackRefId: null, notationMediaId: null });
});

test('measures an audio-only recording and gives it no feedback', async () => {
  const content = await createAudioOnlyContent(context, { teacher, audio: encodeTone('m4a') });

  assertFields(content, { processing: 'ready', feedbackEnabled: false, scorePdfMediaId: null });
  assert.equal(Math.round(content.durationSec), 5);
  assert.equal(content.waveform.length, 48);
});

test('fails a silent upload with feedback as no-signal', async () => {
  const content = await createUpload(context, { teacher, audio: SILENCE });

  assertFields(content, { processing: 'failed', failureReason: 'no-signal' });
});

test('fails an upload with feedback that is longer than an attempt can be', async () => {
  const audio = encodeTone('flac', '-af aresample=8000,apad=whole_dur=610');

  const content = await createUpload(context, { teacher, audio });

  assertFields(content, { processing: 'failed', failureReason: 'too-long-for-feedback' });
});

test('makes a failed upload ready on a retry without feedback', async () => {
  const content = await createUpload(context, { teacher, audio: SILENCE });

  const retriedContent = await retryProcessing(content, { feedbackEnabled: false });

  assertFields(retriedContent, { processing: 'ready', failureReason: null, feedbackEnabled: false });
});

test('ignores a retry of ready content', async () => {
  const content = await createUpload(context, { teacher });

  assert.deepEqual(await retryProcessing(content, { feedbackEnabled: false }), content);
});

test("refuses a retry of another teacher's content", async () => {
  const content = await createUpload(context, { teacher, audio: SILENCE });

  await assertRefused(retryProcessing(content, { user: otherTeacher }), 'content-unavailable');
});

test('keeps one analysis when a run is delivered twice at once', async () => {
  const { id } = await createUnprocessedUpload();

  await Promise.all([runProcessing(context, id), runProcessing(context, id)]);

  assert.equal(await countContentFiles(context, id), 4);
});

test('keeps a bpm that the owner entered during processing', async () => {
  const { id } = await createUnprocessedUpload();
  await context.db.doc(`content/${id}`).update({ bpm: 47 });

  assertFields(await runProcessing(context, id), { bpm: 47 });
});

test('leaves a run alone before its deadline', async () => {
  const { id } = await createUnprocessedUpload();

  await failStuckContent(context, TEST_NOW + PROCESSING_TIMEOUT_MS - 1);

  assertFields(await readContent(context, id), { processing: 'processing' });
});

test('fails a run that has no result at its deadline', async () => {
  const { id } = await createUnprocessedUpload();

  await failStuckContent(context, TEST_NOW + PROCESSING_TIMEOUT_MS);

  assertFields(await readContent(context, id), { processing: 'failed', failureReason: 'timeout' });
});

test('ignores a run that is delivered after it timed out', async () => {
  const { id, processingRunId } = await createUnprocessedUpload();
  await failStuckContent(context, TEST_NOW + PROCESSING_TIMEOUT_MS);

  await processContent(context, processingRunId);

  assertFields(await readContent(context, id), { processing: 'failed' });
});

test('analyzes an unassigned upload again for a corrected instrument', async () => {
  const content = await createUpload(context, { teacher, instrument: 'tuba' });

  const { notationMediaId } = await changeInstrument(content, 'violin');

  assert.equal((await readJsonMedia(notationMediaId)).notes.length, 15);
});

test('keeps the analysis of an assigned upload whose instrument changes', async () => {
  const content = await createUpload(context, { teacher });
  await assignPiece(context, { teacher, student, contentId: content.id });

  assertFields(await changeInstrument(content, 'viola'), { processing: 'ready', feedbackRefId: content.feedbackRefId });
});
