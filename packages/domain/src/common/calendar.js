import { addDays, format, parseISO, startOfISOWeek } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';

const CALENDAR_DATE_FORMAT = 'yyyy-MM-dd';

/** Returns the `YYYY-MM-DD` date of a Date in the time zone of this device. */
export function formatCalendarDate(localDate) {
  return format(localDate, CALENDAR_DATE_FORMAT);
}

/** Returns the `YYYY-MM-DD` date of `instant` (epoch milliseconds) in the IANA `timeZone`. */
export function getCalendarDate(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, CALENDAR_DATE_FORMAT);
}

/** Returns the last millisecond of `calendarDate` in the IANA `timeZone`, as epoch milliseconds. */
export function getEndOfDay(calendarDate, timeZone) {
  return fromZonedTime(`${calendarDate}T23:59:59.999`, timeZone).getTime();
}

export function addCalendarDays(calendarDate, dayCount) {
  return formatCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

/** Returns the Monday of the week that contains `calendarDate`. */
export function getWeekStart(calendarDate) {
  return formatCalendarDate(startOfISOWeek(parseISO(calendarDate)));
}
