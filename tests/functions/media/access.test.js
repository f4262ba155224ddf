import assert from 'node:assert/strict';
import { test } from 'node:test';
import { copyMedia, deleteMediaOfParent, storeServerMedia } from '@etudio/backend/src/media/mediaFiles.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createAudioOnlyContent, SCALE_ID, shareWithTeacher } from '@etudio/dev/fixtures/content.js';
import { assignPiece, getAssignmentKeys, uploadAttempt } from '@etudio/dev/fixtures/homework.js';
import { createTeacher, linkTeacher } from '@etudio/dev/fixtures/people.js';
import { assertRefused } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';
import { encodeTone } from './sampleFiles.js';

const studio = await createTestStudio();
const { context, teacher, otherTeacher, student, readDocument } = studio;
const colleague = await createTeacher(context);
await linkTeacher(context, { teacher: otherTeacher, student });

const upload = await createAudioOnlyContent(context, { teacher });
await shareWithTeacher(context, { content: upload, owner: teacher, colleague });
const assignment = await assignPiece(context, { teacher, student, contentId: upload.id });
const recordingId = await uploadAttempt(context, { ...getAssignmentKeys(assignment), audio: encodeTone('m4a') });

function getMediaUrl(user, mediaId) {
  return callAs(context, user, 'getMediaUrl', { mediaId });
}

async function assertReadable(user, mediaId) {
  assert.ok((await getMediaUrl(user, mediaId)).url.includes(mediaId));
}

for (const [description, mediaId] of [
  ['a recording', recordingId],
  ['an assigned upload', upload.referenceMediaId],
]) {
  for (const userName of ['teacher', 'student', 'parent']) {
    test(`gives the ${userName} a URL for ${description}`, () => assertReadable(studio[userName], mediaId));
  }

  for (const userName of ['otherTeacher', 'otherStudent', 'otherParent']) {
    test(`gives ${userName} no URL for ${description}`, async () => {
      await assertRefused(getMediaUrl(studio[userName], mediaId), 'media-unavailable');
    });
  }
}

test('gives a colleague a URL for a shared upload', () => assertReadable(colleague, upload.referenceMediaId));

test("gives any student a URL for a publisher's audio", async () => {
  const { content } = await studio.assignScale();

  await assertReadable(studio.otherStudent, content.referenceMediaId);
});

test("gives an account without a role no URL for a publisher's audio", async () => {
  const { content } = await studio.assignScale();

  await assertRefused(getMediaUrl({ id: 'bare-account' }, content.referenceMediaId), 'wrong-role');
});

test("gives no URL for a publisher's analysis", async () => {
  await studio.assignScale();
  const { feedbackRefId } = await readDocument(`content/${SCALE_ID}`);

  await assertRefused(getMediaUrl(teacher, feedbackRefId), 'media-unavailable');
});

test('gives the owner no URL for an analysis', async () => {
  const analysis = { ownerId: teacher.id, kind: 'analysis', parentId: upload.id, extension: 'json', bytes: '{}' };
  const mediaId = await storeServerMedia(context, analysis);

  await assertRefused(getMediaUrl(teacher, mediaId), 'media-unavailable');
  await assertRefused(callAs(context, teacher, 'finishMediaUpload', { mediaId }), 'media-unavailable');
});

test('keeps a copy readable after the original is deleted', async () => {
  const original = await createAudioOnlyContent(context, { teacher });
  const copyId = await copyMedia(context, original.referenceMediaId, { ownerId: colleague.id, parentId: 'copy-1' });

  await deleteMediaOfParent(context, 'content', original.id);

  await assertRefused(getMediaUrl(teacher, original.referenceMediaId), 'media-unavailable');
  assert.ok(await context.storage.getObject((await readDocument(`media/${copyId}`)).storageKey));
});
