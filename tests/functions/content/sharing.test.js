import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { deleteTeacherContent } from '@etudio/backend/src/content/deleteContent.js';
import { TEACHER_SEARCH_LIMIT } from '@etudio/backend/src/content/findTeacher.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { importPiece } from '@etudio/dev/fixtures/catalog.js';
import {
  createAudioOnlyContent,
  createUpload,
  readContent,
  SCALE_ID,
  shareWithTeacher,
} from '@etudio/dev/fixtures/content.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';
import { countContentFiles } from './countContentFiles.js';

const { context, teacher, otherTeacher, student, parent, readDocument } = await createTestStudio();
const colleague = await createTeacher(context, { name: 'Omar Haddad' });
await importPiece(context, SCALE_ID);

async function createSharedContent({ owner = teacher, create = createAudioOnlyContent } = {}) {
  const content = await create(context, { teacher: owner });
  await shareWithTeacher(context, { content, owner, colleague });
  return content;
}

async function copyContent(content, { user = colleague, contentId = randomUUID() } = {}) {
  await callAs(context, user, 'copyContent', { sourceContentId: content.id, contentId });
  return readContent(context, contentId);
}

const findTeacher = (email, user = teacher) => callAs(context, user, 'findTeacher', { email });
const getAudioUrl = (user, content) => callAs(context, user, 'getMediaUrl', { mediaId: content.referenceMediaId });
const unshareContent = (user, { id }) =>
  callAs(context, user, 'unshareContent', { contentId: id, teacherId: colleague.id });
const deleteContent = (user, { id }) => callAs(context, user, 'deleteContent', { contentId: id });
const readShare = ({ id }) => readDocument(`lessonShares/${id}_${colleague.id}`);

describe('findTeacher', () => {
  test('ignores letter case and surrounding spaces', async () => {
    const result = await findTeacher(` ${colleague.email.toUpperCase()} `);

    assert.deepEqual(result, { teacherId: colleague.id, name: 'Omar Haddad' });
  });

  test('does not match part of an address', async () => {
    await assertRefused(findTeacher(colleague.email.slice(0, -1)), 'teacher-not-found');
  });

  test("does not reveal a parent's account", async () => {
    await assertRefused(findTeacher(parent.email), 'teacher-not-found');
  });

  test("refuses the caller's own address", async () => {
    await assertRefused(findTeacher(teacher.email), 'share-with-self');
  });

  test('refuses a search beyond the hourly limit', async () => {
    for (let count = 0; count < TEACHER_SEARCH_LIMIT.maxCount; count++)
      await findTeacher(colleague.email, otherTeacher);

    await assertRefused(findTeacher(colleague.email, otherTeacher), 'rate-limited');
  });
});

describe('shareContent', () => {
  test('records one share when it is repeated', async () => {
    const content = await createSharedContent();

    await shareWithTeacher(context, { content, owner: teacher, colleague });

    assertFields(await readContent(context, content.id), { sharedWithIds: [colleague.id] });
    assertFields(await readShare(content), { fromTeacherId: teacher.id, toTeacherName: 'Omar Haddad' });
  });

  test('lets the colleague play the audio, also when the owner has no subscription', async () => {
    const content = await createSharedContent({ owner: await createTeacher(context, { subscription: null }) });

    assert.match((await getAudioUrl(colleague, content)).url, /\.mp3/);
  });

  test('refuses a publisher item', async () => {
    const request = shareWithTeacher(context, { content: { id: SCALE_ID }, owner: teacher, colleague });

    await assertRefused(request, 'content-not-shareable');
  });

  test('refuses a colleague who passes a lesson on', async () => {
    const content = await createSharedContent();

    const request = shareWithTeacher(context, { content, owner: colleague, colleague: otherTeacher });

    await assertRefused(request, 'content-not-shareable');
  });

  test('refuses a copy', async () => {
    const content = await copyContent(await createSharedContent());

    const request = shareWithTeacher(context, { content, owner: colleague, colleague: otherTeacher });

    await assertRefused(request, 'content-not-shareable');
  });

  test('refuses a student as the recipient', async () => {
    const content = await createAudioOnlyContent(context, { teacher });

    const request = shareWithTeacher(context, { content, owner: teacher, colleague: student });

    await assertRefused(request, 'teacher-not-found');
  });
});

