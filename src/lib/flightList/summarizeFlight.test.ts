import { buildFlight, buildHelicopter, buildLoads } from '../../../dev/samples/buildRecords';
import { MANUAL_LOADING } from '../../../dev/testing/evaluateCase';
import { checkFlight } from '../flight/flightStatus';
import { summarizeFlight } from './summarizeFlight';

const helicopter = buildHelicopter();
/** The flight manual's loading example, at a site where it cannot hover out of ground effect. */
const flight = checkFlight(
  helicopter,
  buildFlight({
    stations: buildLoads(MANUAL_LOADING.loadsKg),
    fuelTakeoffKg: MANUAL_LOADING.fuelTakeoffKg,
    pressureAltitudeFt: 10000,
    oatC: 20,
  }),
);

test('gives the take-off weight of the printed example', () => {
  expect(summarizeFlight(helicopter, flight, {}).takeoffWeightText).toBe('2,152 kg');
});

test('a checked flight that cannot hover carries its red margin', () => {
  expect(summarizeFlight(helicopter, flight, {})).toMatchObject({
    status: 'checked',
    notice: { status: 'exceeded', message: expect.stringContaining('OGE') },
  });
});

test('gives no weight while an entry is invalid', () => {
  const invalidEntries = { pilot: { label: 'Pilot', text: '8o', message: 'This is not a number' } };

  expect(summarizeFlight(helicopter, flight, invalidEntries).takeoffWeightText).toBeNull();
});

test('a checked flight without its helicopter is a draft', () => {
  expect(summarizeFlight(undefined, flight, {}).status).toBe('draft');
});
