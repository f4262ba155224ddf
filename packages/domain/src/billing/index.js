export * from './billingPeriods.js';
export * from './entitlement.js';
export * from './storeProducts.js';
export * from './subscriptionStatus.js';
