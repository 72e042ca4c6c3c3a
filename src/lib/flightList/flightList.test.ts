import { buildFlight } from '../../../dev/samples/buildRecords';
import { sortFlights } from './flightList';

test('sorts by date, then by creation time, newest first', () => {
  const flights = [
    buildFlight({ id: 'backdated', date: '2026-12-31', createdAt: '2027-01-04T18:00:00.000Z' }),
    buildFlight({ id: 'morning', date: '2027-01-04', createdAt: '2027-01-04T08:00:00.000Z' }),
    buildFlight({ id: 'afternoon', date: '2027-01-04', createdAt: '2027-01-04T14:00:00.000Z' }),
  ];

  expect(sortFlights(flights).map(flight => flight.id)).toEqual([
    'afternoon',
    'morning',
    'backdated',
  ]);
});
