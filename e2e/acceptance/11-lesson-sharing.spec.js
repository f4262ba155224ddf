import { importPiece } from '@etudio/dev/fixtures/catalog.js';
import { createUpload } from '@etudio/dev/fixtures/content.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { fillField, getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { getScoreCanvas, openLibraryItem } from '../support/library.js';

test("acceptance 11: a shared upload appears in the colleague's library, and publisher items have no Share", async ({
  backend,
  openPhone,
}) => {
  const teacher = await createTeacher(backend);
  const colleague = await createTeacher(backend, { name: 'Omar Haddad' });
  await createUpload(backend, { teacher, title: 'Recital piece' });
  await importPiece(backend, 'ode-to-joy-violin');
  const teacherPage = await openPhone(teacher);

  await pressButton(teacherPage, 'Library');
  await openLibraryItem(teacherPage, 'Ode to Joy');
  await expect(getButton(teacherPage, 'Assign')).toBeVisible();
  await expect(getButton(teacherPage, 'Share')).toHaveCount(0);

  await pressButton(teacherPage, 'Back');
  await openLibraryItem(teacherPage, 'Recital piece');
  await pressButton(teacherPage, 'Share');
  await fillField(teacherPage, "Teacher's email", ` ${colleague.email.toUpperCase()}`);
  await pressButton(teacherPage, 'Find teacher');
  await pressButton(teacherPage, 'Share with Omar');
  await expect(getButton(teacherPage, 'Stop sharing with Omar Haddad')).toBeVisible();

  const colleaguePage = await openPhone(colleague);
  await pressButton(colleaguePage, 'Library');
  await pressButton(colleaguePage, 'Recital piece, Violin');
  await expect(getScoreCanvas(colleaguePage)).toBeVisible();
  await expect(getText(colleaguePage, 'From Clara Novak')).toBeVisible();
  await expect(getButton(colleaguePage, 'Edit')).toHaveCount(0);

  await pressButton(colleaguePage, 'Make a copy');
  await expect(getText(colleaguePage, 'Your copy')).toBeVisible();
});
