import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markOverdueAssignments } from '@etudio/backend/src/assignments/dueDateJobs.js';
import { refreshAssignedContent } from '@etudio/backend/src/assignments/refreshAssignedContent.js';
import { createAudioOnlyContent } from '@etudio/dev/fixtures/content.js';
import { addComment, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { assertFields } from '../../support/assertFields.js';
import { TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

const { context, teacher, assignScale, readAssignment } = await createTestStudio();

test('marks an assignment overdue after its due time', async () => {
  const assignment = await assignScale();

  await markOverdueAssignments(context, assignment.dueAt + 1);

  assertFields(await readAssignment(assignment), { status: 'overdue', open: true });
});

test('leaves an assignment alone in the last millisecond of its due date', async () => {
  const assignment = await assignScale();

  await markOverdueAssignments(context, assignment.dueAt);

  assertFields(await readAssignment(assignment), { status: 'assigned' });
});

test('does not mark a submitted assignment overdue', async () => {
  const assignment = await assignScale({ minAttempts: 1 });
  await submitAttempt(context, { assignment });

  await markOverdueAssignments(context, assignment.dueAt + 1);

  assertFields(await readAssignment(assignment), { status: 'submitted' });
});

test('keeps the newest comment on the assignment when comments arrive out of order', async () => {
  const assignment = await assignScale();

  await addComment(context, { assignment, text: 'Newer' });
  await addComment(context, { assignment, text: 'Older', createdAt: TEST_NOW - 1000 });

  assertFields(await readAssignment(assignment), {
    latestComment: { authorName: 'Clara Novak', text: 'Newer', createdAt: TEST_NOW },
  });
});

test("carries a new title into the assignment's copy of the content", async () => {
  const content = await createAudioOnlyContent(context, { teacher });
  const assignment = await assignScale({ contentId: content.id });
  await context.db.doc(`content/${content.id}`).update({ title: 'Slow bows' });

  await refreshAssignedContent(context, { before: content, after: { ...content, title: 'Slow bows' } });

  assert.equal((await readAssignment(assignment)).content.title, 'Slow bows');
});
