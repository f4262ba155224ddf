import assert from 'node:assert/strict';
import { test } from 'node:test';
import contentFeature from '@etudio/backend/src/content/index.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createUpload, readContent, runProcessing, uploadContentFiles } from '@etudio/dev/fixtures/content.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

const { context, teacher, otherTeacher, student, parent } = await createTestStudio();

for (const operation of Object.keys(contentFeature.callables)) {
  test(`${operation} refuses a student and a parent`, async () => {
    await assertRefused(callAs(context, student, operation), 'wrong-role');
    await assertRefused(callAs(context, parent, operation), 'wrong-role');
  });

  test(`${operation} refuses malformed input`, async () => {
    await assertRefused(callAs(context, teacher, operation, { contentId: 'a/b', email: 7 }), 'invalid-input');
  });
}

test('creates an upload of the caller in the state processing', async () => {
  const input = await uploadContentFiles(context, { teacher, title: '  Étude\nNo. 3 ' });

  await callAs(context, teacher, 'createContent', input);

  assertFields(await readContent(context, input.contentId), {
    title: 'Étude No. 3',
    source: 'upload',
    ownerId: teacher.id,
    ownerName: 'Clara Novak',
    processing: 'processing',
  });
});

test('changes nothing when the request is repeated', async () => {
  const input = await uploadContentFiles(context, { teacher });
  await callAs(context, teacher, 'createContent', input);
  const content = await runProcessing(context, input.contentId);

  await callAs(context, teacher, 'createContent', input);

  assert.deepEqual(await readContent(context, content.id), content);
});

test('lets a teacher with a lapsed subscription upload', async () => {
  const lapsedTeacher = await createTeacher(context, { subscription: { status: 'expired' } });

  assertFields(await createUpload(context, { teacher: lapsedTeacher }), { processing: 'ready' });
});

test('refuses the source publisher', async () => {
  const input = await uploadContentFiles(context, { teacher, source: 'publisher' });

  await assertRefused(callAs(context, teacher, 'createContent', input), 'invalid-input');
});

test('refuses an id that a catalog piece could have', async () => {
  const input = await uploadContentFiles(context, { teacher, contentId: 'ode-to-joy-viola' });

  await assertRefused(callAs(context, teacher, 'createContent', input), 'invalid-input');
});

test('refuses the files of another teacher', async () => {
  const input = await uploadContentFiles(context, { teacher: otherTeacher });

  await assertRefused(callAs(context, teacher, 'createContent', input), 'media-not-ready');
});

test('refuses audio in place of the score', async () => {
  const input = await uploadContentFiles(context, { teacher });

  const request = callAs(context, teacher, 'createContent', { ...input, scorePdfMediaId: input.referenceMediaId });

  await assertRefused(request, 'media-not-ready');
});
