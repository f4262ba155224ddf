import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { restartOffline, waitForStoredText } from '../support/offline.js';

test('offline: after a restart the student is signed in, with the homework and its notation', async ({
  backend,
  openPhone,
}) => {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const page = await openPhone(student);
  const notationDownload = page.waitForResponse((response) => response.url().includes('.json?'), { timeout: 0 });
  await assignPiece(backend, { teacher, student, contentId: 'ode-to-joy-violin' });
  await (await notationDownload).finished();
  await waitForStoredText(page, 'Ode to Joy');

  await restartOffline(page);

  await expect(getText(page, "You're offline")).toBeVisible();
  await pressButton(page, 'Practice');
  await expect(page.getByTestId('notation')).toBeVisible();
});
