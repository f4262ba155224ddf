export function createFakeBilling(overrides) {
  return {
    getPlan: jest.fn(async () => ({ subscription: null, prices: { monthly: '$14.99', annual: '$149.99' } })),
    purchase: jest.fn(async () => {}),
    restore: jest.fn(async () => {}),
    cancel: jest.fn(async () => {}),
    onStatusChange: jest.fn(() => () => {}),
    ...overrides,
  };
}

export default function createFakeBillingAdapters() {
  return { createBilling: () => createFakeBilling(), openStorePage: jest.fn(async () => {}) };
}
