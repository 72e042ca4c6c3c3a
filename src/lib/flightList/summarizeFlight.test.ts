import { buildFlight, buildHelicopter, buildLoads } from '../../../dev/samples/buildRecords';
import { checkFlight } from '../flight/flightStatus';
import { summarizeFlight } from './summarizeFlight';

const helicopter = buildHelicopter();
/** The flight manual's loading example, at a site where it cannot hover out of ground effect. */
const flight = checkFlight(
  helicopter,
  buildFlight({
    stations: buildLoads({
      pilot: 87.5,
      frontLeft: 87.5,
      rearRight: 75,
      rearLeft: 75,
      rearFloor: 50,
      rightHold: 50,
      leftHold: 50,
      rearHold: 50,
    }),
    fuelTakeoffKg: 427,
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
