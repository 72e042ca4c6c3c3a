import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { AppText } from '../../../components/AppText';
import { ChartFrame } from '../../../components/charts/ChartFrame';
import { ChartLabel } from '../../../components/charts/ChartLabel';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import type { Size } from '../../../lib/charts/geometry';
import { formatVelocity, formatWind } from '../../../lib/e6b/formatLegResults';
import { layOutWindTriangle, type WindTriangleLayout } from '../../../lib/e6b/layOutWindTriangle';
import { getLegDraft } from '../../../lib/flight/legDraft';
import { buildArrowheadPath } from '../../../lib/map/buildArrowheadPath';
import { formatPolyline, getDistancePt } from '../../../lib/map/screenGeometry';
import type { LegResult } from '../../../lib/records/leg';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { useColors } from '../../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../../lib/theme/metrics';

const HEIGHTS_PT = { regular: 132, large: 220 };
const ARROWHEAD_LENGTH_PT = 9;

const VECTORS = [
  {
    name: 'air',
    label: 'Heading and TAS',
    tail: 'start',
    tip: 'airEnd',
    color: 'text',
    dash: undefined,
  },
  {
    name: 'wind',
    label: 'Wind from',
    tail: 'airEnd',
    tip: 'groundEnd',
    color: 'textSecondary',
    dash: '3 2',
  },
  {
    name: 'ground',
    label: 'Track and GS',
    tail: 'start',
    tip: 'groundEnd',
    color: 'mapRoute',
    dash: undefined,
  },
] as const;

function Diagram({ size, layout }: { size: Size; layout: WindTriangleLayout }) {
  const colors = useColors();
  return (
    <Svg {...size}>
      <Rect {...size} rx={RADIUS.field} fill={colors.background} />
      <Path d="M14 8l4 11-4-3-4 3z" fill={colors.textSecondary} />
      <ChartLabel x={14} y={27} text="N" />
      {VECTORS.map(({ name, tail, tip, color, dash }) => {
        const lengthPt = Math.min(ARROWHEAD_LENGTH_PT, getDistancePt(layout[tail], layout[tip]));
        return (
          <Fragment key={name}>
            <Path
              d={formatPolyline([layout[tail], layout[tip]])}
              stroke={colors[color]}
              strokeWidth={2}
              strokeDasharray={dash}
            />
            <Path
              d={buildArrowheadPath(layout[tail], layout[tip], lengthPt)}
              fill={colors[color]}
            />
          </Fragment>
        );
      })}
      <Circle cx={layout.start.x} cy={layout.start.y} r={3} fill={colors.text} />
    </Svg>
  );
}

interface WindTriangleProps {
  results: LegResult | null;
  /** Puts the legend below a taller diagram. */
  isLarge?: boolean;
}

/** The three vectors to scale, with their values as a legend. */
export function WindTriangle({ results, isLarge = false }: WindTriangleProps) {
  const colors = useColors();
  const { isLargeText } = useLayoutClass();
  const leg = getLegDraft(useFlightEvaluation().flight);
  if (!results) {
    return (
      <View style={[styles.empty, { backgroundColor: colors.background }]}>
        <AppText preset="caption" color="textSecondary" style={styles.emptyText}>
          The wind triangle appears once the leg has a result.
        </AppText>
      </View>
    );
  }

  const isLegendBeside = !isLarge && !isLargeText;
  const values = {
    air: formatVelocity(results.trueHeadingDeg, leg.tasKt),
    wind: formatWind(leg),
    ground: formatVelocity(results.trueTrackDeg, results.groundSpeedKt),
  };
  const descriptions = VECTORS.map(({ name, label }) => `${label} ${values[name]}`);

  return (
    <View style={[styles.triangle, isLegendBeside && styles.row]}>
      <View style={isLegendBeside && styles.diagram}>
        <ChartFrame
          summary={`Wind triangle. ${descriptions.join('. ')}`}
          height={HEIGHTS_PT[isLarge ? 'large' : 'regular']}
        >
          {size => <Diagram size={size} layout={layOutWindTriangle(results, leg.tasKt, size)} />}
        </ChartFrame>
      </View>
      <View aria-hidden style={[styles.legend, !isLegendBeside && styles.wrappedLegend]}>
        {VECTORS.map(({ name, label, color, dash }) => (
          <View key={name} style={styles.legendItem}>
            <Svg width={18} height={4}>
              <Path d="M0 2h18" stroke={colors[color]} strokeWidth={3} strokeDasharray={dash} />
            </Svg>
            <View>
              <AppText preset="caption" color="textSecondary">
                {label}
              </AppText>
              <AppText preset="label">{values[name]}</AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  triangle: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  diagram: { flex: 1 },
  legend: { justifyContent: 'space-between', gap: SPACING.xs },
  wrappedLegend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-start',
    columnGap: SPACING.xl,
    rowGap: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  empty: {
    minHeight: HEIGHTS_PT.regular,
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADIUS.field,
  },
  emptyText: { textAlign: 'center' },
});
