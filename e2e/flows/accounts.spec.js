import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { inviteStudent } from '@etudio/dev/fixtures/invites.js';
import { TEST_PASSWORD } from '@etudio/dev/fixtures/people.js';
import {
  createFamily,
  enterCode,
  enterPin,
  handOverPhone,
  PARENT_PIN,
  readEmailLink,
  waitForEmail,
} from '../support/accounts.js';
import { fillField, getButton, getText, pressButton, signIn } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

test("a signed-out parent adds a sibling through the email's link", async ({ backend, openPhone }) => {
  const { teacher, parent } = await createFamily(backend);
  await inviteStudent(backend, { teacher, email: parent.email, studentName: 'Ken Tanaka', instrument: 'piano' });
  const page = await openPhone();

  await page.goto(readEmailLink(await waitForEmail(parent.email)));
  await page.getByRole('link', { name: 'Open Etudio' }).click();
  await getText(page, 'You already have an account.').waitFor();
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByRole('radio', { name: 'Add Ken as a new child' }).click();
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Accept invite');

  await expect(getText(page, 'Ken · Piano')).toBeVisible();
});

test("the parent's profile needs the PIN after a child signs out, offline and across a restart", async ({
  backend,
  openPhone,
}) => {
  const page = await openPhone((await createFamily(backend)).parent);
  await handOverPhone(page, 'Mia');
  await page.context().setOffline(true);
  await pressButton(page, 'Account');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await getButton(page, 'Sign in').waitFor();
  await pressButton(page, 'Switch to Yuki Tanaka');
  await enterPin(page, '1111');
  await getText(page, '4 tries left').waitFor();

  await page.context().setOffline(false);
  await page.reload();
  await pressButton(page, 'Switch to Yuki Tanaka');
  await page.context().setOffline(true);
  await enterPin(page, '1111');
  await expect(getText(page, '3 tries left')).toBeVisible();

  await enterPin(page, PARENT_PIN);
  await expect(getButton(page, 'Hand to Mia')).toBeVisible();
});

test("a child's own phone signs in with a code until the parent signs it out", async ({ backend, openPhone }) => {
  const { parent, student } = await createFamily(backend);
  const { code } = await callAs(backend, parent, 'createChildCode', { studentId: student.id });
  const page = await openPhone(null, { timezoneId: 'Asia/Tokyo' });
  await enterCode(page, code);
  await pressButton(page, 'Start practicing');
  const readLink = async () => (await backend.db.doc(`links/parent_${parent.id}_${student.id}`).get()).data();
  await expect.poll(readLink).toMatchObject({ studentTimeZone: 'Asia/Tokyo' });
  // Firebase Auth revokes only the tokens of earlier seconds.
  await page.waitForTimeout(1000);

  await callAs(backend, parent, 'signOutChild', { studentId: student.id });

  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a parent resets the password by email, then deletes the account with it', async ({ backend, openPhone }) => {
  const { parent, student } = await createFamily(backend);
  const password = 'another-password';
  const page = await openPhone();
  await fillField(page, 'Email', parent.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send link');
  const resetUrl = new URL(readEmailLink(await waitForEmail(parent.email)));
  resetUrl.searchParams.set('newPassword', password);
  await fetch(resetUrl);
  await pressButton(page, 'Done');
  await signIn(page, { email: parent.email, password });

  await pressButton(page, 'Account');
  await pressButton(page, 'Delete account');
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete for good');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await backend.auth.getUsers([{ uid: parent.id }, { uid: student.id }])).toMatchObject({ users: [] });
});
