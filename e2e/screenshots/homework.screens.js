import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { seedStudio } from '@etudio/dev/seed/index.js';
import { PORTS } from '@etudio/dev/addresses.js';
import { fillField, getButton, getText, pressButton, signIn } from '../support/actions.js';
import { test as baseTest } from '../support/fixtures.js';
import { openLibraryItem } from '../support/library.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';

const test = baseTest.extend({
  studio: [
    async ({ backend }, provide) => provide(await seedStudio(backend, { emailSuffix: `-${Date.now()}` })),
    { scope: 'worker' },
  ],
});

test.describe.configure({ mode: 'default' });

test('homework: teacher', async ({ studio, openPhone }) => {
  const page = await openPhone(studio.teacher);
  await getText(page, 'Mia Tanaka').waitFor();
  await captureScreenVariants(page, 'homework-teacher-home');

  await pressButton(page, /To review$/);
  await page.getByTestId('notation').waitFor();
  await captureScreenVariants(page, 'homework-review');
  await fillField(page, 'Comment', 'Lovely tone! Reach a little higher with your second finger for F♯.');
  await pressButton(page, 'Pin to this moment');
  await captureScreen(page, 'homework-review-comment');
  await pressButton(page, 'Back');

  await pressButton(page, /Mia Tanaka/);
  await getText(page, 'Score over time').waitFor();
  await captureScreenVariants(page, 'homework-student-detail');
  await getButton(page, /^Archive/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'homework-student-detail-end');
  await pressButton(page, /Ode to Joy/);
  await getText(page, 'Trouble spots').evaluate((heading) => heading.scrollIntoView({ block: 'center' }));
  await captureScreen(page, 'homework-trouble-spots');
  await pressButton(page, 'More actions');
  await captureScreen(page, 'homework-assignment-menu');
  await pressButton(page, 'Withdraw');
  await captureScreen(page, 'homework-assignment-withdraw');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Edit/);
  await captureScreen(page, 'homework-assignment-edit');
});

test('homework: assign', async ({ studio, openPhone }) => {
  const page = await openPhone(studio.teacher);
  await pressButton(page, /Overdue$/);
  await getText(page, 'Leo Okafor').waitFor();
  await captureScreen(page, 'homework-teacher-home-overdue');
  await pressButton(page, 'New assignment');
  await pressButton(page, 'Assign');
  await captureScreen(page, 'homework-assign-errors');
  await pressButton(page, /^Choose a piece/);
  await openLibraryItem(page, 'Ode to Joy');
  await pressButton(page, 'Mia');
  await pressButton(page, 'Noor');
  await captureScreenVariants(page, 'homework-assign');
  await page.context().setOffline(true);
  await pressButton(page, 'Assign to 2 students');
  await captureScreen(page, 'homework-assign-offline');
  await pressButton(page, 'Close');
  await captureScreen(page, 'homework-assign-discard');
  await pressButton(page, 'Discard');

  await pressButton(page, /To review$/);
  await fillField(page, 'Comment', 'Well done!');
  await pressButton(page, 'Mark reviewed');
  await pressButton(page, 'Back');
  await captureScreen(page, 'homework-teacher-home-offline');
  await pressButton(page, 'View');
  await captureScreen(page, 'homework-unsent-writes');
});

test('homework: parent', async ({ studio, openPhone }) => {
  const page = await openPhone(studio.parent);
  await page.getByRole('radio', { name: /^Mia/ }).click();
  await getText(page, 'Ode to Joy').waitFor();
  await captureScreenVariants(page, 'homework-parent-home');
  await pressButton(page, 'Progress');
  await getText(page, 'Finished').waitFor();
  await captureScreen(page, 'homework-progress');
  await pressButton(page, /Ode to Joy/);
  await getText(page, 'Score over time').waitFor();
  await captureScreenVariants(page, 'homework-assignment-progress');
  await getButton(page, /^Play recording from/)
    .nth(3)
    .click();
  await captureScreen(page, 'homework-assignment-history');
});

test('homework: student', async ({ studio, openPhone }) => {
  const page = await openPhone(studio.jonas);
  await getButton(page, 'Practice').waitFor();
  await captureScreenVariants(page, 'homework-student-home');
});

test('homework: empty states', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend);
  const teacherPage = await openPhone(teacher);
  await getText(teacherPage, 'Invite your first student').waitFor();
  await captureScreen(teacherPage, 'homework-teacher-home-empty');
  await pressButton(teacherPage, /To review$/);
  await captureScreen(teacherPage, 'homework-review-empty');
  await pressButton(teacherPage, 'Done');

  const student = await createStudent(backend, { teacher, name: LONG_NAME });
  const studentPage = await openPhone(student);
  await getButton(studentPage, 'Find a piece').waitFor();
  await captureScreen(studentPage, 'homework-student-home-empty');
  await pressButton(studentPage, 'Progress');
  await captureScreen(studentPage, 'homework-progress-empty');

  await assignPiece(backend, { teacher, student });
  await pressButton(teacherPage, new RegExp(LONG_NAME));
  await getText(teacherPage, 'Ode to Joy').waitFor();
  await captureScreen(teacherPage, 'homework-student-detail-long-name');
  await pressButton(teacherPage, /Ode to Joy/);
  await getText(teacherPage, 'No recordings yet').waitFor();
  await captureScreen(teacherPage, 'homework-assignment-progress-empty');
});

test('homework: loading states', async ({ backend, openPhone }) => {
  const page = await openPhone();
  // Firestore's requests are never answered.
  await page.route(
    (url) => url.port === String(PORTS.firestore),
    () => {},
  );
  await signIn(page, await createTeacher(backend));
  await captureScreen(page, 'homework-teacher-home-loading');
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'homework-teacher-home-slow');
});
