import { randomUUID } from 'node:crypto';
import { getStandInUrl } from '@etudio/dev/environment.js';
import { callAs } from '@etudio/dev/fixtures/callAs.js';
import { inviteStudent } from '@etudio/dev/fixtures/invites.js';
import { TEST_PASSWORD } from '@etudio/dev/fixtures/people.js';
import { subDays } from 'date-fns';
import {
  createFamily,
  enterCode,
  enterPin,
  fillChildInvite,
  PARENT_PIN,
  readEmailLink,
  waitForEmail,
} from '../support/accounts.js';
import { fillField, getButton, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants, captureWhenShown } from '../support/screenshots.js';

test('signing in and joining', async ({ backend, openPhone }) => {
  const { teacher, parent, student } = await createFamily(backend);
  const invite = await inviteStudent(backend, { teacher });
  const siblingInvite = await inviteStudent(backend, { teacher, email: parent.email, studentName: 'Ken Tanaka' });
  const childCode = await callAs(backend, parent, 'createChildCode', { studentId: student.id });
  const page = await openPhone();
  await captureWhenShown(page, 'New to Etudio?', 'accounts-sign-in-empty', captureScreenVariants);
  await fillField(page, 'Email', parent.email);
  await fillField(page, 'Password', 'wrong-password');
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, "isn't right", 'accounts-sign-in-error');

  await pressButton(page, 'Forgot your password?');
  await captureWhenShown(page, 'Get a link', 'accounts-reset-form');
  await pressButton(page, 'Send link');
  await captureWhenShown(page, 'Check your email', 'accounts-reset-sent');
  await pressButton(page, 'Done');

  await enterCode(page, 'ACDE-0000');
  await captureWhenShown(page, "don't know that code", 'accounts-code-unknown');
  await pressButton(page, 'Back');
  await enterCode(page, childCode.code);
  await captureWhenShown(page, 'Hi, Mia!', 'accounts-code-child');
  await pressButton(page, 'Back');
  await enterCode(page, invite.code);
  await captureWhenShown(page, 'invited you', 'accounts-accept-new', captureScreenVariants);
  await pressButton(page, 'Create account');
  await captureWhenShown(page, 'Enter a name', 'accounts-accept-errors');
  await pressButton(page, 'Back');

  await enterCode(page, siblingInvite.code);
  await captureWhenShown(page, 'already have an account', 'accounts-accept-sign-in');
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
  await captureWhenShown(page, 'as a new child', 'accounts-accept-sibling');

  const email = await waitForEmail(invite.email);
  await page.goto(readEmailLink(email));
  await captureScreen(page, 'accounts-invite-page');
  await page.setViewportSize({ width: 1100, height: 844 });
  await page.goto(`${getStandInUrl()}/inbox?id=${email.id}`);
  await captureScreen(page, 'accounts-inbox');
});

test("a teacher's invites and account", async ({ backend, openPhone }) => {
  const { teacher } = await createFamily(backend);
  const earlierBackend = { ...backend, getNow: () => subDays(Date.now(), 15).getTime() };
  await inviteStudent(earlierBackend, { teacher, studentName: 'Noor Haddad', birthDate: '1998-04-02' });
  await inviteStudent(backend, { teacher, studentName: 'Leo Okafor', email: 'bounce@etudio.test' });
  const page = await openPhone(teacher);

  await pressButton(page, 'Invite');
  await pressButton(page, 'Send invite');
  await captureWhenShown(page, 'Enter a name', 'accounts-invite-errors');
  await fillChildInvite(page, 'linh@etudio.test');
  await captureScreenVariants(page, 'accounts-invite-child');
  await pressButton(page, 'Send invite');
  await captureWhenShown(page, 'Invite sent to', 'accounts-invite-sent');
  await pressButton(page, /Leo Okafor/);
  await captureWhenShown(page, 'Resend invite', 'accounts-invite-undelivered');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, /Mia Tanaka/);
  await getButton(page, 'Archive student').scrollIntoViewIfNeeded();
  await captureScreen(page, 'accounts-family-section');
  await pressButton(page, 'Invite another parent');
  await captureWhenShown(page, 'Ask for approval', 'accounts-family-invite-parent');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await pressButton(page, 'Account');
  await captureWhenShown(page, 'Delete account', 'accounts-account-teacher');
  await pressButton(page, 'Delete account');
  await captureWhenShown(page, 'Delete for good', 'accounts-account-delete');
});

test('a family phone', async ({ backend, openPhone }) => {
  const { teacher, parent, student } = await createFamily(backend);
  const request = { requestId: randomUUID(), studentId: student.id, email: 'hiro@etudio.test' };
  await callAs(backend, teacher, 'requestParentInvite', request);
  const page = await openPhone(parent);
  await captureWhenShown(page, 'Add another parent?', 'accounts-approval-request');
  await pressButton(page, 'Approve');

  await pressButton(page, 'Account');
  await captureWhenShown(page, 'Children', 'accounts-account-parent', captureScreenVariants);
  await pressButton(page, /^Mia Tanaka/);
  await captureWhenShown(page, 'You approved', 'accounts-child-settings');
  await pressButton(page, /^Get a sign-in code/);
  await captureWhenShown(page, 'It works once', 'accounts-child-code');
  await pressButton(page, 'Close');

  await pressButton(page, /^Hand to Mia/);
  await enterPin(page, PARENT_PIN.slice(0, 2));
  await captureScreenVariants(page, 'accounts-handover-pin');
  await enterPin(page, PARENT_PIN.slice(2) + PARENT_PIN);
  await pressButton(page, 'Account');
  await captureWhenShown(page, 'A parent can delete', 'accounts-account-child');
  await pressButton(page, 'Switch to Yuki Tanaka');
  await enterPin(page, '1111');
  await captureWhenShown(page, '4 tries left', 'accounts-unlock-wrong-pin');
  await enterPin(page, '1111'.repeat(4));
  await captureWhenShown(page, 'wrong five times', 'accounts-unlock-password');
});
