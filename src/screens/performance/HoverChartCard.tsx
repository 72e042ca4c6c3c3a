import { clamp } from 'es-toolkit';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChartFrame } from '../../components/charts/ChartFrame';
import { ChartLegend } from '../../components/charts/ChartLegend';
import { CHART_BOUNDARY_STYLE } from '../../components/charts/ChartLine';
import { HOVER_LINE_STYLES, HoverChart } from '../../components/charts/HoverChart';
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

/** The padding, the IGE and OGE control and the headline. */
const RESERVED_HEIGHT = 130;
const CHART_HEIGHT_RANGE = { min: 280, max: 480 };

interface HoverChartCardProps {
  limitType: HoverLimitType;
  viewportHeight: number;
}

export function HoverChartCard({ limitType, viewportHeight }: HoverChartCardProps) {
  const evaluation = useFlightEvaluation();
  const { helicopter, flight, weightBalance } = evaluation;
  const { units, airIntake } = helicopter;
  const resultName = HOVER_RESULT_NAMES[limitType];
  const description = describeResults(evaluation)[resultName];
  const title = `${RESULT_LABELS[resultName]} at ${formatConditions(flight)}`;
  const { weightKg, maxGrossWeightKg } = getHoverWeights(weightBalance)[limitType];

  return (
    <Card style={styles.card}>
      <ResultHeadline title={title} description={description} />
      <ChartFrame
        summary={`Graph of hover weight against pressure altitude. ${getResultLabel(title, description)}`}
        height={clamp(
          viewportHeight - RESERVED_HEIGHT,
          CHART_HEIGHT_RANGE.min,
          CHART_HEIGHT_RANGE.max,
        )}
      >
        {size => <HoverChart {...size} evaluation={evaluation} limitType={limitType} />}
      </ChartFrame>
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
          { label: 'Every 10 °C', lineStyle: HOVER_LINE_STYLES.curve },
          { label: 'Chart ends', lineStyle: CHART_BOUNDARY_STYLE },
        ]}
      />
      {!description.figure && <Footnote text={description.note} />}
      <NegativeAltitudeNote pressureAltitudeFt={flight.pressureAltitudeFt} />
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

const styles = StyleSheet.create({ card: { gap: SPACING.xs } });
