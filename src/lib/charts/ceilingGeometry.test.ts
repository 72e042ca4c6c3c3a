import fc from 'fast-check';
import { evaluateCase } from '../../../dev/testing/evaluateCase';
import { getOgeChartWeight } from '../performance/ogeChartWeight';
import {
  createCeilingPlot,
  createHoverRegion,
  createOutOfChartRegion,
  getConditionsAt,
  projectConditions,
} from './ceilingGeometry';
import { createCeilingOverlay } from './ceilingOverlay';
import { isBoxInside } from './geometry';

const plot = createCeilingPlot({ width: 326, height: 300 });

const caseArbitrary = fc.record({
  helicopter: fc.record({
    airIntake: fc.constantFrom('standard', 'sandFilter'),
    basicEmptyWeightKg: fc.integer({ min: 1100, max: 2400 }),
    hoverReserveKg: fc.integer({ min: 0, max: 100 }),
  }),
  pressureAltitudeFt: fc.integer({ min: -10, max: 120 }).map(stepIndex => stepIndex * 100),
  oatC: fc.integer({ min: -40, max: 50 }),
  timeToHoverMin: fc.integer({ min: 0, max: 60 }),
  hasHighElectricalLoad: fc.boolean(),
});

function createGraph(flightCase) {
  const evaluation = evaluateCase(flightCase);
  const { airIntake } = evaluation.helicopter;
  const { requiredChartWeightKg, results } = evaluation.performance;
  const hoverRegion = createHoverRegion(plot, airIntake, requiredChartWeightKg);
  const outOfChartRegion = createOutOfChartRegion(plot, airIntake);
  return {
    ...createCeilingOverlay({ plot, evaluation, hoverRegion, outOfChartRegion }),
    curve: hoverRegion.polylines.flat(),
    ceiling: results.ogeCeilingFt,
    requiredChartWeightKg,
    readChartAt: ({ x, y }) =>
      getOgeChartWeight({
        airIntake,
        oatC: plot.xScale.invert(x),
        pressureAltitudeFt: plot.yScale.invert(y),
      }),
  };
}

const graphArbitrary = caseArbitrary.map(createGraph);

test('the drawn curve passes through the ceiling marker', () => {
  fc.assert(
    fc.property(graphArbitrary, ({ ceiling, curve, callout }) => {
      fc.pre(ceiling.kind === 'value');
      expect(curve).toContainEqual(callout.anchor);
    }),
  );
});

test('the curve is not drawn where the ceiling is only a lower bound', () => {
  const { ceiling, curve, callout } = createGraph({ oatC: 30 });

  expect(ceiling.kind).toBe('lowerBound');
  expect(curve).not.toContainEqual(callout.anchor);
});

test('the curve passes through 8,380 ft at +30 °C for 2,130 kg (5.1 fig. 6)', () => {
  const [curve] = createHoverRegion(plot, 'standard', 2130).polylines;

  const point = curve.find(({ x }) => x === plot.xScale(30));

  expect(Math.abs(plot.yScale.invert(point.y) - 8380)).toBeLessThanOrEqual(20);
});

test('a weight beyond the OGE chart has no hover region', () => {
  expect(createHoverRegion(plot, 'standard', 2801)).toEqual({ fillPath: '', polylines: [] });
});

test('"Can hover OGE" is written only where the chart carries the weight', () => {
  fc.assert(
    fc.property(graphArbitrary, ({ labels, readChartAt, requiredChartWeightKg }) => {
      const label = labels.find(({ kind }) => kind === 'hover');
      fc.pre(label !== undefined);
      expect(readChartAt(label.center).value).toBeGreaterThanOrEqual(requiredChartWeightKg);
    }),
  );
});

test('the callout stays inside the plot', () => {
  fc.assert(
    fc.property(graphArbitrary, ({ callout }) => {
      fc.pre(callout !== null);
      expect(isBoxInside(callout.box, plot.area)).toBe(true);
    }),
  );
});

test('a point gives the nearest slider steps', () => {
  const point = projectConditions(plot, { pressureAltitudeFt: 8040, oatC: 19.6 });

  expect(getConditionsAt(plot, point)).toEqual({ pressureAltitudeFt: 8000, oatC: 20 });
});
