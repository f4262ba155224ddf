import { addMonths, differenceInCalendarDays, parseISO } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';
import { getCalendarDate } from '../common/calendar.js';

const MONTH_COUNTS_BY_PLAN = { monthly: 1, annual: 12 };

export const SUBSCRIPTION_PLANS = Object.keys(MONTH_COUNTS_BY_PLAN);

/** Returns `instant` (epoch milliseconds) plus one period of `plan`. It counts in UTC, so phone and server agree. */
export function addBillingPeriod(instant, plan) {
  const startDate = parseISO(getCalendarDate(instant, 'UTC'));
  const dayCount = differenceInCalendarDays(addMonths(startDate, MONTH_COUNTS_BY_PLAN[plan]), startDate);
  return instant + dayCount * millisecondsInDay;
}

/**
 * Returns the `{ status, periodEnd, finalRenewalAt }` of an active subscription that is canceled at `now`.
 * With less than 24 hours of notice it renews once more, at `finalRenewalAt`.
 */
export function calculateCancellation({ plan, periodEnd }, now) {
  if (periodEnd - now >= millisecondsInDay) return { status: 'canceling', periodEnd, finalRenewalAt: null };
  return { status: 'canceling', periodEnd: addBillingPeriod(periodEnd, plan), finalRenewalAt: periodEnd };
}
