import { evaluateCase } from '../../../dev/testing/evaluateCase';
import { createLateralGeometry, describeLateralChart } from './envelopeLateralGeometry';

const WIDTH = 300;

function createGeometry(flightCase) {
  return createLateralGeometry(evaluateCase(flightCase).weightBalance, 'metric', WIDTH);
}

test('the pilot alone plots to the right of the centre line', () => {
  const { centerX, markers } = createGeometry();

  expect(markers[0].x).toBeGreaterThan(centerX);
});

test('a point far outside stays visible, beyond the limit', () => {
  const { band, markers } = createGeometry({ helicopter: { basicEmptyArmLatM: -2 } });

  expect(markers[0].isInside).toBe(false);
  expect(markers[0].x).toBeGreaterThan(0);
  expect(markers[0].x).toBeLessThan(band.left.x);
});

test.each([
  [34, '0.080 R'],
  [35, undefined],
])('after a burn of %i kg from 2,285 kg the narrower limit is %s', (fuelBurnKg, expectedLabel) => {
  const helicopter = { basicEmptyWeightKg: 1900, hasIncreasedGrossWeight: true };

  expect(createGeometry({ helicopter, fuelBurnKg }).landingBand?.right.label).toBe(expectedLabel);
});

test('the summary gives each point with its limits', () => {
  expect(describeLateralChart(evaluateCase().weightBalance, 'metric')).toBe(
    'Lateral CG graph. Take-off: 0.019 R, inside 0.180 L to 0.140 R. Landing: 0.021 R, inside 0.180 L to 0.140 R.',
  );
});
