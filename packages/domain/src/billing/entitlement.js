/** Returns whether `subscription` (null when there is none) allows paid actions at `now`, in epoch milliseconds. */
export function hasEntitlement(subscription, now) {
  return ['active', 'canceling'].includes(subscription?.status) && now < subscription.periodEnd;
}
