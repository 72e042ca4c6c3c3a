import { memo, useMemo } from 'react';
import { Circle } from 'react-native-svg';
import type { Size } from '../../lib/charts/geometry';
import {
  createHoverGeometry,
  createOatCurvePath,
  type HoverGeometry,
} from '../../lib/charts/hoverGeometry';
import { createHoverOverlay } from '../../lib/charts/hoverOverlay';
import { createLinePath } from '../../lib/charts/plot';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { getHoverWeights } from '../../lib/flight/evaluateHover';
import { HOVER_RESULT_NAMES } from '../../lib/flight/hoverLimitTypes';
import type { HoverLimitType } from '../../lib/records/flight';
import { useColors } from '../../lib/theme/ColorsContext';
import { DISPLAY_UNITS } from '../../lib/units/displayUnits';
import { formatNumber } from '../../lib/units/format';
import { AltitudeAxes } from './AltitudeAxes';
import { ChartCallout } from './ChartCallout';
import { ChartLayer } from './ChartLayer';
import { CHART_BOUNDARY_STYLE, ChartLine, type LineStyle } from './ChartLine';
import { CurveLabel } from './CurveLabel';

export const HOVER_LINE_STYLES = {
  curve: { color: 'textSecondary', width: 1 },
  oatCurve: { color: 'primary', width: 2.5 },
  trace: { color: 'primary', width: 1.5, dashArray: '5 3' },
  weight: { color: 'text', width: 1.5 },
  grossLimit: { color: 'error', width: 1.5, dashArray: '7 4' },
} satisfies Record<string, LineStyle>;

const CurvesLayer = memo(({ geometry }: { geometry: HoverGeometry }) => (
  <ChartLayer size={geometry.plot.size}>
    <AltitudeAxes
      plot={geometry.plot}
      xTitle={`Weight (${DISPLAY_UNITS[geometry.units].weight.symbol})`}
      formatXTick={formatNumber}
    />
    <ChartLine path={geometry.boundaryPath} {...CHART_BOUNDARY_STYLE} />
    <ChartLine path={geometry.curvesPath} {...HOVER_LINE_STYLES.curve} />
    <ChartLine path={createLinePath(geometry.grossLimitLine)} {...HOVER_LINE_STYLES.grossLimit} />
    <ChartLine path={createLinePath(geometry.weightLine)} {...HOVER_LINE_STYLES.weight} />
  </ChartLayer>
));

interface HoverChartProps extends Size {
  evaluation: FlightEvaluation;
  limitType: HoverLimitType;
}

/** Pressure altitude against hover weight, with the flight's trace. Render it in a ChartFrame. */
export function HoverChart({ width, height, evaluation, limitType }: HoverChartProps) {
  const colors = useColors();
  const { helicopter, flight, weightBalance, performance } = evaluation;
  const { airIntake, units } = helicopter;
  const { weightKg, maxGrossWeightKg } = getHoverWeights(weightBalance)[limitType];
  const geometry = useMemo(
    () =>
      createHoverGeometry(
        { airIntake, limitType, units, weightKg, maxGrossWeightKg },
        { width, height },
      ),
    [airIntake, limitType, units, weightKg, maxGrossWeightKg, width, height],
  );
  const oatCurvePath = useMemo(
    () => createOatCurvePath(geometry, flight.oatC),
    [geometry, flight.oatC],
  );
  const hover = performance.results[HOVER_RESULT_NAMES[limitType]];
  const { trace, curveLabels } = createHoverOverlay(geometry, hover, flight);

  return (
    <>
      <CurvesLayer geometry={geometry} />
      <ChartLayer size={geometry.plot.size}>
        <ChartLine path={oatCurvePath} {...HOVER_LINE_STYLES.oatCurve} />
        {curveLabels.map(({ text, center }) => (
          <CurveLabel key={text} text={text} center={center} />
        ))}
        {trace && (
          <>
            <ChartLine path={createLinePath(trace.points)} {...HOVER_LINE_STYLES.trace} />
            <Circle
              cx={trace.corner.x}
              cy={trace.corner.y}
              r={5}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
            <ChartCallout callout={trace.callout} />
          </>
        )}
      </ChartLayer>
    </>
  );
}
