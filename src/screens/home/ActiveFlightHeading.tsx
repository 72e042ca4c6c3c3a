import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { FlightDetailsDialog } from '../../components/flight/FlightDetailsDialog';
import { FlightStatusChip } from '../../components/flight/FlightStatusChip';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import { Touchable } from '../../components/Touchable';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { getFlightStatus } from '../../lib/flight/flightStatus';
import { updateFlightDetails } from '../../lib/store/flightActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { selectHasUnsavedEdits } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { SPACING } from '../../lib/theme/metrics';
import { formatCalendarDate } from '../../lib/units/calendarDate';
import { FlightHeading } from './FlightHeading';

/** The active flight's date, name and status. A tap edits the name and the date. */
export function ActiveFlightHeading({
  evaluation: { helicopter, flight },
}: {
  evaluation: FlightEvaluation;
}) {
  const store = useAppStore();
  const savedFlight = useAppState(state => state.savedFlight);
  const hasUnsavedEdits = useAppState(selectHasUnsavedEdits);
  const { isLargeText } = useLayoutClass();
  const [isEditing, setIsEditing] = useState(false);
  const caption = `${hasUnsavedEdits ? 'Unsaved edits' : 'Active flight'} · ${formatCalendarDate(flight.date)}`;

  return (
    <View style={[styles.heading, !isLargeText && styles.row]}>
      <Touchable
        aria-label={`${flight.name}, ${caption}`}
        accessibilityHint="Changes the name and date"
        onPress={() => setIsEditing(true)}
        style={styles.texts}
      >
        <FlightHeading caption={caption} title={flight.name} icon="pencil-outline" />
      </Touchable>
      <View>
        <FlightStatusChip status={getFlightStatus(helicopter, flight)} />
      </View>
      {isEditing && savedFlight && (
        <FlightDetailsDialog
          details={savedFlight}
          onCancel={() => setIsEditing(false)}
          onSubmit={details =>
            runWithRetry(store, async () => {
              await updateFlightDetails(store, savedFlight, details);
              setIsEditing(false);
            })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, marginTop: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
});
