import { readDevices } from '@etudio/backend/src/notifications/deviceTokens.js';
import { getStandInUrl } from '@etudio/dev/environment.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { getButton, pressButton } from '../support/actions.js';
import { expect, test } from '../support/fixtures.js';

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
  const page = await openPhone(student, { permissions: ['microphone', 'notifications'] });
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