describe('unshareContent', () => {
  test("ends the colleague's access", async () => {
    const content = await createSharedContent();

    await unshareContent(teacher, content);

    await assertRefused(getAudioUrl(colleague, content), 'media-unavailable');
  });

  test('lets the colleague end the share', async () => {
    const content = await createSharedContent();

    await unshareContent(colleague, content);

    assert.equal(await readShare(content), null);
  });

  test('refuses a third teacher', async () => {
    await assertRefused(unshareContent(otherTeacher, await createSharedContent()), 'content-unavailable');
  });
});

describe('copyContent', () => {
  test('gives the colleague a ready copy of their own', async () => {
    const content = await createSharedContent();

    const copy = await copyContent(content);

    assertFields(copy, { ownerId: colleague.id, copiedFromId: content.id, processing: 'ready', sharedWithIds: [] });
  });

  test('keeps the files of a copy when the original is deleted', async () => {
    const content = await createSharedContent({ create: createUpload });
    const copy = await copyContent(content);

    await deleteContent(teacher, content);

    assert.equal(await countContentFiles(context, copy.id), 4);
    assert.match((await getAudioUrl(colleague, copy)).url, /\.mp3/);
  });

  test('copies nothing again when it is repeated', async () => {
    const content = await createSharedContent();
    const copy = await copyContent(content);

    assert.deepEqual(await copyContent(content, { contentId: copy.id }), copy);
  });

  test('refuses a publisher item', async () => {
    await assertRefused(copyContent({ id: SCALE_ID }), 'content-not-copyable');
  });

  test('refuses a teacher with whom the lesson is not shared', async () => {
    await assertRefused(copyContent(await createSharedContent(), { user: otherTeacher }), 'content-unavailable');
  });
});

describe('deleteContent', () => {
  test('deletes unassigned content with its files and shares', async () => {
    const content = await createSharedContent({ create: createUpload });

    await deleteContent(teacher, content);

    assert.equal(await readContent(context, content.id), null);
    assert.equal(await readShare(content), null);
    assert.equal(await countContentFiles(context, content.id), 0);
  });

  test('archives assigned content, whose audio the student can still play', async () => {
    const content = await createSharedContent();
    await assignPiece(context, { teacher, student, contentId: content.id });

    await deleteContent(teacher, content);

    assertFields(await readContent(context, content.id), { archived: true, sharedWithIds: [] });
    assert.match((await getAudioUrl(student, content)).url, /\.mp3/);
  });

  test('can be repeated', async () => {
    const content = await createSharedContent();
    await deleteContent(teacher, content);

    await assert.doesNotReject(deleteContent(teacher, content));
  });

  test('refuses the colleague with whom the lesson is shared', async () => {
    await assertRefused(deleteContent(colleague, await createSharedContent()), 'content-unavailable');
  });

  test('refuses a publisher item', async () => {
    await assertRefused(deleteContent(teacher, { id: SCALE_ID }), 'content-unavailable');
  });
});

describe('deleteTeacherContent', () => {
  test("deletes the teacher's own content", async () => {
    const owner = await createTeacher(context);
    const content = await createSharedContent({ owner });

    await deleteTeacherContent(context, owner.id);

    assert.equal(await readContent(context, content.id), null);
  });

  test('ends the shares that the teacher received', async () => {
    const recipient = await createTeacher(context);
    const content = await createAudioOnlyContent(context, { teacher });
    await shareWithTeacher(context, { content, owner: teacher, colleague: recipient });

    await deleteTeacherContent(context, recipient.id);

    assertFields(await readContent(context, content.id), { sharedWithIds: [] });
  });
});
