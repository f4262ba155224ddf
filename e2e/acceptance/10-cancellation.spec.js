import { readSubscription } from '@etudio/backend/src/billing/subscriptionRecords.js';
import { importPiece } from '@etudio/dev/fixtures/catalog.js';
import { assignPiece } from '@etudio/dev/fixtures/homework.js';
import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { addDays, format } from 'date-fns';
import { getButton, getText, pressButton } from '../support/actions.js';
import { openSubscriptionScreen } from '../support/billing.js';
import { expect, test } from '../support/fixtures.js';
import { openLibraryItem } from '../support/library.js';

test('acceptance 10: a canceled subscription allows assigning until periodEnd', async ({ backend, openPhone }) => {
  const periodEnd = addDays(Date.now(), 3);
  const teacher = await createTeacher(backend, { subscription: { periodEnd } });
  const student = await createStudent(backend, { teacher });
  await importPiece(backend, 'ode-to-joy-violin');
  const page = await openPhone(teacher);

  await test.step('the status shows canceling', async () => {
    await openSubscriptionScreen(page);
    await pressButton(page, 'Cancel subscription');
    await expect(getText(page, `until ${format(periodEnd, 'MMMM d, yyyy')}, and you won't be charged`)).toBeVisible();
    await pressButton(page, 'Yes, cancel');
    await expect(getText(page, /^Canceling$/)).toBeVisible();
    expect(await readSubscription(backend, teacher.id)).toMatchObject({
      status: 'canceling',
      periodEnd: periodEnd.getTime(),
    });
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  });

  await test.step('assigning still works', async () => {
    await pressButton(page, 'New assignment');
    await pressButton(page, /^Choose a piece/);
    await openLibraryItem(page, 'Ode to Joy');
    await pressButton(page, 'Jonas');
    await pressButton(page, 'Assign to Jonas');
    await expect(getText(page, 'Assignment sent')).toBeVisible();
  });

  await test.step('after periodEnd the app and the server refuse', async () => {
    // The emulators' clock cannot be moved, so the period is.
    await backend.db.doc(`subscriptions/${teacher.id}`).update({ periodEnd: addDays(periodEnd, -4) });
    await pressButton(page, 'New assignment');
    await expect(page.getByRole('heading', { name: 'Your subscription has ended' })).toBeVisible();
    await expect(assignPiece(backend, { teacher, student })).rejects.toMatchObject({
      details: { reason: 'subscription-required' },
    });
    await pressButton(page, 'View subscription');
    await expect(getButton(page, 'Subscribe')).toBeVisible();
    await expect.poll(() => readSubscription(backend, teacher.id)).toMatchObject({ status: 'expired' });
  });
});
