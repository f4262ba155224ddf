import { differenceInCalendarDays, format, isSameYear } from 'date-fns';
import i18n from '../locales/i18n';

/** "Friday, January 8" */
export function formatLongDate(instant) {
  return format(instant, 'EEEE, MMMM d');
}

/** "January 8, 2027" */
export function formatFullDate(instant) {
  return format(instant, 'MMMM d, yyyy');
}

/** "4:40 PM" */
export function formatTimeOfDay(instant) {
  return format(instant, 'p');
}

/** "Today", "Yesterday", "Tomorrow", a weekday within six days of `now`, or else a date such as "Jan 8". */
export function formatRelativeDay(instant, now) {
  const dayOffset = differenceInCalendarDays(instant, now);
  if (dayOffset === 0) return i18n.t('days.today');
  if (dayOffset === -1) return i18n.t('days.yesterday');
  if (dayOffset === 1) return i18n.t('days.tomorrow');
  if (Math.abs(dayOffset) <= 6) return format(instant, 'EEEE');
  return format(instant, isSameYear(instant, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** Minutes and seconds: "1:05" for 65. */
export function formatClock(durationSec) {
  const wholeSeconds = Math.floor(durationSec);
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
