import { memo, useCallback, useMemo } from 'react';
import { Path } from 'react-native-svg';
import {
  createCeilingPlot,
  createHoverRegion,
  createOutOfChartRegion,
  getConditionsAt,
  type CeilingRegion,
} from '../../lib/charts/ceilingGeometry';
import {
  createCeilingOverlay,
  REGION_LABEL_FONT_SIZE,
  type RegionLabelKind,
} from '../../lib/charts/ceilingOverlay';
import type { Point, Size } from '../../lib/charts/geometry';
import { createLinePath, type Plot } from '../../lib/charts/plot';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import type { Conditions } from '../../lib/performance/atmosphere';
import type { ColorToken } from '../../lib/theme/colors';
import { useColors } from '../../lib/theme/ColorsContext';
import { formatSignedNumber } from '../../lib/units/format';
import { AltitudeAxes } from './AltitudeAxes';
import { ChartCallout } from './ChartCallout';
import { ChartCrosshair } from './ChartCrosshair';
import { ChartDragArea } from './ChartDragArea';
import { ChartLabel } from './ChartLabel';
import { ChartLayer } from './ChartLayer';
import { CHART_BOUNDARY_STYLE, ChartLine } from './ChartLine';

const LABEL_COLORS: Record<RegionLabelKind, ColorToken> = {
  hover: 'success',
  limit: 'text',
  outOfChart: 'textSecondary',
};

interface RegionLayerProps {
  plot: Plot;
  region: CeilingRegion;
}

const HoverRegionLayer = memo(({ plot, region }: RegionLayerProps) => {
  const colors = useColors();
  return (
    <ChartLayer size={plot.size}>
      <Path d={region.fillPath} fill={colors.successContainer} />
      <ChartLine path={region.polylines.map(createLinePath).join('')} color="text" width={2.5} />
    </ChartLayer>
  );
});

const AxesLayer = memo(({ plot, region }: RegionLayerProps) => {
  const colors = useColors();
  return (
    <ChartLayer size={plot.size}>
      <Path d={region.fillPath} fill={colors.surfaceVariant} />
      <ChartLine path={region.polylines.map(createLinePath).join('')} {...CHART_BOUNDARY_STYLE} />
      <AltitudeAxes plot={plot} xTitle="OAT (°C)" formatXTick={formatSignedNumber} />
    </ChartLayer>
  );
});

interface CeilingChartProps extends Size {
  evaluation: FlightEvaluation;
  onConditionsChange: (conditions: Conditions) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/** Pressure altitude against OAT, with the OGE limit. Render it in a ChartFrame. */
export function CeilingChart({
  width,
  height,
  evaluation,
  onConditionsChange,
  onDraggingChange,
}: CeilingChartProps) {
  const { airIntake } = evaluation.helicopter;
  const { requiredChartWeightKg } = evaluation.performance;
  const plot = useMemo(() => createCeilingPlot({ width, height }), [width, height]);
  const outOfChartRegion = useMemo(
    () => createOutOfChartRegion(plot, airIntake),
    [plot, airIntake],
  );
  const hoverRegion = useMemo(
    () => createHoverRegion(plot, airIntake, requiredChartWeightKg),
    [plot, airIntake, requiredChartWeightKg],
  );
  const handleDrag = useCallback(
    (point: Point) => onConditionsChange(getConditionsAt(plot, point)),
    [plot, onConditionsChange],
  );
  const { crosshair, callout, labels } = createCeilingOverlay({
    plot,
    evaluation,
    hoverRegion,
    outOfChartRegion,
  });

  return (
    <>
      <HoverRegionLayer plot={plot} region={hoverRegion} />
      <AxesLayer plot={plot} region={outOfChartRegion} />
      <ChartLayer size={plot.size}>
        <ChartCrosshair area={plot.area} point={crosshair} />
        {labels.map(({ kind, text, center }) => (
          <ChartLabel
            key={kind}
            {...center}
            text={text}
            color={LABEL_COLORS[kind]}
            fontSize={REGION_LABEL_FONT_SIZE}
            isStrong
          />
        ))}
        {callout && <ChartCallout callout={callout} />}
      </ChartLayer>
      <ChartDragArea area={plot.area} onDrag={handleDrag} onDraggingChange={onDraggingChange} />
    </>
  );
}
