import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { assertFields } from '../../support/assertFields.js';
import { createAccountStudio } from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

function archiveStudent({ context, teacher, student }) {
  return callAs(context, teacher, 'archiveStudent', { studentId: student.id });
}

function readLink({ readDocument, teacher, student }) {
  return readDocument(`links/teacher_${teacher.id}_${student.id}`);
}

test('deactivates the link', async () => {
  const studio = await createAccountStudio();

  await archiveStudent(studio);

  assertFields(await readLink(studio), { active: false });
});

test('withdraws open work and keeps it as history', async () => {
  const studio = await createAccountStudio();
  const assignment = await studio.assignScale();

  await archiveStudent(studio);

  assertFields(await studio.readAssignment(assignment), { open: false, withdrawnAt: TEST_NOW });
});

test('revokes an open invite to another parent', async () => {
  const studio = await createAccountStudio();
  const { code } = await studio.sendParentInvite();

  await archiveStudent(studio);

  await assertRefused(studio.previewCode(code), 'invite-revoked');
});

test('restores an archived student', async () => {
  const studio = await createAccountStudio();
  await archiveStudent(studio);

  await callAs(studio.context, studio.teacher, 'restoreStudent', { studentId: studio.student.id });

  assertFields(await readLink(studio), { active: true });
});
