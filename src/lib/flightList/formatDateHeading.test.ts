import { formatDateHeading } from './formatDateHeading';

test.each([
  ['2027-01-02', '2 Jan 2027'],
  ['2027-01-01', 'Today · 1 Jan 2027'],
  ['2026-12-31', 'Yesterday · 31 Dec 2026'],
  ['2026-12-30', '30 Dec 2026'],
])('just after midnight on 1 January, %s is headed %j', (date, expectedHeading) => {
  expect(formatDateHeading(date, new Date(2027, 0, 1, 0, 1))).toBe(expectedHeading);
});
