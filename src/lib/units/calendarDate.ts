import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** Returns the local calendar date of instant as YYYY-MM-DD. */
export function getCalendarDate(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns local midnight of calendarDate, so that the date does not shift with the time zone. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

/** Returns "14 Jul 2027". */
export function formatCalendarDate(calendarDate: string): string {
  return format(parseCalendarDate(calendarDate), 'd MMM yyyy');
}
