import { readRecord } from '@etudio/backend/src/core/firestoreRecords.js';
import { assignPiece, submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { fillField, getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

/** Creates a student whose one attempt, with a wrong note in bar 1, met the goal. */
async function createSubmission(backend, teacher, name) {
  const student = await createStudent(backend, { teacher, name });
  const goal = { contentId: 'd-major-scale-violin', targetScore: 60, minAttempts: 1 };
  const assignment = await assignPiece(backend, { teacher, student, ...goal });
  await submitAttempt(backend, { assignment, errors: { wrong: [2] } });
  return { student, assignment };
}

test('review queue: one tap reviews an assignment and opens the next', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const submissions = [
    await createSubmission(backend, teacher, 'Jonas Berg'),
    await createSubmission(backend, teacher, 'Noor Haddad'),
  ];
  const page = await openPhone(teacher);

  await pressButton(page, '2 To review');
  await expect(getText(page, 'Jonas · D major scale')).toBeVisible();
  await pressButton(page, 'Mark reviewed');
  await expect(getText(page, 'Noor · D major scale')).toBeVisible();
  await pressButton(page, 'Mark reviewed');

  await expect(getText(page, "You're all caught up")).toBeVisible();
  for (const { assignment } of submissions) {
    await expect
      .poll(() => readRecord(backend.db.doc(`assignments/${assignment.id}`)))
      .toMatchObject({ status: 'reviewed' });
  }
});

test('review queue: a comment pinned while listening reaches the student with its moment', async ({
  backend,
  openPhone,
}) => {
  const teacher = await createTeacher(backend);
  const { student } = await createSubmission(backend, teacher, 'Jonas Berg');
  const teacherPage = await openPhone(teacher);

  await pressButton(teacherPage, '1 To review');
  await expect(teacherPage.getByLabel('Bar 1: wrong note')).toBeVisible();
  await pressButton(teacherPage, /^Play /);
  await expect(getText(teacherPage, /^0:0[2-9] \//)).toBeVisible();
  await pressButton(teacherPage, 'Pin to this moment');
  const pinnedTime = (await getButton(teacherPage, /^At 0:(?!00)/).getAttribute('aria-label')).replace('At ', '');
  await fillField(teacherPage, 'Comment', 'Reach higher for F♯.');
  await pressButton(teacherPage, 'Mark reviewed');

  const studentPage = await openPhone(student);
  await expect(getText(studentPage, 'Reach higher for F♯.')).toBeVisible();
  await pressButton(studentPage, /D major scale.*Reviewed/);
  await expect(getButton(studentPage, `Listen at ${pinnedTime}`)).toBeVisible();
});
