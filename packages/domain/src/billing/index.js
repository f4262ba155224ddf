export * from './billingPeriods.js';
export * from './entitlement.js';
export * from './subscriptionStatus.js';
