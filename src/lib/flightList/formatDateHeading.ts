import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { compact } from 'es-toolkit';
import { formatCalendarDate, parseCalendarDate } from '../units/calendarDate';

/** By the number of days ago. */
const RECENT_DAY_NAMES = ['Today', 'Yesterday'];

/** Returns "Today · 14 Jul 2027" or, for a day without a name, "2 Jul 2027". */
export function formatDateHeading(calendarDate: string, now: Date): string {
  const daysAgo = differenceInCalendarDays(now, parseCalendarDate(calendarDate));
  return compact([RECENT_DAY_NAMES[daysAgo], formatCalendarDate(calendarDate)]).join(' · ');
}
