import { importPiece } from '@etudio/dev/fixtures/catalog.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getText, pressButton, setSlider } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { openLibraryItem } from '../support/library.js';

test('acceptance 3: an assigned piece shows on the student home with its goals', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher, name: 'Jonas Berg' });
  await createStudent(backend, { teacher, name: 'Noor Haddad' });
  await importPiece(backend, 'ode-to-joy-violin');
  const teacherPage = await openPhone(teacher);

  await pressButton(teacherPage, 'New assignment');
  await pressButton(teacherPage, /^Choose a piece/);
  await openLibraryItem(teacherPage, 'Ode to Joy');
  await pressButton(teacherPage, 'Noor');
  await pressButton(teacherPage, 'Jonas');
  await setSlider(teacherPage, 'Target score', 80);
  await setSlider(teacherPage, 'Goal tempo', 90);
  await pressButton(teacherPage, 'Assign to 2 students');
  await expect(getText(teacherPage, 'Hello, Clara')).toBeVisible();

  const studentPage = await openPhone(student);
  await expect(getText(studentPage, 'Ode to Joy')).toBeVisible();
  await expect(getText(studentPage, 'goal 80')).toBeVisible();
  await expect(studentPage.getByLabel('Attempts 0 of 3')).toBeVisible();
  await expect(studentPage.getByLabel('Tempo Goal 90%')).toBeVisible();
});
