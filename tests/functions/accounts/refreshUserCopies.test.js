import { test } from 'node:test';
import { refreshUserCopies } from '@etudio/backend/src/accounts/refreshUserCopies.js';
import { assertFields } from '../../support/assertFields.js';
import { createAccountStudio } from '../../support/testAccounts.js';

/** Changes the studio's user of `role`, runs the trigger, and returns the student's two links. */
async function updateUser(role, storedFields, eventFields = storedFields) {
  const studio = await createAccountStudio();
  const { context, teacher, student, parent, readDocument } = studio;
  await context.db.doc(`users/${studio[role].id}`).update(storedFields);
  await refreshUserCopies(context, { before: studio[role], after: { ...studio[role], ...eventFields } });
  return {
    teacherLink: await readDocument(`links/teacher_${teacher.id}_${student.id}`),
    parentLink: await readDocument(`links/parent_${parent.id}_${student.id}`),
  };
}

test("copies a teacher's new name to the link", async () => {
  const { teacherLink } = await updateUser('teacher', { name: 'Clara Berg' });

  assertFields(teacherLink, { teacherName: 'Clara Berg' });
});

test("copies a student's new name to both links", async () => {
  const { teacherLink, parentLink } = await updateUser('student', { name: 'Mia Berg' });

  assertFields(teacherLink, { studentName: 'Mia Berg' });
  assertFields(parentLink, { studentName: 'Mia Berg' });
});

test("copies a student's new time zone to the link", async () => {
  const { teacherLink } = await updateUser('student', { timeZone: 'Europe/Oslo' });

  assertFields(teacherLink, { studentTimeZone: 'Europe/Oslo' });
});

test("copies a parent's new name to both links", async () => {
  const { teacherLink, parentLink } = await updateUser('parent', { name: 'Yuki Berg' });

  assertFields(teacherLink, { parentNames: { [parentLink.parentId]: 'Yuki Berg' } });
  assertFields(parentLink, { parentName: 'Yuki Berg' });
});

test('copies the current name when an older event arrives late', async () => {
  const { teacherLink } = await updateUser('teacher', { name: 'Newer Name' }, { name: 'Older Name' });

  assertFields(teacherLink, { teacherName: 'Newer Name' });
});
