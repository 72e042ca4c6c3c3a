import { formatCalendarDate, getCalendarDate, parseCalendarDate } from './calendarDate';

test.each([0, 23])('takes the local date at hour %d', hour => {
  expect(getCalendarDate(new Date(2027, 6, 14, hour, 30))).toBe('2027-07-14');
});

test('parses a date as local midnight', () => {
  expect(parseCalendarDate('2027-07-14')).toEqual(new Date(2027, 6, 14));
});

test('formats a date with the month in letters', () => {
  expect(formatCalendarDate('2027-07-04')).toBe('4 Jul 2027');
});
