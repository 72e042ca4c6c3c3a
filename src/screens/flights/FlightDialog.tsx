import { compact } from 'es-toolkit';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { FlightDetailsDialog } from '../../components/flight/FlightDetailsDialog';
import { RowActionsDialog, type RowAction } from '../../components/lists/RowActionsDialog';
import { useShowMessage } from '../../components/MessageProvider';
import type { FlightListEntry } from '../../lib/flightList/flightList';
import type { Flight, FlightDetails } from '../../lib/records/flight';
import type { Helicopter } from '../../lib/records/helicopter';
import { deleteFlight } from '../../lib/store/deleteFlight';
import { updateFlightDetails } from '../../lib/store/flightActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { formatCalendarDate } from '../../lib/units/calendarDate';

export interface FlightDialogState extends FlightListEntry {
  kind: 'actions' | 'details' | 'delete';
}

interface FlightDialogProps {
  state: FlightDialogState;
  /** Null closes the dialog. */
  onStateChange: (state: FlightDialogState | null) => void;
  onOpen: (flight: Flight) => void;
  onDuplicate: (flight: Flight) => void;
  onSend: (flight: Flight, helicopter: Helicopter) => void;
}

/** A flight's actions, and the dialogs that they lead to. */
export function FlightDialog({
  state,
  onStateChange,
  onOpen,
  onDuplicate,
  onSend,
}: FlightDialogProps) {
  const store = useAppStore();
  const showMessage = useShowMessage();
  const { kind, helicopter } = state;
  // Just after a return from Loading, the list may still hold the flight as it was before the save.
  const flight = useAppState(({ savedFlight }) =>
    savedFlight?.id === state.flight.id ? savedFlight : state.flight,
  );
  const closeDialog = () => onStateChange(null);

  function saveDetails(details: FlightDetails): void {
    runWithRetry(store, async () => {
      await updateFlightDetails(store, flight, details);
      closeDialog();
    });
  }

  function confirmDelete(): void {
    closeDialog();
    runWithRetry(store, async () => {
      await deleteFlight(store, flight.id);
      showMessage('Flight deleted');
    });
  }

  switch (kind) {
    case 'details':
      return <FlightDetailsDialog details={flight} onSubmit={saveDetails} onCancel={closeDialog} />;
    case 'delete':
      return (
        <ConfirmDialog
          title={`Delete “${flight.name}”?`}
          message={`This deletes the flight of ${formatCalendarDate(flight.date)} and its sent manifests from this phone. It cannot be undone.`}
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={closeDialog}
        />
      );
    case 'actions':
      return (
        <RowActionsDialog
          title={flight.name}
          message={
            helicopter
              ? `${helicopter.registration} · ${formatCalendarDate(flight.date)}`
              : 'This flight cannot be opened, because its helicopter could not be read. Restart Hoverline, or import that helicopter in Settings.'
          }
          actions={compact<RowAction | undefined>([
            helicopter && { label: 'Open', icon: 'scale-balance', onPress: () => onOpen(flight) },
            helicopter && {
              label: 'Duplicate',
              icon: 'content-copy',
              onPress: () => onDuplicate(flight),
            },
            {
              label: 'Change name or date',
              icon: 'pencil-outline',
              onPress: () => onStateChange({ ...state, kind: 'details' }),
            },
            helicopter && {
              label: 'Send by email',
              icon: 'email-outline',
              onPress: () => onSend(flight, helicopter),
            },
          ])}
          onDelete={() => onStateChange({ ...state, kind: 'delete' })}
          onClose={closeDialog}
        />
      );
  }
}
