import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { CHART_BOUNDARY_STYLE } from '../../components/charts/ChartLine';
import { HOVER_LINE_STYLES, HoverChart } from '../../components/charts/HoverChart';
import { SegmentedControl } from '../../components/fields/SegmentedControl';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { PERFORMANCE_TABLES } from '../../lib/aircraft/performanceTables';
import { getHoverCorrections } from '../../lib/flight/corrections';
import { describeResults, RESULT_LABELS } from '../../lib/flight/describeResults';
import { getHoverWeights } from '../../lib/flight/evaluateHover';
import { getHoverWeightLabel, HOVER_RESULT_NAMES } from '../../lib/flight/hoverLimitTypes';
import type { HoverLimitType } from '../../lib/records/flight';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import { formatConditions, formatTemperature, formatWeight } from '../../lib/units/format';
import { Footnote, NegativeAltitudeNote } from './Footnote';
import { getResultLabel } from './ResultFigure';
import { ResultHeadline } from './ResultHeadline';
import { useChartHeight } from './useChartHeight';

const CHART_HEIGHT_RANGE = { min: 210, max: 460 };
const LIMIT_TYPE_OPTIONS = [
  { value: 'ige', label: 'IGE' },
  { value: 'oge', label: 'OGE' },
] as const;

interface HoverChartCardProps {
  limitType: HoverLimitType;
  onLimitTypeChange: (limitType: HoverLimitType) => void;
  viewportHeight: number;
}

export function HoverChartCard({
  limitType,
  onLimitTypeChange,
  viewportHeight,
}: HoverChartCardProps) {
  const evaluation = useFlightEvaluation();
  const chartHeight = useChartHeight(viewportHeight, CHART_HEIGHT_RANGE);
  const { isLargeText } = useLayoutClass();
  const { helicopter, flight, weightBalance } = evaluation;
  const { units, airIntake } = helicopter;
  const resultName = HOVER_RESULT_NAMES[limitType];
  const description = describeResults(evaluation)[resultName];
  const title = RESULT_LABELS[resultName];
  const { weightKg, maxGrossWeightKg } = getHoverWeights(weightBalance)[limitType];

  return (
    <Card style={styles.card}>
      <View style={[styles.header, !isLargeText && styles.inlineHeader]}>
        <View style={!isLargeText && styles.headline}>
          <ResultHeadline title={title} description={description} />
        </View>
        <View style={!isLargeText && styles.limitTypes}>
          <SegmentedControl
            label="Hover limit"
            options={LIMIT_TYPE_OPTIONS}
            value={limitType}
            onChange={onLimitTypeChange}
          />
        </View>
      </View>
      <ChartFrame
        summary={`Graph of hover weight against pressure altitude, read at ${formatConditions(flight)}. ${getResultLabel(title, description)}`}
        height={chartHeight}
      >
        {size => <HoverChart {...size} evaluation={evaluation} limitType={limitType} />}
      </ChartFrame>
      {!description.figure && <Footnote text={description.note} />}
      <NegativeAltitudeNote pressureAltitudeFt={flight.pressureAltitudeFt} />
      <ChartLegend
        entries={[
          {
            label: `${getHoverWeightLabel(flight, limitType)} ${formatWeight(weightKg, units)}`,
            lineStyle: HOVER_LINE_STYLES.weight,
          },
          { label: formatTemperature(flight.oatC), lineStyle: HOVER_LINE_STYLES.oatCurve },
          {
            label: `Gross limit ${formatWeight(maxGrossWeightKg, units)}`,
            lineStyle: HOVER_LINE_STYLES.grossLimit,
          },
          { label: 'Chart reading', lineStyle: HOVER_LINE_STYLES.trace },
          { label: 'Every 10 °C', lineStyle: HOVER_LINE_STYLES.curve },
          { label: 'Chart ends', lineStyle: CHART_BOUNDARY_STYLE },
        ]}
      />
      {getHoverCorrections(helicopter, flight).map(({ label, amount }) => (
        <Footnote key={label} text={`${label}: ${formatWeight(amount, units)}, not drawn.`} />
      ))}
      <Footnote
        icon="book-open-outline"
        text={`Flight manual ${PERFORMANCE_TABLES[airIntake][limitType].source}. No wind, heating off.`}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  header: { gap: SPACING.sm },
  inlineHeader: { flexDirection: 'row', alignItems: 'center' },
  headline: { flex: 1 },
  limitTypes: { width: 92 },
});
