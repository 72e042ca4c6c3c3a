import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Figure } from '../../../components/Figure';
import { StatusText, type StatusTextProps } from '../../../components/status/StatusText';
import type { FlightEvaluation } from '../../../lib/flight/evaluateFlight';
import { hasFinding } from '../../../lib/flight/hasFinding';
import { LEG_FINDING_KINDS } from '../../../lib/flight/legNotices';
import { getUnconfirmedStatus } from '../../../lib/flight/limitStatus';
import { selectHasInvalidEntry } from '../../../lib/store/selectors';
import { useAppState } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { SPACING } from '../../../lib/theme/metrics';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatNumber, formatValue } from '../../../lib/units/format';

/** The reserve is never green while the burn is missing or the leg has a finding. */
function describeReserve(evaluation: FlightEvaluation): StatusTextProps {
  const { flight, fuelPlan } = evaluation;
  if (flight.fuelBurnKg === 0) {
    return { status: 'unknown', text: 'No burn entered' };
  }
  if (fuelPlan.kind === 'outOfChart') {
    return { status: 'exceeded', text: 'Reserve is out of chart' };
  }
  const isBurnInDoubt = hasFinding(evaluation, LEG_FINDING_KINDS);
  return {
    status: isBurnInDoubt ? getUnconfirmedStatus(fuelPlan.status) : fuelPlan.status,
    text: `${formatNumber(fuelPlan.reserveMin, 0, 'down')} min reserve`,
  };
}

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
