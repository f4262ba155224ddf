import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { getUploadKey } from '@etudio/backend/src/media/mediaObjects.js';
import { sweepAbandonedMedia } from '@etudio/backend/src/media/sweepAbandonedMedia.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { uploadMedia } from '@etudio/dev/fixtures/media.js';
import { addHours } from 'date-fns';
import { createTestContext } from '../../support/testContext.js';
import { createTestMediaAdapters } from '../../support/testMedia.js';
import { encodeTone } from './sampleFiles.js';

const TEACHER = { id: 'teacher-1', role: 'teacher' };
const STUDENT = { id: 'student-1', role: 'student' };
const AUDIO = encodeTone('m4a');
const CONTENT_FILE = { mediaId: 'media-1', kind: 'audio', parentCollection: 'content', parentId: 'content-1' };
const RECORDING = { mediaId: 'media-1', kind: 'audio', parentCollection: 'attempts', parentId: 'media-1' };

let context;

beforeEach(async () => {
  context = createTestContext(createTestMediaAdapters());
  // Stored objects carry the real time.
  context.setNow(Date.now());
  await context.db.doc('attempts/media-1').set({ studentId: STUDENT.id, audioMediaId: 'media-1', state: 'uploading' });
});

async function startUpload(user, upload) {
  await callAs(context, user, 'createMediaUpload', { ...upload, sizeBytes: AUDIO.length });
  await context.storage.putObject(getUploadKey(upload.mediaId), AUDIO);
}

function sweepAfterHours(hourCount) {
  return sweepAbandonedMedia(context, addHours(context.getNow(), hourCount).getTime());
}

async function countStoredItems() {
  const objects = await Promise.all(['uploads/', 'media/media-1/'].map(context.storage.listObjects));
  return { documentCount: (await context.db.collection('media').get()).size, objectCount: objects.flat().length };
}

test('keeps an unfinished upload for a day', async () => {
  await startUpload(TEACHER, CONTENT_FILE);

  await sweepAfterHours(23);

  assert.deepEqual(await countStoredItems(), { documentCount: 1, objectCount: 1 });
});

test('deletes an unfinished upload after a day', async () => {
  await startUpload(TEACHER, CONTENT_FILE);

  await sweepAfterHours(25);

  assert.deepEqual(await countStoredItems(), { documentCount: 0, objectCount: 0 });
});

test('deletes a verified file that no content names', async () => {
  await uploadMedia(context, TEACHER, { ...CONTENT_FILE, bytes: AUDIO });

  await sweepAfterHours(25);

  assert.deepEqual(await countStoredItems(), { documentCount: 0, objectCount: 0 });
});

test('keeps a file that its content names', async () => {
  await uploadMedia(context, TEACHER, { ...CONTENT_FILE, bytes: AUDIO });
  await context.db.doc('content/content-1').set({ ownerId: TEACHER.id, referenceMediaId: 'media-1' });

  await sweepAfterHours(25);

  assert.deepEqual(await countStoredItems(), { documentCount: 1, objectCount: 1 });
});

test('keeps the verified recording of an attempt that is still uploading', async () => {
  await uploadMedia(context, STUDENT, { ...RECORDING, bytes: AUDIO });

  await sweepAfterHours(1000);

  assert.deepEqual(await countStoredItems(), { documentCount: 1, objectCount: 1 });
});

test('lets a phone repeat the upload of a recording that was swept', async () => {
  await startUpload(STUDENT, RECORDING);
  await sweepAfterHours(25);

  await assert.rejects(callAs(context, STUDENT, 'finishMediaUpload', RECORDING), { code: 'aborted' });
  await uploadMedia(context, STUDENT, { ...RECORDING, bytes: AUDIO });

  assert.deepEqual(await countStoredItems(), { documentCount: 1, objectCount: 1 });
});
