export const SUBSCRIPTION_STATUSES = ['active', 'canceling', 'expired', 'pastDue'];
export const STORE_SOURCES = ['appStore', 'playStore'];

const STATUSES_AFTER_PERIOD_END = { active: 'pastDue', canceling: 'expired', expired: 'expired', pastDue: 'pastDue' };

/** Returns the status at `now`, which can be ahead of the stored one, or `none` when `subscription` is null. */
export function calculateSubscriptionStatus(subscription, now) {
  if (!subscription) return 'none';
  return now < subscription.periodEnd ? subscription.status : STATUSES_AFTER_PERIOD_END[subscription.status];
}

/** Returns whether a subscription in `status` will be charged again, so that there is something to cancel. */
export function isRenewingStatus(status) {
  return status === 'active' || status === 'pastDue';
}

/** Returns whether a teacher in `status` can buy a plan without paying twice for the same days. */
export function canPurchasePlan(status) {
  return status === 'none' || status === 'expired';
}

export function isStoreSubscription(subscription) {
  return STORE_SOURCES.includes(subscription?.source);
}
