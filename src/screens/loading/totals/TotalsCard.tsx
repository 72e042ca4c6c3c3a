import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { EnvelopeChart } from '../../../components/charts/EnvelopeChart';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import {
  createEnvelopeChartData,
  FUEL_STATE_LABELS,
  type EnvelopeChartData,
} from '../../../lib/charts/envelopeChartData';
import { getLoadCases, type LoadCase } from '../../../lib/flight/loadCases';
import { selectHasInvalidEntry } from '../../../lib/store/selectors';
import { useAppState } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { LateralChart } from './LateralChart';
import { StateTotals } from './StateTotals';

const CHART_HEIGHTS = { phone: 146, tablet: 320 };
/** Makes room for the external load envelope above the internal one. */
const HOOK_LOAD_HEIGHT_RATIO = 1.4;

function omitPoints(data: EnvelopeChartData): EnvelopeChartData {
  return { ...data, series: data.series.map(series => ({ ...series, points: [] })) };
}

/** Weight and CG at take-off and landing, as figures and on both graphs. */
export function TotalsCard() {
  const evaluation = useFlightEvaluation();
  const { helicopter, weightBalance } = evaluation;
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const { isWide, isPhoneLandscape, isLargeText } = useLayoutClass();
  const { units } = helicopter;
  const { internal, attached } = getLoadCases(evaluation);
  const chartData = createEnvelopeChartData(evaluation);
  const chartHeight = CHART_HEIGHTS[isWide && !isPhoneLandscape ? 'tablet' : 'phone'];

  const renderTotals = (
    { profile, maxWeightKg }: LoadCase,
    labelSuffix: string,
    preset: 'result' | 'value',
  ) => (
    <View style={[styles.totals, !isLargeText && styles.columns]}>
      {(['takeoff', 'landing'] as const).map(phase => (
        <View key={phase} style={!isLargeText && styles.column}>
          <StateTotals
            label={FUEL_STATE_LABELS[phase] + labelSuffix}
            state={hasInvalidEntry ? null : profile[phase]}
            maxWeightKg={maxWeightKg}
            units={units}
            preset={preset}
          />
        </View>
      ))}
    </View>
  );

  return (
    <Card style={styles.card}>
      {attached ? (
        <>
          {renderTotals(attached, ', attached', 'result')}
          {renderTotals(internal, ', released', 'value')}
        </>
      ) : (
        renderTotals(internal, '', 'result')
      )}
      <EnvelopeChart
        data={hasInvalidEntry ? omitPoints(chartData) : chartData}
        height={Math.round(chartHeight * (attached ? HOOK_LOAD_HEIGHT_RATIO : 1))}
      />
      <LateralChart weightBalance={weightBalance} units={units} hasPoints={!hasInvalidEntry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.sm },
  totals: { gap: SPACING.sm, paddingBottom: 2 },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
