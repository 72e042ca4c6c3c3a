import { evaluateCase } from '../../../dev/testing/evaluateCase';
import { getHoverWeights } from '../flight/evaluateHover';
import { HOVER_RESULT_NAMES } from '../flight/hoverLimitTypes';
import { createHoverGeometry } from './hoverGeometry';
import { createHoverOverlay } from './hoverOverlay';

function createChart(limitType, flightCase) {
  const { helicopter, flight, weightBalance, performance } = evaluateCase(flightCase);
  const geometry = createHoverGeometry(
    { ...helicopter, ...getHoverWeights(weightBalance)[limitType], limitType },
    { width: 326, height: 300 },
  );
  const hover = performance.results[HOVER_RESULT_NAMES[limitType]];
  return { ...geometry, ...createHoverOverlay(geometry, hover, flight) };
}

test.each([
  ['metric', 2105],
  ['imperial', 4641],
])('the %s OGE trace at 10,000 ft and +20 °C ends at %d', (units, expectedWeight) => {
  const { plot, trace } = createChart('oge', {
    helicopter: { units },
    pressureAltitudeFt: 10000,
    oatC: 20,
  });

  expect(plot.xScale.invert(trace.callout.anchor.x)).toBeCloseTo(expectedWeight, 0);
});

test('an IGE lower bound is traced to the end of the IGE axis', () => {
  expect(createChart('ige', { pressureAltitudeFt: 0 }).trace.callout.text).toBe('≥2,370 kg');
});

test('a negative pressure altitude is traced at 0 ft', () => {
  const { plot, trace } = createChart('oge', { pressureAltitudeFt: -500 });

  expect(trace.corner.y).toBe(plot.yScale(0));
});

test('there is no trace out of chart', () => {
  expect(createChart('oge', { pressureAltitudeFt: 8000, oatC: 35 }).trace).toBeNull();
});

test('a weight beyond the chart stays inside the plot', () => {
  const { plot, weightLine } = createChart('ige', { loadsKg: { pilot: 85, rearFloor: 2000 } });

  expect(weightLine[0].x).toBeLessThan(plot.area.right);
});

test('each of the nine OGE curves has a label on a phone', () => {
  expect(createChart('oge', { pressureAltitudeFt: 10000 }).curveLabels).toHaveLength(9);
});
