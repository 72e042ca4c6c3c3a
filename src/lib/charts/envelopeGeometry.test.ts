import { pairs } from 'd3-array';
import { evaluateCase, MANUAL_LOADING, SWING_HOOK } from '../../../dev/testing/evaluateCase';
import { createEnvelopeChartData } from './envelopeChartData';
import { createEnvelopeGeometry, POINT_LABEL_FONT_SIZE } from './envelopeGeometry';
import { createBox, doesSegmentCrossBox, isBoxInside } from './geometry';
import { estimateTextSize } from './positionLabels';

const HOOK_LOADING = { helicopter: SWING_HOOK, hookLoadKg: 750 };

function createGeometry(flightCase, size = { width: 326, height: 170 }) {
  const data = createEnvelopeChartData(evaluateCase(flightCase));
  return createEnvelopeGeometry(data, size);
}

test.each([{ pilot: 900 }, { pilot: 85, rearHold: 3000 }])(
  'the axes grow to keep the points of %j visible',
  loadsKg => {
    const { plot, series } = createGeometry({ loadsKg });
    const isVisible = marker =>
      isBoxInside(createBox(marker, { width: 10, height: 10 }), plot.area);

    expect(series[0].markers.map(isVisible)).toEqual([true, true, true]);
  },
);

test('a CG that is too far aft plots to the right of the envelope', () => {
  const [{ markers, outline }] = createGeometry({ loadsKg: { pilot: 50, rearHold: 80 } }).series;

  expect(markers[0].x).toBeGreaterThan(Math.max(...outline.map(point => point.x)));
});

test.each([
  ['the flight manual example', MANUAL_LOADING],
  ['a hook load', HOOK_LOADING],
])('no label crosses an envelope with %s', (_name, flightCase) => {
  const { series, markerLabels } = createGeometry(flightCase);
  const edges = series.flatMap(({ outline }) => pairs([...outline, outline[0]]));
  const crossesEdge = ({ text, center }) => {
    const box = createBox(center, estimateTextSize(text, POINT_LABEL_FONT_SIZE));
    return edges.some(([start, end]) => doesSegmentCrossBox(start, end, box));
  };
  const labels = [...markerLabels, ...series.map(entry => entry.limitLabel)];

  expect(labels.filter(crossesEdge)).toEqual([]);
});

test('the landing point has no label while it lies under the take-off point', () => {
  const { markerLabels } = createGeometry({ fuelBurnKg: 0 });

  expect(markerLabels.map(label => label.text)).toEqual(['Take-off', 'Zero fuel']);
});

test('a hook load draws both envelopes', () => {
  const { series } = createGeometry(HOOK_LOADING);

  expect(series.map(entry => entry.limitLabel.text)).toEqual(['Max 2,800 kg', 'Max 2,250 kg']);
});

test('an imperial graph shows the printed limit', () => {
  const { series } = createGeometry({ helicopter: { units: 'imperial' } });

  expect(series[0].limitLabel.text).toBe('Max 4,961 lb');
});

test('the zero-fuel label is left out where its leader would cross another label', () => {
  const helicopter = { basicEmptyWeightKg: 1303, basicEmptyArmLongM: 3.539 };
  const flightCase = { helicopter, fuelTakeoffKg: 205, fuelBurnKg: 115 };

  const { markerLabels } = createGeometry(flightCase, { width: 256, height: 146 });

  expect(markerLabels.map(label => label.text)).toEqual(['Take-off', 'Landing']);
});
