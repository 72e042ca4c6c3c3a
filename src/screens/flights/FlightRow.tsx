import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FlightStatusChip } from '../../components/flight/FlightStatusChip';
import { IconButton } from '../../components/IconButton';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { ActiveBadge } from '../../components/lists/ActiveBadge';
import { getStatusLabel } from '../../components/status/statusAppearance';
import { StatusText } from '../../components/status/StatusText';
import { Touchable } from '../../components/Touchable';
import type { FlightListEntry } from '../../lib/flightList/flightList';
import { summarizeFlight } from '../../lib/flightList/summarizeFlight';
import { EMPTY_WORKING_COPY } from '../../lib/records/workingCopy';
import { selectActiveFlight } from '../../lib/store/selectors';
import { useAppState } from '../../lib/store/useAppStore';
import { SPACING } from '../../lib/theme/metrics';

interface FlightRowProps {
  entry: FlightListEntry;
  isDisabled: boolean;
  onPress: () => void;
  onShowActions: () => void;
}

/** The active flight shows its unsaved edits, as it does on Home. */
export function FlightRow({ entry, isDisabled, onPress, onShowActions }: FlightRowProps) {
  const { isLargeText } = useLayoutClass();
  const isActive = useAppState(state => state.savedFlight?.id === entry.flight.id);
  const workingCopy = useAppState(state => (isActive ? state.workingCopy : EMPTY_WORKING_COPY));
  const flight =
    useAppState(state => (isActive ? selectActiveFlight(state) : null)) ?? entry.flight;
  const { status, takeoffWeightText, notice } = summarizeFlight(
    entry.helicopter,
    flight,
    workingCopy.invalidEntries,
  );
  const caption = compact([
    entry.helicopter?.registration ?? 'Helicopter unreadable',
    workingCopy.flight && 'Unsaved edits',
  ]).join(' · ');
  const lineStyle = isLargeText ? styles.stack : styles.line;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={compact([
          flight.name,
          caption,
          takeoffWeightText && `take-off ${takeoffWeightText}`,
          status,
          isActive && 'active',
          notice && getStatusLabel(notice.status, notice.message),
        ]).join(', ')}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.content}
      >
        <View style={lineStyle}>
          <AppText preset="label" style={styles.name}>
            {flight.name}
          </AppText>
          <AppText preset="value" style={styles.weight}>
            {takeoffWeightText ?? '—'}
          </AppText>
        </View>
        <View style={lineStyle}>
          <View style={styles.captions}>
            <AppText preset="caption" color="textSecondary">
              {caption}
            </AppText>
            {isActive && <ActiveBadge />}
          </View>
          <FlightStatusChip status={status} />
        </View>
        {notice && <StatusText status={notice.status} text={notice.message} />}
      </Touchable>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${flight.name}`}
        isDisabled={isDisabled}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  content: { flex: 1, gap: SPACING.xs, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  stack: { gap: SPACING.xs },
  name: { flexShrink: 1 },
  weight: { flexShrink: 0 },
  captions: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
