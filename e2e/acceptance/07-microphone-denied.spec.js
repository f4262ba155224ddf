import { getButton, getText, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';
import { assignToNewStudent } from '../support/practice.js';

test('acceptance 7: a denied microphone is explained and disables Record until it is allowed', async ({
  backend,
  openPhone,
}) => {
  const { student } = await assignToNewStudent(backend);
  const page = await openPhone(student, { permissions: [] });

  await pressButton(page, 'Practice');

  await expect(getText(page, 'Etudio needs the microphone to hear you play.')).toBeVisible();
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeDisabled();

  await page.context().grantPermissions(['microphone']);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getButton(page, 'Record')).toBeEnabled();
});
