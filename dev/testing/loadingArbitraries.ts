import fc from 'fast-check';
import { getStations } from '../../src/lib/aircraft/stations';
import { buildHelicopter } from '../samples/buildRecords';
import { evaluateCase } from './evaluateCase';

const BASKET = { id: 'basket', label: 'Basket', armLongM: 3.3, armLatM: -1.3, maxWeightKg: 200 };
const LOAD_RANGES_KG = { pilot: [50, 130], seat: [30, 125], hold: [1, 79], custom: [60, 200] };

function createDecimal(min, max, decimalCount = 1) {
  const scale = 10 ** decimalCount;
  return fc
    .integer({ min: Math.round(min * scale), max: Math.round(max * scale) })
    .map(value => value / scale);
}

function createLoadKg({ kind }) {
  if (kind === 'floor') {
    return fc.constant(0);
  }
  const loadKg = createDecimal(...LOAD_RANGES_KG[kind]);
  return kind === 'pilot' ? loadKg : fc.option(loadKg, { nil: 0, freq: kind === 'seat' ? 3 : 2 });
}

const helicopterArbitrary = fc.record({
  basicEmptyWeightKg: createDecimal(1100, 1550),
  basicEmptyArmLongM: createDecimal(3.4, 3.62, 3),
  basicEmptyArmLatM: createDecimal(-0.03, 0.03, 3),
  units: fc.constantFrom('metric', 'imperial'),
  hasIncreasedGrossWeight: fc.boolean(),
  frontSeatLayout: fc.constantFrom('single', 'single', 'dual'),
  rearSeatLayout: fc.constantFrom('four', 'three'),
  cargoHook: fc.constantFrom('sling', 'swing'),
  cargoHookArmLongM: createDecimal(3.3, 3.5, 2),
  hoverReserveKg: fc.constantFrom(0, 30),
  customStations: fc.constantFrom([], [BASKET]),
});

/**
 * Evaluations of flights on every seat layout, in and out of the weight, CG and hover limits. Each
 * has a pilot and landing fuel, overloads no station, and is in chart.
 */
export const evaluationArbitrary = fc.noBias(
  helicopterArbitrary
    .chain(helicopter => {
      const stations = getStations(buildHelicopter(helicopter));
      const maxHookLoadKg = helicopter.frontSeatLayout === 'dual' ? 0 : 740;
      return fc.record({
        helicopter: fc.constant(helicopter),
        loadsKg: fc.record(
          Object.fromEntries(stations.map(station => [station.stationId, createLoadKg(station)])),
        ),
        hookLoadKg: fc.oneof(fc.constant(0), fc.constant(0), createDecimal(0, maxHookLoadKg)),
        fuelTakeoffKg: createDecimal(160, 426),
        fuelBurnKg: fc.option(createDecimal(1, 150), { nil: 0, freq: 4 }),
        pressureAltitudeFt: fc.constantFrom(0, 0, 4000, 9000, 12000),
        oatC: fc.integer({ min: -10, max: 25 }),
        hoverLimitType: fc.constantFrom('oge', 'ige'),
      });
    })
    .map(evaluateCase),
);
