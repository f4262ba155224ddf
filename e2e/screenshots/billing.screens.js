import { createStudent, createTeacher } from '@etudio/dev/fixtures/people.js';
import { reportStatus, setStoreBehavior } from '@etudio/dev/standIns/billing/controls.js';
import { addHours } from 'date-fns';
import { getButton, getText, pressButton } from '../support/actions.js';
import { openSubscriptionScreen } from '../support/billing.js';
import { test } from '../support/fixtures.js';
import { captureScreen, captureScreenVariants } from '../support/screenshots.js';

async function captureState(page, expectedText, name) {
  await getText(page, expectedText).last().waitFor();
  await captureScreen(page, `billing-subscription-${name}`);
}

test('billing: a web subscription', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend, { subscription: { periodEnd: addHours(Date.now(), 12) } });
  const page = await openPhone(teacher);
  await openSubscriptionScreen(page);
  await captureScreenVariants(page, 'billing-subscription-active');

  await pressButton(page, 'Cancel subscription');
  await captureState(page, 'charged once more', 'cancel-dialog');
  await pressButton(page, 'Yes, cancel');
  await captureState(page, 'Ends on', 'canceling');

  await page.context().setOffline(true);
  await captureState(page, 'Connect to change', 'offline');
});

test('billing: a store subscription', async ({ backend, openPhone }) => {
  const teacher = await createTeacher(backend, { subscription: null });
  await createStudent(backend, { teacher });
  const page = await openPhone(teacher);
  await getButton(page, 'See plans').waitFor();
  await captureScreen(page, 'billing-home-banner');
  await pressButton(page, 'New assignment');
  await captureScreen(page, 'billing-gate-locked');
  await pressButton(page, 'View subscription');
  await getText(page, '$14.99').waitFor();
  await captureScreenVariants(page, 'billing-subscription-none');

  await setStoreBehavior(backend, teacher.id, 'outage');
  await pressButton(page, 'Subscribe');
  await captureState(page, "couldn't confirm", 'purchase-error');
  await setStoreBehavior(backend, teacher.id, 'succeed');
  await pressButton(page, 'Restore purchase');
  await captureState(page, 'Renews on', 'restored');
  await getText(page, 'Your purchase is restored').waitFor({ state: 'hidden' });

  await reportStatus(backend, teacher.id, { status: 'pastDue', periodEnd: Date.now() });
  await captureState(page, 'Payment due', 'past-due');
  await reportStatus(backend, teacher.id, { status: 'expired' });
  await captureState(page, 'Ended on', 'expired');
});
