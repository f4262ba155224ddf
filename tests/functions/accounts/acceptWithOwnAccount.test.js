import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createStudent } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { ADULT_BIRTH_DATE, createAccountStudio } from '../../support/testAccounts.js';
import { assertRefused } from '../../support/testContext.js';

function acceptAs(context, user, input) {
  return callAs(context, user, 'acceptInviteWithOwnAccount', { hasConsent: true, ...input });
}

test("adds a sibling to the parent's account", async () => {
  const { context, parent, sendInvite, countDocuments } = await createAccountStudio();
  const { code } = await sendInvite({ email: parent.email });

  await acceptAs(context, parent, { code });

  assert.equal(await countDocuments('links', 'parentId', parent.id), 2);
});

test('links an existing child to a second teacher', async () => {
  const { context, parent, student, otherTeacher, sendInvite, readDocument } = await createAccountStudio();
  const { code } = await sendInvite({ teacher: otherTeacher, email: parent.email, instrument: 'piano' });

  await acceptAs(context, parent, { code, childId: student.id });

  assertFields(await readDocument(`links/teacher_${otherTeacher.id}_${student.id}`), {
    studentName: 'Mia Tanaka',
    instrument: 'piano',
    parentNames: { [parent.id]: 'Yuki Tanaka' },
  });
});

test('links an adult student to a second teacher and returns no token', async () => {
  const { context, otherTeacher, sendInvite, countDocuments } = await createAccountStudio();
  const adult = await createStudent(context, { teacher: otherTeacher });
  const { code } = await sendInvite({ email: adult.email, birthDate: ADULT_BIRTH_DATE });

  const result = await acceptAs(context, adult, { code });

  assert.deepEqual(result, { studentId: adult.id });
  assert.equal(await countDocuments('links', 'studentId', adult.id), 2);
});

test("reopens an archived student's link", async () => {
  const { context, teacher, parent, student, sendInvite, readDocument } = await createAccountStudio();
  await callAs(context, teacher, 'archiveStudent', { studentId: student.id });
  const { code } = await sendInvite({ email: parent.email });

  await acceptAs(context, parent, { code, childId: student.id });

  assertFields(await readDocument(`links/teacher_${teacher.id}_${student.id}`), { active: true });
});

test("refuses a parent who chooses another family's child", async () => {
  const { context, parent, otherStudent, sendInvite } = await createAccountStudio();
  const { code } = await sendInvite({ email: parent.email });

  await assertRefused(acceptAs(context, parent, { code, childId: otherStudent.id }), 'not-linked');
});

test('refuses an account that the invite was not sent to', async () => {
  const { context, parent, otherParent, sendInvite } = await createAccountStudio();
  const { code } = await sendInvite({ email: parent.email });

  await assertRefused(acceptAs(context, otherParent, { code }), 'invite-other-account');
});

test('refuses an account with another role and leaves the invite pending', async () => {
  const { context, parent, sendInvite, readDocument } = await createAccountStudio();
  const { inviteId, code } = await sendInvite({ email: parent.email, birthDate: ADULT_BIRTH_DATE });

  await assertRefused(acceptAs(context, parent, { code }), 'invite-role-conflict');

  assertFields(await readDocument(`invites/${inviteId}`), { status: 'pending' });
});

test('tells a signed-out holder of the code that the address has an account', async () => {
  const { parent, sendInvite, previewCode } = await createAccountStudio();
  const { code } = await sendInvite({ email: parent.email });

  assertFields(await previewCode(code), { account: 'other' });
});

test('tells the invited account that the invite is its own', async () => {
  const { parent, sendInvite, previewCode } = await createAccountStudio();
  const { code } = await sendInvite({ email: parent.email });

  assertFields(await previewCode(code, parent), { account: 'caller' });
});

test("records the parent's consent on the link to a second teacher", async () => {
  const { context, parent, student, otherTeacher, sendInvite, readDocument } = await createAccountStudio();
  const { code } = await sendInvite({ teacher: otherTeacher, email: parent.email });

  await acceptAs(context, parent, { code, childId: student.id });

  const link = await readDocument(`links/teacher_${otherTeacher.id}_${student.id}`);
  assertFields(link, { consentParentId: parent.id, consentAt: context.getNow() });
});
