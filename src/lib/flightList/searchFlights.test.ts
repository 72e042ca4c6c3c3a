import fc from 'fast-check';
import { buildFlight, buildHelicopter } from '../../../dev/samples/buildRecords';
import { buildFlightList } from './flightList';
import { searchFlights } from './searchFlights';

const NOW = new Date(2027, 0, 5, 12);

function isFound(query, flightOverrides) {
  const entries = buildFlightList([buildFlight(flightOverrides)], [buildHelicopter()]);
  return searchFlights(entries, query, NOW).length === 1;
}

test.each([
  ['GLACIER', 'Glacier survey'],
  ['  survey   glac ', 'Glacier survey'],
  ['tromso', 'Tromsø'],
  ['TROMSØ', 'Tromso'],
  ['vaeroy', 'Værøy'],
  ['grossglockner', 'Großglockner'],
  ['zurich', 'Zu\u0308rich'],
  ["l'aiguille", 'L’Aiguille'],
  ['эльбрус', 'Эльбрус'],
  ['09:15', 'Flight 09:15'],
  ['tour (2)', 'Tour 2'],
  ['may', 'Mayfield lift'],
  ['14/07', 'Parade 14.07'],
  ['', 'Glacier survey'],
])('the query %j finds the name %j', (query, name) => {
  expect(isFound(query, { name })).toBe(true);
});

test.each(['LN-OZZ', 'lnozz', 'ln ozz', 'ozz'])(
  'the query %j finds the registration LN-OZZ',
  query => {
    expect(isFound(query, {})).toBe(true);
  },
);

test.each([
  '4 Jan 2027',
  '4 jan',
  '4 ja',
  '4 jan 202',
  '4th January',
  'January 4, 2027',
  'jan',
  'Jan 2027',
  '04JAN27',
  '4jan',
  '2027-01-04',
  '2027-01',
  '2027',
  '04.01.2027',
  '4.1.',
  '4/1/27',
  '1/4/2027',
  '01/2027',
  'Yesterday',
])('the query %j finds 4 January 2027', query => {
  expect(isFound(query, { date: '2027-01-04' })).toBe(true);
});

test.each([
  ['4 jan', '2027-01-14'],
  ['4 jan', '2027-04-01'],
  ['4 jan 2026', '2027-01-04'],
  ['jan 27', '2027-01-04'],
  ['4/1', '2027-11-04'],
  ['2027-04-01', '2027-01-04'],
  ['today', '2027-01-04'],
])('the query %j does not find the date %s', (query, date) => {
  expect(isFound(query, { name: 'Flight 14:27', date })).toBe(false);
});

test('a name, a registration and a date combine', () => {
  expect(isFound('ozz tour 2 4 jan', { name: 'Tour (2)', date: '2027-01-04' })).toBe(true);
});

test('every term must match', () => {
  expect(isFound('lift 4 jan', { name: 'Tour', date: '2027-01-04' })).toBe(false);
});

test('any name is found by its own text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), name => {
      expect(isFound(name, { name })).toBe(true);
    }),
  );
});
