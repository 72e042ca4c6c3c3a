import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { StatusText } from '../../../components/status/StatusText';
import type { Units } from '../../../lib/records/fieldSchemas';
import { SPACING } from '../../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatArm, formatLateralArm, formatValue } from '../../../lib/units/format';
import { isAbove } from '../../../lib/units/rounding';
import { isInsideEnvelope, type LoadState } from '../../../lib/weightBalance/loadState';

const NO_VALUE = '–';

interface StateTotalsProps {
  label: string;
  /** Null while an entry is invalid. */
  state: LoadState | null;
  /** With a hook load attached, it can be below the envelope's maximum. */
  maxWeightKg: number;
  units: Units;
  preset: 'result' | 'value';
}

/** The weight and both CGs at take-off or at landing, each in red when it is out. */
export function StateTotals({ label, state, maxWeightKg, units, preset }: StateTotalsProps) {
  const { isNarrow } = useLayoutClass();
  const weightUnit = DISPLAY_UNITS[units].weight;
  const isOverweight = state !== null && isAbove(state.weightKg, maxWeightKg);
  const isOut = isOverweight || (state !== null && !isInsideEnvelope(state));
  return (
    <View accessible testID={`totals:${label}`}>
      <View style={styles.line}>
        <AppText preset="caption" color="textSecondary">
          {label}
        </AppText>
        {isOut && <StatusText status="exceeded" text="Out" />}
      </View>
      <Figure
        preset={preset}
        text={state ? formatValue(state.weightKg, weightUnit) : NO_VALUE}
        unit={weightUnit.symbol}
        color={isOverweight || state?.weightExcess ? 'error' : 'text'}
      />
      <View style={!isNarrow && styles.line}>
        <AppText preset="captionStrong" color={state?.longitudinalExcess ? 'error' : 'text'}>
          {`CG ${state ? formatArm(state.cgLongM, units) : NO_VALUE}`}
        </AppText>
        {state && (
          <AppText
            aria-label={`Lateral CG ${formatLateralArm(state.cgLatM, units)}`}
            preset={state.lateralExcess ? 'captionStrong' : 'caption'}
            color={state.lateralExcess ? 'error' : 'textSecondary'}
          >
            {formatLateralArm(state.cgLatM, units)}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
