import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readRecords } from '@etudio/backend/src/core/firestoreRecords.js';
import { runCallable } from '@etudio/backend/src/core/runCallable.js';
import { CALLABLES } from '@etudio/backend/src/features.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { addComment, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { addPastLesson } from '@etudio/dev/fixtures/liveLessons.js';
import { addMessage } from '@etudio/dev/fixtures/messages.js';
import { createStudent } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { createAccountStudio, rejectWithOutage } from '../../support/testAccounts.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';

/** Returns a studio whose student has a document in every collection. */
async function createStudioWithHistory() {
  const studio = await createAccountStudio();
  const { context, teacher, student, parent } = studio;
  const assignment = await studio.assignScale();
  const attempt = await submitAttempt(context, { assignment });
  await addComment(context, { assignment, text: 'Lovely tone' });
  await addMessage(context, { teacher, student, sender: parent, text: 'Thank you' });
  await addPastLesson(context, { teacher, student, createdAt: TEST_NOW });
  await studio.requestParentInvite();
  await callAs(context, parent, 'createChildCode', { studentId: student.id });
  for (const user of [teacher, student, parent]) {
    await callAs(context, user, 'registerDevice', { token: 'a'.repeat(64), platform: 'ios' });
  }
  return { ...studio, attempt };
}

/** Returns the path of each document that mentions one of `users`. */
async function findMentions({ db }, users) {
  const paths = [];
  for (const collection of await db.listCollections()) {
    for (const record of await readRecords(collection)) {
      if (users.some(({ id }) => JSON.stringify(record).includes(id))) paths.push(`${collection.id}/${record.id}`);
    }
  }
  return paths;
}

test('leaves no document about a deleted parent or their only child', async () => {
  const { context, parent, student } = await createStudioWithHistory();

  await callAs(context, parent, 'deleteAccount');

  assert.deepEqual(await findMentions(context, [parent, student]), []);
});

test('deletes the Auth users of a parent and their only child', async () => {
  const { context, parent, student } = await createAccountStudio();

  await callAs(context, parent, 'deleteAccount');

  const { users } = await context.auth.getUsers([{ uid: parent.id }, { uid: student.id }]);
  assert.deepEqual(users, []);
});

test("deletes a child's recordings from storage", async () => {
  const { context, parent, student, attempt } = await createStudioWithHistory();

  await callAs(context, parent, 'deleteChildAccount', { studentId: student.id });

  assert.deepEqual(await context.storage.listObjects(`media/${attempt.audioMediaId}/`), []);
});

test('deletes a history of more than one page', async () => {
  const { context, teacher } = await createAccountStudio();
  const adult = await createStudent(context, { teacher });
  const batch = context.db.batch();
  for (let index = 0; index < 250; index += 1) batch.set(context.db.doc(`attempts/${index}`), { studentId: adult.id });
  await batch.commit();

  await callAs(context, adult, 'deleteAccount');

  assert.deepEqual(await findMentions(context, [adult]), []);
});

test('finishes a deletion that a storage failure interrupted', async (testContext) => {
  const { context, parent, student } = await createStudioWithHistory();
  testContext.mock.method(context.storage, 'deleteObject').mock.mockImplementationOnce(rejectWithOutage);
  await assert.rejects(callAs(context, parent, 'deleteAccount'), /service is down/);

  await callAs(context, parent, 'deleteAccount');

  assert.deepEqual(await findMentions(context, [parent, student]), []);
});

test("leaves another family's documents alone", async () => {
  const { context, parent, otherParent, otherStudent } = await createAccountStudio();
  const expectedPaths = await findMentions(context, [otherParent, otherStudent]);

  await callAs(context, parent, 'deleteAccount');

  assert.deepEqual(await findMentions(context, [otherParent, otherStudent]), expectedPaths);
});

test('keeps a child who has another parent', async () => {
  const { context, teacher, parent, student, addSecondParent, readDocument } = await createAccountStudio();
  const { secondParent } = await addSecondParent();

  await callAs(context, parent, 'deleteAccount');

  const link = await readDocument(`links/teacher_${teacher.id}_${student.id}`);
  assertFields(link, { active: true, parentNames: { [secondParent.id]: 'Linh Nguyen' } });
});

test("takes a deleted parent's message out of a thread that stays", async () => {
  const { context, teacher, parent, student, addSecondParent, readDocument } = await createAccountStudio();
  await addSecondParent();
  await addMessage(context, { teacher, student, sender: teacher, text: 'See you Monday', sentAt: TEST_NOW - 1000 });
  await addMessage(context, { teacher, student, sender: parent, text: 'Thank you' });

  await callAs(context, parent, 'deleteAccount');

  const thread = await readDocument(`threads/${teacher.id}_${student.id}`);
  assert.equal(thread.lastMessage.text, 'See you Monday');
});

test("keeps only the families' history of a deleted teacher", async () => {
  const { context, teacher } = await createStudioWithHistory();

  await callAs(context, teacher, 'deleteAccount');

  const collections = new Set((await findMentions(context, [teacher])).map((path) => path.split('/')[0]));
  assert.deepEqual(
    [...collections],
    ['assignments', 'attempts', 'comments', 'links', 'liveSessions', 'messages', 'practiceWeeks', 'threads'],
  );
});

test("ends a deleted teacher's invites", async () => {
  const { context, teacher, sendInvite, acceptInvite } = await createAccountStudio();
  const { code } = await sendInvite();

  await callAs(context, teacher, 'deleteAccount');

  await assertRefused(acceptInvite(code), 'invite-revoked');
});

test('refuses a child who deletes their own profile', async () => {
  const { context, student } = await createAccountStudio();

  await assertRefused(callAs(context, student, 'deleteAccount'), 'parent-required');
});

test('refuses to delete a child whom another parent follows', async () => {
  const { context, student, addSecondParent } = await createAccountStudio();
  const { secondParent } = await addSecondParent();

  await assertRefused(
    callAs(context, secondParent, 'deleteChildAccount', { studentId: student.id }),
    'child-has-other-parent',
  );
});

for (const operation of ['deleteAccount', 'deleteChildAccount']) {
  test(`${operation} refuses a sign-in that is over five minutes old`, async () => {
    const { context, parent, student } = await createAccountStudio();
    const auth = { uid: parent.id, token: { role: 'parent', auth_time: TEST_NOW / 1000 - 301 } };

    const deletion = runCallable(context, CALLABLES[operation], { auth, input: { studentId: student.id } });

    await assertRefused(deletion, 'recent-sign-in-required');
  });
}

test('lets a parent remove a second parent after the inviting teacher is deleted', async () => {
  const { context, teacher, parent, addSecondParent, countDocuments } = await createAccountStudio();
  const { inviteId, secondParent } = await addSecondParent();
  await callAs(context, teacher, 'deleteAccount');

  await callAs(context, parent, 'declineParentInvite', { inviteId });

  assert.equal(await countDocuments('links', 'parentId', secondParent.id), 0);
});

test('tells a signed-out phone that an account exists', async () => {
  const { context, student } = await createAccountStudio();

  assert.deepEqual(await callAs(context, null, 'getAccountStatus', { userId: student.id }), { isDeleted: false });
});

test('tells a signed-out phone that an account was deleted', async () => {
  const { context, parent, student } = await createAccountStudio();

  await callAs(context, parent, 'deleteAccount');

  assert.deepEqual(await callAs(context, null, 'getAccountStatus', { userId: student.id }), { isDeleted: true });
});
