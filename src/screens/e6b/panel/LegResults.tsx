import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { formatLegResults } from '../../../lib/e6b/formatLegResults';
import type { LegResult } from '../../../lib/records/leg';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatQuantity } from '../../../lib/units/format';

interface LegResultsProps {
  results: LegResult | null;
}

interface ResultProps extends LegResultsProps {
  name: keyof LegResult;
  label: string;
  /** Replaces label on screen, but not for screen readers. */
  shortLabel?: string;
  preset?: 'display' | 'result' | 'value';
}

function Result({ results, name, label, shortLabel = label, preset = 'value' }: ResultProps) {
  const { units } = useFlightEvaluation().helicopter;
  const figure = results && formatLegResults(results, units)[name];
  const valueText = figure ? compact([figure.text, figure.unit]).join(' ') : 'no result';
  const color = preset === 'display' ? 'mapRoute' : 'text';
  return (
    <View
      accessible
      aria-label={`${label}, ${valueText}`}
      style={preset === 'result' && styles.besideDisplay}
    >
      <AppText preset="caption" color="textSecondary">
        {shortLabel}
      </AppText>
      <Figure text="–" {...figure} preset={preset} color={figure ? color : 'textSecondary'} />
    </View>
  );
}

/** The leg's fuel, with the planning rate in its label. */
export function FuelResult({ results }: LegResultsProps) {
  const { helicopter, fuelPlan } = useFlightEvaluation();
  const { fuelRate } = DISPLAY_UNITS[helicopter.units];
  const label =
    results && fuelPlan.kind === 'plan'
      ? `Fuel at ${formatQuantity(fuelPlan.planningRateKgPerH, fuelRate, 'up')}`
      : 'Fuel for the leg';
  return <Result results={results} name="fuelKg" label={label} preset="result" />;
}

/** The eight outputs. */
export function LegResults({ results }: LegResultsProps) {
  const { isNarrow, isLargeText } = useLayoutClass();
  const hasShortLabels = isNarrow || isLargeText;
  return (
    <View style={styles.results}>
      <View style={styles.row}>
        <Result
          results={results}
          name="magHeadingDeg"
          label="Magnetic heading"
          shortLabel={hasShortLabels ? 'Mag. heading' : undefined}
          preset="display"
        />
        <Result
          results={results}
          name="eteMin"
          label="Time en route"
          shortLabel={hasShortLabels ? 'Time' : undefined}
          preset="result"
        />
        <FuelResult results={results} />
      </View>
      <View style={styles.row}>
        <Result results={results} name="trueTrackDeg" label="True track" shortLabel="Track" />
        <Result results={results} name="wcaDeg" label="Wind correction angle" shortLabel="WCA" />
        <Result results={results} name="trueHeadingDeg" label="True heading" shortLabel="Heading" />
        <Result results={results} name="groundSpeedKt" label="Ground speed" shortLabel="GS" />
        <Result results={results} name="distanceNm" label="Distance" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  results: { gap: SPACING.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
  besideDisplay: { justifyContent: 'space-between', paddingBottom: 2 },
});
