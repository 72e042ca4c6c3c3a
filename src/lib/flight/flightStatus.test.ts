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
