import assert from 'node:assert/strict';
import { test } from 'node:test';
import { withdrawOpenAssignments } from '@etudio/backend/src/assignments/withdrawAssignment.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { createTeacher, linkTeacher } from '@etudio/dev/fixtures/people.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused, TEST_NOW } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

const { context, teacher, otherTeacher, student, otherStudent, assignScale, readAssignment, readDocument } =
  await createTestStudio();

async function editAssignment(operation, assignment, { user = teacher, ...changes } = {}) {
  await callAs(context, user, operation, { ...assignment, assignmentId: assignment.id, ...changes });
  return readAssignment(assignment);
}

async function assignAsNewTeacher() {
  const user = await createTeacher(context);
  await linkTeacher(context, { teacher: user, student });
  return { user, assignment: await assignScale({ teacher: user }) };
}

async function assignAsLapsedTeacher() {
  const { user, assignment } = await assignAsNewTeacher();
  await context.db.doc(`subscriptions/${user.id}`).update({ status: 'expired' });
  return { user, assignment };
}

test('reopens an overdue assignment when its due date is extended', async () => {
  const assignment = await assignScale({ dueDate: '2027-01-10' });

  assertFields(await editAssignment('updateAssignment', assignment, { dueDate: '2027-01-20' }), { status: 'assigned' });
});

test('edits an overdue assignment without a new due date', async () => {
  const assignment = await assignScale({ dueDate: '2027-01-10' });

  const edited = await editAssignment('updateAssignment', assignment, { note: 'Slowly.' });

  assertFields(edited, { status: 'overdue', note: 'Slowly.' });
});

test('submits an assignment when a lower goal tempo makes an earlier attempt enough', async () => {
  const assignment = await assignScale({ minAttempts: 1 });
  await submitAttempt(context, { assignment, tempoPct: 80 });

  const edited = await editAssignment('updateAssignment', assignment, { goalTempo: 80 });

  assertFields(edited, { status: 'submitted', attemptCount: 1 });
});

test('keeps an assignment submitted when its goal is raised', async () => {
  const assignment = await assignScale({ minAttempts: 1 });
  await submitAttempt(context, { assignment });

  assertFields(await editAssignment('updateAssignment', assignment, { minAttempts: 5 }), { status: 'submitted' });
});

test('counts a passage attempt once the assignment is narrowed to its bars', async () => {
  const barRange = { startBar: 1, endBar: 2 };
  const assignment = await assignScale();
  const attempt = await submitAttempt(context, { assignment, barRange });

  const edited = await editAssignment('updateAssignment', assignment, { barRange });

  assert.equal(edited.attemptCount, 1);
  assertFields(await readDocument(`attempts/${attempt.id}`), { countsTowardGoal: true, attemptNumber: 1 });
});

test('closes a withdrawn assignment', async () => {
  assertFields(await editAssignment('withdrawAssignment', await assignScale()), { open: false, withdrawnAt: TEST_NOW });
});

test('marks an unfinished assignment reviewed', async () => {
  const reviewed = await editAssignment('markAssignmentReviewed', await assignScale());

  assertFields(reviewed, { status: 'reviewed', open: false, reviewedAt: TEST_NOW });
});

test("withdraws one student's open assignments and no others", async () => {
  const assignments = [await assignScale({ student: otherStudent }), await assignScale()];

  await withdrawOpenAssignments(context, { teacherId: teacher.id, studentId: otherStudent.id });

  assertFields(await readAssignment(assignments[0]), { open: false });
  assertFields(await readAssignment(assignments[1]), { open: true });
});

test('refuses to edit a withdrawn assignment', async () => {
  const withdrawn = await editAssignment('withdrawAssignment', await assignScale());

  await assertRefused(editAssignment('updateAssignment', withdrawn), 'assignment-withdrawn');
});

test('refuses to edit the assignment of an archived student', async () => {
  const { user, assignment } = await assignAsNewTeacher();
  await context.db.doc(`links/teacher_${user.id}_${student.id}`).update({ active: false });

  await assertRefused(editAssignment('updateAssignment', assignment, { user }), 'not-linked');
});

test('refuses an edit by a lapsed teacher', async () => {
  const { user, assignment } = await assignAsLapsedTeacher();

  await assertRefused(editAssignment('updateAssignment', assignment, { user }), 'subscription-required');
});

for (const operation of ['withdrawAssignment', 'markAssignmentReviewed']) {
  test(`allows ${operation} for a lapsed teacher`, async () => {
    const { user, assignment } = await assignAsLapsedTeacher();

    assertFields(await editAssignment(operation, assignment, { user }), { open: false });
  });
}

const REFUSED_REQUESTS = [
  ['for a student', { user: student }, 'wrong-role'],
  ['for another teacher', { user: otherTeacher }, 'assignment-unavailable'],
  ['with a path as the id', { assignmentId: 'a/b' }, 'invalid-input'],
];

for (const operation of ['updateAssignment', 'withdrawAssignment', 'markAssignmentReviewed']) {
  for (const [description, request, expectedReason] of REFUSED_REQUESTS) {
    test(`refuses ${operation} ${description}`, async () => {
      await assertRefused(editAssignment(operation, await assignScale(), request), expectedReason);
    });
  }
}
