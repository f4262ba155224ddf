import { enterCode } from '../support/accounts.js';
import { getButton, getText } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test('acceptance 1: a fresh install offers no sign-up and says to ask the teacher', async ({ openPhone }) => {
  const page = await openPhone();

  await expect(getText(page, 'New to Etudio? Ask your teacher for an invite.')).toBeVisible();
  await expect(getText(page, /sign up|register|create/i)).toHaveCount(0);

  await enterCode(page, '0000-0000');

  await expect(getText(page, "We don't know that code.")).toBeVisible();
  await expect(getText(page, 'Ask your teacher to invite you.')).toBeVisible();
  await expect(getButton(page, 'Create account')).toHaveCount(0);
});
