import { readDevices } from '@etudio/backend/src/notifications/deviceTokens.js';
import { getStandInUrl } from '@etudio/dev/environment.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { createFamily, enterPin, handOverPhone, PARENT_PIN } from '../support/accounts.js';
import { getButton, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

const PHONE_OPTIONS = { permissions: ['microphone', 'notifications'] };

async function tapLatestPush(browserContext, user) {
  const pushPage = await browserContext.newPage();
  const push = pushPage.getByRole('region', { name: `Push to ${user.id}` }).first();
  await pushPage.goto(`${getStandInUrl()}/push`);
  await pressButton(push, 'Tap');
  await pushPage.close();
}

async function openRegisteredPhone(backend, openPhone) {
  const teacher = await createTeacher(backend);
  const student = await createStudent(backend, { teacher });
  const page = await openPhone(student, PHONE_OPTIONS);
  await expect.poll(() => readDevices(backend, student.id)).toHaveLength(1);
  return { teacher, student, page };
}

test('notifications: a tap opens its assignment from a warm and a cold start', async ({ backend, openPhone }) => {
  const { teacher, student, page } = await openRegisteredPhone(backend, openPhone);

  await assignPiece(backend, { teacher, student, contentId: 'd-major-scale-violin' });
  await tapLatestPush(page.context(), student);
  await expect(getButton(page, 'Record')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'D major scale' })).toBeVisible();

  await page.goto('about:blank');
  await assignPiece(backend, { teacher, student, contentId: 'ode-to-joy-violin' });
  await tapLatestPush(page.context(), student);
  await page.goto('/');
  await expect(getButton(page, 'Record')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Ode to Joy' })).toBeVisible();
});

test("notifications: a sibling's alert on the family phone opens after the PIN", async ({ backend, openPhone }) => {
  const { teacher, parent, student } = await createFamily(backend);
  const sibling = await createStudent(backend, { teacher, parents: [parent], name: 'Ken Tanaka' });
  const page = await openPhone(parent, PHONE_OPTIONS);
  await page.getByRole('radio', { name: 'Mia' }).click();
  await handOverPhone(page, 'Mia');
  await expect.poll(() => readDevices(backend, student.id)).toHaveLength(1);

  await assignPiece(backend, { teacher, student: sibling });
  await tapLatestPush(page.context(), parent);
  await enterPin(page, PARENT_PIN);

  await expect(page.getByRole('heading', { name: 'Ode to Joy' })).toBeVisible();
});

test('notifications: signing out offline removes the token after reconnecting', async ({ backend, openPhone }) => {
  const { student, page } = await openRegisteredPhone(backend, openPhone);
  await pressButton(page, 'Account');

  await page.context().setOffline(true);
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.context().setOffline(false);

  await expect.poll(() => readDevices(backend, student.id)).toEqual([]);
});
