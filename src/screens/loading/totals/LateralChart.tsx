import { sortBy } from 'es-toolkit';
import Svg, { G, Line, Rect } from 'react-native-svg';
import { ChartFrame } from '../../../components/charts/ChartFrame';
import { ChartLabel } from '../../../components/charts/ChartLabel';
import { EnvelopePoint } from '../../../components/charts/EnvelopePoint';
import {
  createLateralGeometry,
  describeLateralChart,
  type LateralBand,
  type LateralGeometry,
} from '../../../lib/charts/envelopeLateralGeometry';
import type { Units } from '../../../lib/records/fieldSchemas';
import { useColors } from '../../../lib/theme/ColorsContext';
import type { WeightBalance } from '../../../lib/weightBalance/calculateWeightBalance';

const CHART_HEIGHT = 32;
const TITLE_WIDTH = 30;
const AXIS_Y = 9;
const TICK_LABEL_Y = 25;
const BAND_HEIGHT = 10;

function Band({ band: { left, right }, isOutlined }: { band: LateralBand; isOutlined: boolean }) {
  const colors = useColors();
  return (
    <Rect
      x={left.x}
      y={AXIS_Y - BAND_HEIGHT / 2}
      width={right.x - left.x}
      height={BAND_HEIGHT}
      rx={2}
      fill={colors.primaryContainer}
      stroke={isOutlined ? colors.textSecondary : 'none'}
    />
  );
}

/** The narrowest limits of the flight are outlined and labelled. */
function LateralDrawing({ centerX, band, landingBand, markers }: LateralGeometry) {
  const colors = useColors();
  const { left, right } = landingBand ?? band;
  // The points nearly coincide, so one that is outside is drawn last.
  const stackedMarkers = sortBy([...markers].reverse(), [marker => Number(!marker.isInside)]);
  return (
    <G transform={`translate(${TITLE_WIDTH} 0)`}>
      <Band band={band} isOutlined={!landingBand} />
      {landingBand && <Band band={landingBand} isOutlined />}
      <Line x1={centerX} x2={centerX} y1={1} y2={2 * AXIS_Y - 1} stroke={colors.textSecondary} />
      {[left, right].map(({ x, label }) => (
        <ChartLabel key={label} x={x} y={TICK_LABEL_Y} text={label} />
      ))}
      {stackedMarkers.map((marker, index) => (
        <EnvelopePoint key={index} marker={{ ...marker, y: AXIS_Y }} />
      ))}
    </G>
  );
}

interface LateralChartProps {
  weightBalance: WeightBalance;
  units: Units;
  /** False while an entry is invalid. */
  hasPoints: boolean;
}

export function LateralChart({ weightBalance, units, hasPoints }: LateralChartProps) {
  const summary = hasPoints ? describeLateralChart(weightBalance, units) : 'Lateral CG graph.';
  return (
    <ChartFrame summary={summary} height={CHART_HEIGHT}>
      {size => {
        const geometry = createLateralGeometry(weightBalance, units, size.width - TITLE_WIDTH);
        return (
          <Svg {...size}>
            <ChartLabel x={0} y={AXIS_Y} text="Lateral" anchor="start" />
            <LateralDrawing {...geometry} markers={hasPoints ? geometry.markers : []} />
          </Svg>
        );
      }}
    </ChartFrame>
  );
}
