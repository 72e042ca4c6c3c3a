import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/dialogs/Dialog';
import type { Flight } from '../../lib/records/flight';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { formatCalendarDate } from '../../lib/units/calendarDate';
import { formatCount, formatNumber } from '../../lib/units/format';

const MAX_LISTED_FLIGHT_COUNT = 5;

interface DeleteRefusalDialogProps {
  registration: string;
  /** Newest first. */
  flights: Flight[];
  onShowFlights: () => void;
  onClose: () => void;
}

export function DeleteRefusalDialog({
  registration,
  flights,
  onShowFlights,
  onClose,
}: DeleteRefusalDialogProps) {
  const colors = useColors();
  const unlistedCount = flights.length - MAX_LISTED_FLIGHT_COUNT;
  return (
    <Dialog
      title={`${registration} has ${formatCount(flights.length, 'flight')}`}
      message="A helicopter cannot be deleted while a flight uses it. Delete its flights first."
      onDismiss={onClose}
      actions={[
        { label: 'Close', onPress: onClose },
        { label: 'Show flights', variant: 'primary', onPress: onShowFlights },
      ]}
    >
      <View style={[styles.list, { backgroundColor: colors.background }]}>
        {flights.slice(0, MAX_LISTED_FLIGHT_COUNT).map(flight => (
          <View key={flight.id} accessible style={styles.row}>
            <AppText preset="label" numberOfLines={2}>
              {flight.name}
            </AppText>
            <AppText color="textSecondary">{formatCalendarDate(flight.date)}</AppText>
          </View>
        ))}
        {unlistedCount > 0 && (
          <AppText color="textSecondary">{`and ${formatNumber(unlistedCount)} more`}</AppText>
        )}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.field },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
