import { buildFlight, buildHelicopter, buildLoads } from '../../../dev/samples/buildRecords';
import { evaluateFlight } from './evaluateFlight';
import { checkFlight } from './flightStatus';

test('a load keeps the arm that it was last saved with when its station is deleted', () => {
  const pod = { id: 'pod', label: 'Pod', armLongM: 3.3, armLatM: 0, maxWeightKg: null };
  const flight = buildFlight({
    stations: buildLoads({ pod: 80 }, buildHelicopter({ customStations: [pod] })),
  });

  const savedFlight = checkFlight(
    buildHelicopter({ customStations: [{ ...pod, armLongM: 5 }] }),
    flight,
  );

  expect(
    evaluateFlight(buildHelicopter(), savedFlight).weightBalance.stations.at(-1).armLongM,
  ).toBe(5);
});

test('a flight with a load on a deleted station stays a draft', () => {
  const pod = { id: 'pod', label: 'Pod', armLongM: 3.3, armLatM: 0, maxWeightKg: null };
  const stations = buildLoads({ pilot: 85, pod: 80 }, buildHelicopter({ customStations: [pod] }));

  expect(checkFlight(buildHelicopter(), buildFlight({ stations })).status).toBe('draft');
});
