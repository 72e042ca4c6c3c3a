import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { StatusText } from '../../components/status/StatusText';
import { describeMaxLoad } from '../../lib/flight/solvers/describeMaxLoad';
import { findMaxLoad } from '../../lib/flight/solvers/findMaxLoad';
import type { LoadTarget } from '../../lib/flight/solvers/loadBounds';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import type { DisplayUnit } from '../../lib/units/displayUnits';
import { formatConditions } from '../../lib/units/format';

interface MaxLoadHintProps {
  target: LoadTarget;
  unit: DisplayUnit;
  /** When set, a Max button calls it. */
  onApply?: (maxKg: number) => void;
}

/** The most that target can take, and the limit that governs it. */
export function MaxLoadHint({ target, unit, onApply }: MaxLoadHintProps) {
  const evaluation = useFlightEvaluation();
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  if (hasInvalidEntry) {
    return null;
  }
  const { flight } = evaluation;
  const maxLoad = findMaxLoad(evaluation, target, unit);

  return (
    <View style={styles.row}>
      <View style={styles.lines}>
        {describeMaxLoad(maxLoad, unit).map(line => (
          <AppText key={line} preset="captionStrong">
            {line}
          </AppText>
        ))}
        {maxLoad.kind === 'found' && !flight.hasConfirmedConditions && (
          <StatusText status="unknown" text={`Assumes ${formatConditions(flight)}, unconfirmed`} />
        )}
      </View>
      {onApply && (
        <Button
          label="Max"
          accessibilityLabel={target.kind === 'fuel' ? 'Max fuel' : 'Max hook load'}
          isDisabled={maxLoad.kind !== 'found'}
          onPress={() => maxLoad.kind === 'found' && onApply(maxLoad.max.loadKg)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 2 },
  lines: { flex: 1 },
});
