import assert from 'node:assert/strict';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { createStudent, linkTeacher } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { createAccountStudio } from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

test('sends nothing before a parent approves', async () => {
  const { requestParentInvite, sentEmails } = await createAccountStudio();

  await requestParentInvite();

  assert.deepEqual(sentEmails, []);
});

test('refuses a resend in place of the approval', async () => {
  const { context, teacher, requestParentInvite } = await createAccountStudio();
  const { inviteId } = await requestParentInvite();

  await assertRefused(callAs(context, teacher, 'resendInvite', { inviteId }), 'invite-closed');
});

test('sends one email for a repeated approval', async () => {
  const { context, parent, sendParentInvite, sentEmails } = await createAccountStudio();
  const { inviteId } = await sendParentInvite();

  await callAs(context, parent, 'approveParentInvite', { inviteId });

  assert.deepEqual(
    sentEmails.map(({ to }) => to),
    ['second@example.com'],
  );
});

test("names the second parent to each of the child's teachers", async () => {
  const { context, otherTeacher, student, parent, addSecondParent, readDocument } = await createAccountStudio();
  await linkTeacher(context, { teacher: otherTeacher, student, parents: [parent] });

  const { secondParent } = await addSecondParent();

  const { parentNames } = await readDocument(`links/teacher_${otherTeacher.id}_${student.id}`);
  assert.deepEqual(parentNames, { [parent.id]: 'Yuki Tanaka', [secondParent.id]: 'Linh Nguyen' });
});

test('refuses a parent invite for an adult student', async () => {
  const { context, teacher } = await createAccountStudio();
  const adult = await createStudent(context, { teacher });
  const input = { requestId: 'request-1', studentId: adult.id, email: 'second@example.com' };

  await assertRefused(callAs(context, teacher, 'requestParentInvite', input), 'not-allowed');
});

test('refuses to invite someone who is already a parent of the child', async () => {
  const { parent, requestParentInvite } = await createAccountStudio();

  await assertRefused(requestParentInvite(parent.email), 'already-parent');
});

test('shows the teacher that a request was declined', async () => {
  const { context, parent, requestParentInvite, readDocument } = await createAccountStudio();
  const { inviteId } = await requestParentInvite();

  await callAs(context, parent, 'declineParentInvite', { inviteId });

  assertFields(await readDocument(`invites/${inviteId}`), { status: 'declined' });
});

test('ends the code when the approval is undone', async () => {
  const { context, parent, sendParentInvite, acceptInvite } = await createAccountStudio();
  const { inviteId, code } = await sendParentInvite();

  await callAs(context, parent, 'declineParentInvite', { inviteId });

  await assertRefused(acceptInvite(code), 'invite-revoked');
});

test('unlinks a parent who has joined when the approval is undone', async () => {
  const { context, parent, addSecondParent, countDocuments } = await createAccountStudio();
  const { inviteId, secondParent } = await addSecondParent();

  await callAs(context, parent, 'declineParentInvite', { inviteId });

  assert.equal(await countDocuments('links', 'parentId', secondParent.id), 0);
});

test('signs the child out when a parent is removed', async () => {
  const { context, parent, student, addSecondParent, readDocument } = await createAccountStudio();
  const { inviteId } = await addSecondParent();

  await callAs(context, parent, 'declineParentInvite', { inviteId });

  assertFields(await readDocument(`users/${student.id}`), { signedOutAt: TEST_NOW });
});

test("passes a removed parent's approvals to the parent who removed them", async () => {
  const { context, parent, addSecondParent, readDocument } = await createAccountStudio();
  const { inviteId, secondParent } = await addSecondParent();
  const third = await addSecondParent({ email: 'third@example.com', approver: secondParent });

  await callAs(context, parent, 'declineParentInvite', { inviteId });

  assertFields(await readDocument(`parentApprovals/${third.inviteId}`), { approvedBy: parent.id });
});

test('refuses an undo by a parent who did not approve', async () => {
  const { context, addSecondParent } = await createAccountStudio();
  const { inviteId, secondParent } = await addSecondParent();

  await assertRefused(callAs(context, secondParent, 'declineParentInvite', { inviteId }), 'not-approver');
});
