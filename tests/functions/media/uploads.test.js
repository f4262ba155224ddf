import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { requireVerifiedMedia, withMediaFile } from '@etudio/backend/src/media/mediaFiles.js';
import { getUploadKey } from '@etudio/backend/src/media/mediaObjects.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { uploadMedia } from '@etudio/dev/fixtures/media.js';
import { assertRefused } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';
import { encodeTone } from './sampleFiles.js';

const MEGABYTE = 1024 * 1024;
const AUDIO = encodeTone('m4a');

const { context, teacher, otherTeacher, student, otherStudent, parent } = await createTestStudio();

function createUpload(user, overrides) {
  const upload = { kind: 'audio', sizeBytes: AUDIO.length, parentCollection: 'content', parentId: 'content-1' };
  return callAs(context, user, 'createMediaUpload', { mediaId: randomUUID(), ...upload, ...overrides });
}

function uploadAudio(parentId = 'content-1') {
  return uploadMedia(context, teacher, { bytes: AUDIO, kind: 'audio', parentId });
}

for (const [kind, limitMegabytes] of [
  ['pdf', 20],
  ['audio', 50],
]) {
  test(`signs an upload of ${limitMegabytes} MB of ${kind}`, async () => {
    const { uploadUrl } = await createUpload(teacher, { kind, sizeBytes: limitMegabytes * MEGABYTE });

    assert.ok(URL.canParse(uploadUrl));
  });

  test(`refuses one byte more than ${limitMegabytes} MB of ${kind}`, async () => {
    await assertRefused(createUpload(teacher, { kind, sizeBytes: limitMegabytes * MEGABYTE + 1 }), 'file-too-large');
  });
}

for (const operation of ['createMediaUpload', 'finishMediaUpload', 'removeMedia']) {
  test(`refuses ${operation} for a parent`, async () => {
    await assertRefused(callAs(context, parent, operation, { mediaId: 'media-1' }), 'wrong-role');
  });
}

for (const operation of ['createMediaUpload', 'finishMediaUpload', 'getMediaUrl', 'removeMedia']) {
  test(`refuses ${operation} with a path as the media id`, async () => {
    await assertRefused(callAs(context, teacher, operation, { mediaId: '../media-1' }), 'invalid-input');
  });
}

test('refuses a content file from a student', async () => {
  await assertRefused(createUpload(student), 'media-unavailable');
});

test("refuses a file for another teacher's content", async () => {
  await context.db.doc('content/foreign').set({ ownerId: otherTeacher.id });

  await assertRefused(createUpload(teacher, { parentId: 'foreign' }), 'media-unavailable');
});

test("refuses a recording for another student's attempt", async () => {
  await context.db.doc('attempts/attempt-1').set({ studentId: student.id, audioMediaId: 'attempt-1' });
  const upload = { mediaId: 'attempt-1', parentCollection: 'attempts', parentId: 'attempt-1' };

  await assertRefused(createUpload(otherStudent, upload), 'media-unavailable');
});

test('signs no second upload for a verified file', async () => {
  assert.deepEqual(await createUpload(teacher, { mediaId: await uploadAudio() }), { uploadUrl: null });
});

test("refuses an upload under another user's media id", async () => {
  await assertRefused(createUpload(otherTeacher, { mediaId: await uploadAudio() }), 'media-unavailable');
});

for (const operation of ['finishMediaUpload', 'removeMedia']) {
  test(`refuses ${operation} on another user's file`, async () => {
    await assertRefused(
      callAs(context, otherTeacher, operation, { mediaId: await uploadAudio() }),
      'media-unavailable',
    );
  });
}

test("refuses to attach another user's file", async () => {
  const expected = { mediaId: await uploadAudio(), ownerId: otherTeacher.id, kind: 'audio', parentId: 'content-1' };

  await assertRefused(requireVerifiedMedia(context, expected), 'media-not-ready');
});

test('keeps a verified file when its old upload URL is used again', async () => {
  const mediaId = await uploadAudio();

  await context.storage.putObject(getUploadKey(mediaId), Buffer.alloc(AUDIO.length));
  await callAs(context, teacher, 'finishMediaUpload', { mediaId });

  assert.deepEqual(await withMediaFile(context, mediaId, readFile), AUDIO);
});

test('answers with a retryable code when the uploaded object is missing', async () => {
  await createUpload(teacher, { mediaId: 'never-sent' });

  await assert.rejects(callAs(context, teacher, 'finishMediaUpload', { mediaId: 'never-sent' }), { code: 'aborted' });
});

test('deletes the stored object of a removed file', async () => {
  const mediaId = await uploadAudio();

  await callAs(context, teacher, 'removeMedia', { mediaId });

  assert.deepEqual(await context.storage.listObjects(`media/${mediaId}/`), []);
});

test('refuses to remove a file that content uses', async () => {
  const mediaId = await uploadAudio('saved');
  await context.db.doc('content/saved').set({ ownerId: teacher.id, referenceMediaId: mediaId });

  await assertRefused(callAs(context, teacher, 'removeMedia', { mediaId }), 'media-in-use');
});
