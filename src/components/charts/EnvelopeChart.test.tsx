import { render, screen } from '@testing-library/react-native';
import { Circle } from 'react-native-svg';
import { FORWARD_CG_FLIGHT, FORWARD_CG_HELICOPTER } from '../../../dev/samples/forwardCgExample';
import { evaluateCase } from '../../../dev/testing/evaluateCase';
import { createEnvelopeChartData } from '../../lib/charts/envelopeChartData';
import { evaluateFlight } from '../../lib/flight/evaluateFlight';
import { LIGHT_COLORS } from '../../lib/theme/colors';
import { ChartGrid } from './ChartGrid';
import { EnvelopeChart } from './EnvelopeChart';

function createChart(evaluation) {
  return <EnvelopeChart data={createEnvelopeChartData(evaluation)} height={170} />;
}

test('a point outside is amber at zero fuel and red at landing', () => {
  render(createChart(evaluateFlight(FORWARD_CG_HELICOPTER, FORWARD_CG_FLIGHT)));

  const [zeroFuel, landing, takeoff] = screen
    .UNSAFE_getAllByType(Circle)
    .map(circle => circle.props.stroke);

  expect({ zeroFuel, landing, takeoff }).toEqual({
    zeroFuel: LIGHT_COLORS.warning,
    landing: LIGHT_COLORS.error,
    takeoff: LIGHT_COLORS.primary,
  });
});

test('moving the points inside the envelope does not render the grid again', () => {
  render(createChart(evaluateCase({ loadsKg: { pilot: 85 } })));
  const gridProps = screen.UNSAFE_getByType(ChartGrid).props;

  screen.rerender(createChart(evaluateCase({ loadsKg: { pilot: 110 } })));

  expect(screen.UNSAFE_getByType(ChartGrid).props).toBe(gridProps);
});
