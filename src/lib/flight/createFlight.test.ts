import { buildFlight } from '../../../dev/samples/buildRecords';
import { flightSchema } from '../records/flight';
import { copyFlight, createFlight } from './createFlight';

const NOW = new Date(2027, 6, 14, 9, 15);

test('a new flight is an unconfirmed draft with the local date and time', () => {
  expect(flightSchema.parse(createFlight('helicopter-1', null, NOW))).toMatchObject({
    name: 'Flight 09:15',
    date: '2027-07-14',
    status: 'draft',
    hasConfirmedConditions: false,
  });
});

test('a copy of a sent flight is a draft dated today', () => {
  expect(copyFlight(buildFlight({ status: 'sent' }), NOW)).toMatchObject({
    status: 'draft',
    date: '2027-07-14',
  });
});

test.each([
  ['2027-07-14', true],
  ['2027-07-13', false],
])('a copy of a flight of %s has hasConfirmedConditions=%s', (date, expected) => {
  expect(copyFlight(buildFlight({ date }), NOW).hasConfirmedConditions).toBe(expected);
});

test.each([
  ['Tour', 'Tour (2)'],
  ['Tour (9)', 'Tour (10)'],
  ['Flight 08:00', 'Flight 09:15'],
  ['Flight 09:15', 'Flight 09:15 (2)'],
  ['x'.repeat(80), `${'x'.repeat(76)} (2)`],
])('a copy of %j is named %j', (name, expected) => {
  expect(copyFlight(buildFlight({ name }), NOW).name).toBe(expected);
});
