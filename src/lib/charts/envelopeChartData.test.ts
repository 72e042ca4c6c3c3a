import { evaluateCase, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import {
  createEnvelopeChartData,
  describeEnvelopeChart,
  envelopeChartDataSchema,
} from './envelopeChartData';

const LIFT = {
  helicopter: { basicEmptyWeightKg: 1300, basicEmptyArmLongM: 3.53, ...SWING_HOOK },
  hookLoadKg: 900,
  fuelTakeoffKg: 200,
};

function createData(flightCase) {
  return createEnvelopeChartData(evaluateCase(flightCase));
}

test('the summary gives the attached and the released point', () => {
  const summary = describeEnvelopeChart(createData(LIFT));

  expect(summary).toContain('Take-off, load attached: 2,485 kg at 3.404 m, inside.');
  expect(summary).toContain('Take-off, load released: 1,585 kg at 3.417 m, inside.');
});

test('a point is not inside while its lateral CG is out', () => {
  const { series } = createData({ helicopter: { basicEmptyArmLatM: 0.2 } });

  expect(series[0].points[0].isInside).toBe(false);
});

test('the data is unchanged by being stored and read back', () => {
  const data = createData(LIFT);

  expect(envelopeChartDataSchema.parse(JSON.parse(JSON.stringify(data)))).toEqual(data);
});

test('an attached weight above the OGE limit is outside', () => {
  // 2,585 kg at take-off and 2,435 kg at landing, against a table node of 2,558 kg.
  const data = createEnvelopeChartData(
    evaluateCase({ helicopter: SWING_HOOK, hookLoadKg: 1000, pressureAltitudeFt: 5000, oatC: 20 }),
  );

  expect(data.series[0].points.map(point => point.isInside)).toEqual([false, true, true]);
});
