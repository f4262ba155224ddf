import { createParent, createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getButton, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

test('notifications: the prompt and the settings', async ({ backend, openPhone }) => {
  const parent = await createParent(backend);
  await createStudent(backend, { teacher: await createTeacher(backend), parents: [parent] });
  const page = await openPhone(parent);

  await page.context().clearPermissions();
  await getButton(page, 'Turn on alerts').scrollIntoViewIfNeeded();
  await captureScreen(page, 'notifications-home-prompt');
  await pressButton(page, 'Account');
  await pressButton(page, 'Notifications');
  await page.getByRole('switch', { name: 'Due tomorrow' }).click();
  await captureScreenVariants(page, 'notifications-settings-requestable');

  await page.context().grantPermissions([]);
  await getButton(page, 'Open settings').waitFor();
  await captureScreen(page, 'notifications-settings-blocked');

  await page.context().grantPermissions(['notifications']);
  await getButton(page, 'Open settings').waitFor({ state: 'hidden' });
  await captureScreen(page, 'notifications-settings-granted');
});
