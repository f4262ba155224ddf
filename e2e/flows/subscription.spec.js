import { readSubscription } from '@etudio/backend/src/billing/subscriptionRecords.js';
import { getStandInUrl } from '@etudio/dev/environment.js';
import { createTeacher } from '@etudio/dev/fixtures/people.js';
import { addBillingPeriod } from '@etudio/domain';
import { addHours, format } from 'date-fns';
import { getText, pressButton } from '../support/actions.js';
import { openSubscriptionScreen } from '../support/billing.js';
import { expect, test } from '../support/fixtures.js';

/** Opens the plans as a new teacher and selects the annual one. `controls` operates the fake store. */
async function openPlanPicker({ backend, openPhone }) {
  const teacher = await createTeacher(backend, { subscription: null });
  const page = await openPhone(teacher);
  const controlPage = await page.context().newPage();
  await controlPage.goto(`${getStandInUrl()}/billing`);
  const controls = controlPage.getByRole('region', { name: teacher.email });
  await pressButton(page, 'See plans');
  await page.getByRole('radio', { name: '$149.99 a year' }).click();
  return { teacher, page, controls };
}

async function buySelectedPlan(page, controls) {
  await pressButton(controls, 'Succeeds');
  await pressButton(page, 'Subscribe');
  await expect(getText(page, 'Renews on')).toBeVisible();
}

test('subscription: canceling just inside 24 hours renews once more', async ({ backend, openPhone }) => {
  const periodEnd = addHours(Date.now(), 24);
  const expectedEnd = addBillingPeriod(periodEnd.getTime(), 'monthly');
  const teacher = await createTeacher(backend, { subscription: { periodEnd } });
  const page = await openPhone(teacher);
  await openSubscriptionScreen(page);

  await pressButton(page, 'Cancel subscription');
  await expect(getText(page, /charged once more/)).toContainText(`until ${format(expectedEnd, 'MMMM d, yyyy')}`);
  await pressButton(page, 'Yes, cancel');

  await expect(getText(page, 'Last renewal')).toBeVisible();
  expect(await readSubscription(backend, teacher.id)).toMatchObject({ status: 'canceling', periodEnd: expectedEnd });
});

test('subscription: a declined store purchase stores nothing', async ({ backend, openPhone }) => {
  const { teacher, page, controls } = await openPlanPicker({ backend, openPhone });
  await pressButton(controls, 'Refuses the payment');

  await pressButton(page, 'Subscribe');

  await expect(getText(page, 'The store declined the payment')).toBeVisible();
  expect(await readSubscription(backend, teacher.id)).toBeNull();
});

test('subscription: a store purchase starts the selected plan', async ({ backend, openPhone }) => {
  const { teacher, page, controls } = await openPlanPicker({ backend, openPhone });

  await buySelectedPlan(page, controls);

  expect(await readSubscription(backend, teacher.id)).toMatchObject({ plan: 'annual', source: 'playStore' });
});

test('subscription: a canceled store purchase shows when it ends', async ({ backend, openPhone }) => {
  const { page, controls } = await openPlanPicker({ backend, openPhone });
  await buySelectedPlan(page, controls);

  await pressButton(page, 'Cancel subscription');
  await pressButton(page, 'Yes, cancel');

  await expect(getText(page, 'Ends on')).toBeVisible();
});

test('subscription: an expired store purchase shows when it ended', async ({ backend, openPhone }) => {
  const { page, controls } = await openPlanPicker({ backend, openPhone });
  await buySelectedPlan(page, controls);

  await pressButton(controls, 'expired');

  await expect(getText(page, 'Ended on')).toBeVisible();
});
