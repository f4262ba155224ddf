import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { importPiece } from '@etudio/dev/fixtures/catalog.js';
import { createAudioOnlyContent, SCALE_ID, shareWithTeacher } from '@etudio/dev/fixtures/content.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { DEFAULT_GOAL } from '@etudio/domain';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

const { context, teacher, otherTeacher, student, otherStudent, readAssignment } = await createTestStudio();
await importPiece(context, SCALE_ID);

async function createAssignments(overrides, user = teacher) {
  const input = { ...DEFAULT_GOAL, contentId: SCALE_ID, studentIds: [student.id], dueDate: '2027-01-20' };
  const result = await callAs(context, user, 'createAssignments', { requestId: randomUUID(), ...input, ...overrides });
  return Promise.all(result.assignmentIds.map((id) => readAssignment({ id })));
}

test('creates an open assignment with the goal and a copy of the content', async () => {
  const [assignment] = await createAssignments({ targetScore: 85, note: 'Long bows.' });

  assertFields(assignment, { status: 'assigned', open: true, targetScore: 85, note: 'Long bows.', attemptCount: 0 });
  assert.equal(assignment.content.title, 'D major scale');
});

test('creates one assignment for each student', async () => {
  const assignments = await createAssignments({ studentIds: [student.id, otherStudent.id, student.id] });

  assert.deepEqual(
    assignments.map((assignment) => assignment.studentId),
    [student.id, otherStudent.id],
  );
});

test("sets dueAt to the end of the day in the student's time zone", async () => {
  const [assignment] = await createAssignments();

  assert.equal(assignment.dueAt, Date.parse('2027-01-20T23:59:59.999+09:00'));
});

test('leaves the assignment unchanged when its request is repeated', async () => {
  const assignments = await createAssignments({ requestId: 'request-1' });

  assert.deepEqual(await createAssignments({ requestId: 'request-1', targetScore: 10 }), assignments);
});

test('stores a range of all the bars as the whole piece', async () => {
  const [assignment] = await createAssignments({ barRange: { startBar: 1, endBar: 4 } });

  assert.equal(assignment.barRange, null);
});

test("assigns a colleague's shared lesson", async () => {
  const content = await createAudioOnlyContent(context, { teacher: otherTeacher });
  await shareWithTeacher(context, { content, owner: otherTeacher, colleague: teacher });

  const [assignment] = await createAssignments({ contentId: content.id });

  assert.equal(assignment.content.title, 'Long bows');
});

test('assigns to nobody when one of the students is not linked', async () => {
  const unlinkedStudent = await createStudent(context, { teacher: otherTeacher });

  await assertRefused(createAssignments({ studentIds: [student.id, unlinkedStudent.id], note: 'Both' }), 'not-linked');

  assert.equal((await context.db.collection('assignments').where('note', '==', 'Both').get()).size, 0);
});

const REFUSED_CONTENT = [
  ["another teacher's upload", { ownerId: otherTeacher.id }, 'content-unavailable'],
  ['archived content', { archived: true }, 'content-unavailable'],
  ['content that is processing', { processing: 'processing' }, 'content-not-ready'],
];

for (const [description, fields, expectedReason] of REFUSED_CONTENT) {
  test(`refuses ${description}`, async () => {
    const content = await createAudioOnlyContent(context, { teacher });
    await context.db.doc(`content/${content.id}`).update(fields);

    await assertRefused(createAssignments({ contentId: content.id }), expectedReason);
  });
}

const REFUSED_INPUT = [
  ['a due date in the past', { dueDate: '2027-01-12' }, 'due-date-past'],
  ['bars after the end of the piece', { barRange: { startBar: 3, endBar: 5 } }, 'bar-range-invalid'],
  ['a start tempo above the goal tempo', { startTempo: 110 }, 'invalid-input'],
];

for (const [description, input, expectedReason] of REFUSED_INPUT) {
  test(`refuses ${description}`, () => assertRefused(createAssignments(input), expectedReason));
}

test('refuses a student', () => assertRefused(createAssignments({}, student), 'wrong-role'));

test('refuses a teacher whose subscription has lapsed', async () => {
  const lapsedTeacher = await createTeacher(context, { subscription: { status: 'expired' } });

  await assertRefused(createAssignments({}, lapsedTeacher), 'subscription-required');
});
