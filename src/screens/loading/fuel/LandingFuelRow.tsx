import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { StatusText } from '../../../components/status/StatusText';
import { describeReserve } from '../../../lib/flight/describeReserve';
import { selectHasInvalidEntry } from '../../../lib/store/selectors';
import { useAppState } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatValue } from '../../../lib/units/format';

export function LandingFuelRow() {
  const evaluation = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const unit = DISPLAY_UNITS[evaluation.helicopter.units].weight;
  const { landingFuelKg } = evaluation.weightBalance;
  return (
    <View accessible style={styles.row}>
      <View style={styles.labels}>
        <AppText preset="label">Landing fuel</AppText>
        {!hasInvalidEntry && <StatusText {...describeReserve(evaluation)} />}
      </View>
      <Figure
        preset="value"
        text={hasInvalidEntry ? '–' : formatValue(landingFuelKg, unit, 'down')}
        unit={unit.symbol}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingVertical: SPACING.sm,
    paddingRight: 10,
  },
  labels: { flex: 1 },
});
