import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { StatusText } from '../../components/status/StatusText';
import { describeMaxLoad, listAssumptions } from '../../lib/flight/solvers/describeMaxLoad';
import { findMaxLoad } from '../../lib/flight/solvers/findMaxLoad';
import type { LoadTarget } from '../../lib/flight/solvers/loadBounds';
import { selectHasInvalidEntry } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { SPACING } from '../../lib/theme/metrics';
import type { DisplayUnit } from '../../lib/units/displayUnits';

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
  const { isLargeText } = useLayoutClass();
  if (hasInvalidEntry) {
    return null;
  }
  const maxLoad = findMaxLoad(evaluation, target, unit);

  return (
    <View style={[styles.hint, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.lines}>
        {describeMaxLoad(maxLoad, unit).map(line => (
          <AppText key={line} preset="captionStrong">
            {line}
          </AppText>
        ))}
        {maxLoad.kind === 'found' &&
          listAssumptions(evaluation, target).map(text => (
            <StatusText key={text} status="unknown" text={text} />
          ))}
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
  hint: { gap: SPACING.sm, paddingVertical: 2 },
  row: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1 },
});
