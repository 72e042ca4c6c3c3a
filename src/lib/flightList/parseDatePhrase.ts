import { subDays } from 'date-fns/subDays';
import { compact } from 'es-toolkit';
import { getCalendarDate } from '../units/calendarDate';

export const MAX_DATE_WORD_COUNT = 3;

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const DAYS_AGO_BY_WORD = new Map([
  ['today', 0],
  ['yesterday', 1],
]);

type DatePart = 'day' | 'month' | 'year';

const PART_ORDERS: DatePart[][] = [
  ['day', 'month', 'year'],
  ['month', 'day', 'year'],
  ['year', 'month', 'day'],
  ['day', 'month'],
  ['month', 'day'],
  ['month', 'year'],
  ['year', 'month'],
  ['month'],
  ['year'],
];

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function getDayPattern(word: string): string | null {
  const day = Number(/^(\d{1,2})(st|nd|rd|th)?$/.exec(word)?.[1]);
  return day >= 1 && day <= 31 ? padNumber(day) : null;
}

/** A month on its own needs three letters, since "2" or "ma" is more likely part of a name. */
function getMonthPattern(word: string, order: DatePart[]): string | null {
  if (order.length === 1 && word.length < 3) {
    return null;
  }
  const months = MONTH_NAMES.flatMap((name, index) => {
    const month = padNumber(index + 1);
    return name.startsWith(word) || word.padStart(2, '0') === month ? [month] : [];
  });
  return months.length > 0 ? `(${months.join('|')})` : null;
}

/** After a day and a month, a year may have two digits or be partly typed. */
function getYearPattern(word: string, order: DatePart[]): string | null {
  if (order[2] === 'year' && /^\d{1,3}$/.test(word)) {
    return `(20${word}|${word.padEnd(4, '.')})`;
  }
  return /^(19|20)\d\d?$/.test(word) ? word.padEnd(4, '.') : null;
}

const PATTERN_GETTERS = { day: getDayPattern, month: getMonthPattern, year: getYearPattern };

function getDatePattern(words: string[], order: DatePart[]): string | null {
  const patterns: Record<DatePart, string | null> = { year: '....', month: '..', day: '..' };
  order.forEach((part, index) => {
    patterns[part] = PATTERN_GETTERS[part](words[index] ?? '', order);
  });
  const { year, month, day } = patterns;
  return year && month && day && `${year}-${month}-${day}`;
}

/**
 * Returns a pattern for every YYYY-MM-DD date that words can mean, or null if they are not a date.
 * "4 1" means both 4 January and 1 April, of any year. words comes from splitSearchWords.
 */
export function parseDatePhrase(words: string[], now: Date): RegExp | null {
  const daysAgo = DAYS_AGO_BY_WORD.get(words.join(' '));
  if (daysAgo !== undefined) {
    return new RegExp(getCalendarDate(subDays(now, daysAgo)));
  }
  const orders = PART_ORDERS.filter(order => order.length === words.length);
  const patterns = compact(orders.map(order => getDatePattern(words, order)));
  return patterns.length > 0 ? new RegExp(`^(${patterns.join('|')})`) : null;
}
