import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { createFakeBilling } from '../../../tests/adapters/billingAdapters';
import { buildSubscription } from '../../../tests/records';
import { renderScreen } from '../../../tests/renderScreen';
import { pressButton } from '../../../tests/userActions';
import { createAppError } from '../../utils/errors';

const IN_24_HOURS = Date.parse('2027-01-14T12:00:00Z');
const YESTERDAY = Date.parse('2027-01-12T12:00:00Z');

/** `fields` overrides an active web subscription, and null omits it. */
async function renderWithSubscription(fields, { routeName = 'Subscription', billingOverrides, isOnline } = {}) {
  const billing = createFakeBilling(billingOverrides);
  const records = { subscriptions: fields ? [buildSubscription(fields)] : [] };
  const adapters = { createBilling: () => billing };
  return { billing, ...(await renderScreen('teacher', routeName, { records, adapters, isOnline })) };
}

function createFailingMethod(reason) {
  return () => Promise.reject(createAppError(reason, 'rejected by the test'));
}

describe('status', () => {
  test.each([
    ['active', {}, /is active/, 'Renews on'],
    ['canceling', { status: 'canceling' }, /full access until February 2, 2027/, 'Ends on'],
    ['past due', { status: 'pastDue', periodEnd: YESTERDAY }, /isn't paid yet/, 'Payment due'],
    ['canceling after periodEnd', { status: 'canceling', periodEnd: YESTERDAY }, /has ended/, 'Ended on'],
  ])('shows the banner and date of a subscription that is %s', async (description, fields, banner, dateLabel) => {
    await renderWithSubscription(fields);

    expect(screen.getByText(banner)).toBeOnTheScreen();
    expect(screen.getByText(dateLabel)).toBeOnTheScreen();
  });

  test("opens the store's page to fix a past-due payment", async () => {
    const { adapters } = await renderWithSubscription({ status: 'pastDue', source: 'playStore' });

    await pressButton('Update payment method');

    expect(adapters.openStorePage).toHaveBeenCalledWith('playStore');
  });

  test("asks the store again on return from the store's page", async () => {
    const { billing } = await renderWithSubscription({ source: 'appStore' });

    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

    expect(billing.getPlan).toHaveBeenCalledTimes(2);
  });

  test('claims no missed payment when the renewal date passes offline', async () => {
    await renderWithSubscription({ periodEnd: YESTERDAY }, { isOnline: false });

    expect(screen.getByText('Active')).toBeOnTheScreen();
  });

  test('shows the saved plan and disables Cancel offline', async () => {
    await renderWithSubscription({ plan: 'annual' }, { isOnline: false });

    expect(screen.getByText('Annual plan')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Cancel subscription' })).toBeDisabled();
  });
});

describe('purchase', () => {
  test("buys the chosen plan at the store's price", async () => {
    const { billing } = await renderWithSubscription(null);

    await userEvent.press(screen.getByRole('radio', { name: /\$149\.99 a year/ }));
    await pressButton('Subscribe');

    expect(billing.purchase).toHaveBeenCalledWith('annual');
  });

  test('shows a banner when the payment is declined', async () => {
    await renderWithSubscription(null, { billingOverrides: { purchase: createFailingMethod('purchase-declined') } });

    await pressButton('Subscribe');

    expect(screen.getByText(/declined the payment/)).toBeOnTheScreen();
  });

  test('confirms a restored purchase', async () => {
    await renderWithSubscription(null);

    await pressButton('Restore purchase');

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
  });

  test('offers no second purchase while paid days remain', async () => {
    await renderWithSubscription({ status: 'canceling' });

    expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
  });
});

describe('cancellation', () => {
  test.each([
    ['in time', {}, /until February 2, 2027, and you won't be charged again/],
    ['late', { periodEnd: IN_24_HOURS - 1 }, /once more on January 14, 2027.*until February 14, 2027/],
    ['late at a store', { periodEnd: IN_24_HOURS - 1, source: 'appStore' }, /Apple may charge.*February 14, 2027/],
    ['past due', { status: 'pastDue' }, /ends now/],
  ])('states the end date before a cancellation that is %s', async (description, fields, expectedMessage) => {
    const { billing } = await renderWithSubscription(fields);

    await pressButton('Cancel subscription');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(billing.cancel).not.toHaveBeenCalled();
  });

  test('corrects the end date when the 24-hour limit passes while the dialog is open', async () => {
    await renderWithSubscription({ periodEnd: IN_24_HOURS + 60_000 });
    await pressButton('Cancel subscription');
    expect(screen.getByText(/won't be charged again/)).toBeOnTheScreen();

    await act(() => jest.advanceTimersByTimeAsync(61_000));

    expect(screen.getByText(/charged once more/)).toBeOnTheScreen();
  });

  test('cancels once confirmed', async () => {
    const { billing } = await renderWithSubscription({});

    await pressButton('Cancel subscription');
    await pressButton('Yes, cancel');

    expect(billing.cancel).toHaveBeenCalledTimes(1);
  });

  test('shows a failure in the dialog', async () => {
    await renderWithSubscription({}, { billingOverrides: { cancel: createFailingMethod('store-unavailable') } });

    await pressButton('Cancel subscription');
    await pressButton('Yes, cancel');

    expect(screen.getByText(/couldn't reach the store/)).toBeOnTheScreen();
  });
});

describe('a lapsed teacher', () => {
  test.each([
    ['Home', 'Manage'],
    ['Assign', 'View subscription'],
    ['Invite', 'View subscription'],
    ['StartLiveLesson', 'View subscription'],
  ])('is led from %s to the Subscription screen', async (routeName, buttonName) => {
    const { navigation } = await renderWithSubscription({ status: 'expired' }, { routeName });

    await pressButton(buttonName);

    expect(navigation.getCurrentRoute().name).toBe('Subscription');
  });
});
