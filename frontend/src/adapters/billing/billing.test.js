import { requireOptionalNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import { buildSubscription } from '../../../tests/records';
import { callFunction } from '../../api/clientService';
import { fetchRecord, watchQuery } from '../../api/documentService';
import billingAdapters from '.';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('../../api/clientService', () => ({ callFunction: jest.fn() }));
jest.mock('../../api/documentService', () => ({ fetchRecord: jest.fn(), watchQuery: jest.fn() }));

const CLIENT = {};

function createFakeStoreModule(overrides) {
  return {
    source: 'playStore',
    getPrices: jest.fn(async () => ({ etudio_monthly: '14,99 €', etudio_annual: '149,99 €' })),
    purchase: jest.fn(async () => 'receipt-1'),
    findReceipt: jest.fn(async () => 'receipt-2'),
    finishPurchase: jest.fn(),
    ...overrides,
  };
}

function createBilling(storeModule, verifyPurchase = buildSubscription) {
  requireOptionalNativeModule.mockReturnValue(storeModule);
  const handlers = {
    preparePurchase: () => ({ accountToken: 'account-1' }),
    refreshSubscription: buildSubscription,
    cancelSubscription: buildSubscription,
    verifyPurchase,
  };
  callFunction.mockImplementation(async (client, operation) => handlers[operation]());
  return billingAdapters.createBilling({ client: CLIENT, teacherId: 'teacher-1' });
}

function createRejection(fields) {
  return () => Promise.reject(Object.assign(new Error('rejected by the test'), fields));
}

function expectReason(promise, reason) {
  return expect(promise).rejects.toMatchObject({ details: { reason } });
}

test("opens the purchase sheet with the plan's product and the teacher's account token", async () => {
  const storeModule = createFakeStoreModule();

  await createBilling(storeModule).purchase('annual');

  expect(storeModule.purchase).toHaveBeenCalledWith('etudio_annual', 'account-1');
});

test('sends the server the receipt and no status', async () => {
  await createBilling(createFakeStoreModule()).purchase('monthly');

  expect(callFunction).toHaveBeenLastCalledWith(CLIENT, 'verifyPurchase', {
    source: 'playStore',
    receipt: 'receipt-1',
  });
});

test('finishes a purchase that the server has verified', async () => {
  const storeModule = createFakeStoreModule();

  await createBilling(storeModule).purchase('monthly');

  expect(storeModule.finishPurchase).toHaveBeenCalledWith('receipt-1');
});

test('leaves a paid purchase unfinished when the server cannot be reached', async () => {
  const storeModule = createFakeStoreModule();
  const billing = createBilling(storeModule, createRejection({ code: 'functions/internal' }));

  await expectReason(billing.purchase('monthly'), 'purchase-unconfirmed');
  expect(storeModule.finishPurchase).not.toHaveBeenCalled();
});

test("passes on the server's refusal of a receipt", async () => {
  const refusal = createRejection({ code: 'functions/already-exists', details: { reason: 'purchase-taken' } });

  await expectReason(createBilling(createFakeStoreModule(), refusal).restore(), 'purchase-taken');
});

test.each([
  ['ERR_PURCHASE_CANCELED', 'purchase-canceled'],
  ['ERR_PURCHASE_DECLINED', 'purchase-declined'],
  ['ERR_PURCHASE_PENDING', 'purchase-pending'],
  ['ERR_NETWORK', 'purchase-failed'],
])('reports %s from the purchase sheet as %s', async (code, expectedReason) => {
  const billing = createBilling(createFakeStoreModule({ purchase: createRejection({ code }) }));

  await expectReason(billing.purchase('monthly'), expectedReason);
});

test.each(['purchase', 'restore'])('rejects %s in a build without the native module', async (method) => {
  await expectReason(createBilling(null)[method]('monthly'), 'purchase-unavailable');
});

test('has nothing to restore without a receipt', async () => {
  const billing = createBilling(createFakeStoreModule({ findReceipt: async () => null }));

  await expectReason(billing.restore(), 'nothing-to-restore');
});

test('has nothing to restore from an expired purchase', async () => {
  const billing = createBilling(createFakeStoreModule(), () => buildSubscription({ status: 'expired' }));

  await expectReason(billing.restore(), 'nothing-to-restore');
});

test("returns the subscription with the store's prices", async () => {
  expect(await createBilling(createFakeStoreModule()).getPlan()).toEqual({
    subscription: buildSubscription(),
    prices: { monthly: '14,99 €', annual: '149,99 €' },
  });
});

test('returns the subscription with no prices in a build without the native module', async () => {
  expect(await createBilling(null).getPlan()).toEqual({ subscription: buildSubscription(), prices: null });
});

test.each(['web', 'playStore'])('cancels a %s subscription on the server', async (source) => {
  fetchRecord.mockResolvedValue(buildSubscription({ source }));

  await createBilling(null).cancel();

  expect(callFunction).toHaveBeenCalledWith(CLIENT, 'cancelSubscription');
});

test("opens Apple's page to cancel an App Store subscription", async () => {
  fetchRecord.mockResolvedValue(buildSubscription({ source: 'appStore' }));

  await createBilling(null).cancel();

  expect(openURL).toHaveBeenCalledWith('https://apps.apple.com/account/subscriptions');
});

test('reports each change of status once', () => {
  const onChange = jest.fn();
  createBilling(null).onStatusChange(onChange);
  const { onData } = watchQuery.mock.lastCall[2];

  for (const status of ['active', 'active', 'canceling', 'canceling', 'expired']) onData({ status });

  expect(onChange.mock.calls).toEqual([[{ status: 'canceling' }], [{ status: 'expired' }]]);
});
