import { createAltitudeTicks } from '../../lib/charts/altitudePlot';
import { createTicks, type Plot } from '../../lib/charts/plot';
import { ChartGrid } from './ChartGrid';
import { ChartLabel } from './ChartLabel';

const MIN_X_TICK_SPACING = 36;
const TITLE_INSET = 7;

interface AltitudeAxesProps {
  /** From createAltitudePlot. */
  plot: Plot;
  xTitle: string;
  formatXTick: (value: number) => string;
}

export function AltitudeAxes({ plot, xTitle, formatXTick }: AltitudeAxesProps) {
  const { area, size, xScale } = plot;
  return (
    <>
      <ChartGrid
        plot={plot}
        xTicks={createTicks(xScale, MIN_X_TICK_SPACING, formatXTick)}
        yTicks={createAltitudeTicks(plot)}
      />
      <ChartLabel
        x={area.left}
        y={TITLE_INSET}
        anchor="start"
        text="Pressure altitude (1,000 ft)"
      />
      <ChartLabel x={(area.left + area.right) / 2} y={size.height - TITLE_INSET} text={xTitle} />
    </>
  );
}
