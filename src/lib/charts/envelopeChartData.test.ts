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
  return createEnvelopeChartData(evaluateCase(flightCase).weightBalance, 'metric');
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
