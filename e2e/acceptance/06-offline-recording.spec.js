import { SCALE_ID } from '@etudio/dev/fixtures/content.js';
import { getText, pressButton, signIn } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import {
  assignToNewStudent,
  listStoredAttempts,
  readShownScores,
  recordAttempt,
  writeCountedInPerformance,
} from '../support/practice.js';

test('acceptance 6: an offline recording is saved as uploading, and scored after reconnecting', async ({
  backend,
  openPhone,
}) => {
  const { student, assignment } = await assignToNewStudent(backend, { startTempo: 100 });
  const microphonePath = writeCountedInPerformance(SCALE_ID);
  const page = await openPhone(null, { microphonePath });
  // The home fetches an assignment's files ahead, and the PDF last.
  const lastDownload = page.waitForResponse((response) => response.url().includes(assignment.content.scorePdfMediaId), {
    timeout: 0,
  });
  await signIn(page, student);
  await lastDownload;

  await page.context().setOffline(true);
  await pressButton(page, 'Practice');
  await pressButton(page, 'Listen');
  await expect(page.getByTestId('playhead')).toBeVisible();
  await recordAttempt(page, microphonePath);

  await expect(page.getByRole('heading', { name: 'Saved on this phone' })).toBeVisible();
  await expect(getText(page, 'Uploading')).toBeVisible();
  await pressButton(page, 'Play the recording');
  await expect(getText(page, /^0:0[1-9] \//)).toBeVisible();
  expect(await listStoredAttempts(backend, student)).toEqual([]);

  await page.context().setOffline(false);

  const { total } = await readShownScores(page);
  expect(await listStoredAttempts(backend, student)).toMatchObject([{ state: 'scored', total }]);
});
