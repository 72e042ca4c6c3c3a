import { buildFlight, buildHelicopter, buildLoads } from '../../../dev/samples/buildRecords';
import { applyMove, describeMove } from './loadMoves';

const HELICOPTER = buildHelicopter();
const [frontLeft, rearLeft, leftHold, rearHold] = buildLoads({
  frontLeft: 95,
  rearLeft: 60,
  leftHold: 12,
  rearHold: 20,
});
const FLIGHT = buildFlight({
  stations: [
    { ...frontLeft, occupantName: 'Guest A', armLongM: 1.62, hasDefaultArms: false },
    rearLeft,
    { ...leftHold, occupantName: 'Skis' },
    { ...rearHold, occupantName: 'Tent' },
  ],
});
const SEAT_SWAP = { kind: 'swap', fromStationId: 'frontLeft', toStationId: 'rearLeft' };

test('a swap takes the name along and leaves the arms with the seat', () => {
  expect(applyMove(HELICOPTER, FLIGHT, SEAT_SWAP).slice(0, 2)).toMatchObject([
    { stationId: 'frontLeft', weightKg: 60, occupantName: undefined, armLongM: 1.62 },
    { stationId: 'rearLeft', weightKg: 95, occupantName: 'Guest A', armLongM: 2.54 },
  ]);
});

test('a move to a loaded hold keeps both loads and both descriptions', () => {
  const move = { kind: 'move', fromStationId: 'leftHold', toStationId: 'rearHold' };

  expect(applyMove(HELICOPTER, FLIGHT, move).slice(2)).toMatchObject([
    { stationId: 'leftHold', weightKg: 0, occupantName: undefined },
    { stationId: 'rearHold', weightKg: 32, occupantName: 'Tent, Skis' },
  ]);
});

test('a swap is described with names and weights', () => {
  expect(describeMove(HELICOPTER, FLIGHT, SEAT_SWAP)).toBe(
    'Swap Front passenger (Guest A, 95 kg) with Rear left (60 kg)',
  );
});
