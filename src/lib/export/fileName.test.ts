import fc from 'fast-check';
import { createBaseName, getTimestampSegments } from './fileName';

test.each([
  ['Glacier survey', 'Glacier-survey'],
  ['Tromsø – Ålesund', 'Tromso-Alesund'],
  ['../../Documents', 'Documents'],
  ['x'.repeat(200), 'x'.repeat(40)],
])('converts the segment %j', (segment, expected) => {
  expect(createBaseName([segment])).toBe(expected);
});

test('omits a segment without a Latin letter or digit', () => {
  expect(createBaseName(['JA350Z', '富士山', '0915Z'])).toBe('JA350Z_0915Z');
});

test('returns only safe characters for any text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), segments => {
      expect(createBaseName(segments)).toMatch(/^[A-Za-z0-9_-]*$/);
    }),
  );
});

test('gives the timestamp in UTC', () => {
  expect(getTimestampSegments(new Date('2027-07-15T01:15:00+02:00'))).toEqual([
    '2027-07-14',
    '2315Z',
  ]);
});
