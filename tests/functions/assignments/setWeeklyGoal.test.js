import { test } from 'node:test';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { submitAttempt } from '@etudio/dev/fixtures/homework.js';
import { assertFields } from '../../support/assertFields.js';
import { assertRefused } from '../../support/testContext.js';
import { createTestStudio } from '../../support/testStudio.js';

const { context, teacher, otherTeacher, student, parent, assignScale, readDocument } = await createTestStudio();

function setWeeklyGoal(weeklyGoalDays, user = teacher) {
  return callAs(context, user, 'setWeeklyGoal', { studentId: student.id, weeklyGoalDays });
}

test('stores the goal on the link', async () => {
  await setWeeklyGoal(3);

  assertFields(await readDocument(`links/teacher_${teacher.id}_${student.id}`), { weeklyGoalDays: 3 });
});

test('changes the goal of the current week and of no earlier one', async () => {
  await setWeeklyGoal(4);
  const assignment = await assignScale();
  await submitAttempt(context, { assignment, recordedAt: '2027-01-06T08:00Z' });
  await submitAttempt(context, { assignment, recordedAt: '2027-01-12T08:00Z' });

  await setWeeklyGoal(6);

  assertFields(await readDocument(`practiceWeeks/${student.id}_${teacher.id}_2027-01-04`), { goalDays: 4 });
  assertFields(await readDocument(`practiceWeeks/${student.id}_${teacher.id}_2027-01-11`), { goalDays: 6 });
});

test('refuses eight days', () => assertRefused(setWeeklyGoal(8), 'invalid-input'));

test('refuses a parent', () => assertRefused(setWeeklyGoal(3, parent), 'wrong-role'));

test('refuses a teacher with no link to the student', () =>
  assertRefused(setWeeklyGoal(3, otherTeacher), 'not-linked'));
