import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/dialogs/ConfirmDialog';
import { Dialog } from '../../components/dialogs/Dialog';
import { useShowMessage } from '../../components/MessageProvider';
import { sortFlights } from '../../lib/flightList/flightList';
import type { Flight } from '../../lib/records/flight';
import type { Helicopter } from '../../lib/records/helicopter';
import { useFlightCache } from '../../lib/store/FlightCacheContext';
import { deleteHelicopter, findReferencingFlights } from '../../lib/store/helicopterActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { useAppStore } from '../../lib/store/useAppStore';
import { DeleteRefusalDialog } from './DeleteRefusalDialog';

type ReferenceCheck =
  { kind: 'pending' | 'failed' | 'unreferenced' } | { kind: 'referenced'; flights: Flight[] };

interface DeleteHelicopterDialogProps {
  helicopter: Helicopter;
  onShowFlights: () => void;
  onClose: () => void;
}

/** Looks for the helicopter's flights first, so that it never asks to confirm what it will refuse. */
export function DeleteHelicopterDialog({
  helicopter: { id, registration },
  onShowFlights,
  onClose,
}: DeleteHelicopterDialogProps) {
  const store = useAppStore();
  const flightCache = useFlightCache();
  const showMessage = useShowMessage();
  const [check, setCheck] = useState<ReferenceCheck>({ kind: 'pending' });

  useEffect(() => {
    if (check.kind === 'pending') {
      findReferencingFlights(store, id, flightCache).then(
        flights =>
          setCheck(flights.length > 0 ? { kind: 'referenced', flights } : { kind: 'unreferenced' }),
        () => setCheck({ kind: 'failed' }),
      );
    }
  }, [check, store, id, flightCache]);

  function confirmDelete(): void {
    onClose();
    runWithRetry(store, async () => {
      const { kind } = await deleteHelicopter(store, id, flightCache);
      showMessage(
        kind === 'deleted'
          ? `${registration} deleted`
          : `Not deleted: a flight uses ${registration}`,
      );
    });
  }

  switch (check.kind) {
    case 'pending':
      return (
        <Dialog
          title={`Checking ${registration}`}
          message="Looking for flights that use it…"
          onDismiss={onClose}
          actions={[{ label: 'Cancel', onPress: onClose }]}
        />
      );
    case 'failed':
      return (
        <Dialog
          title="Could not read your flights"
          message={`One of them may use ${registration}, so it has not been deleted.`}
          onDismiss={onClose}
          actions={[
            { label: 'Close', onPress: onClose },
            {
              label: 'Try again',
              variant: 'primary',
              onPress: () => setCheck({ kind: 'pending' }),
            },
          ]}
        />
      );
    case 'referenced':
      return (
        <DeleteRefusalDialog
          registration={registration}
          flights={sortFlights(check.flights)}
          onShowFlights={onShowFlights}
          onClose={onClose}
        />
      );
    case 'unreferenced':
      return (
        <ConfirmDialog
          title={`Delete ${registration}?`}
          message="Its weighing, equipment and stations are deleted from this phone. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={confirmDelete}
          onCancel={onClose}
        />
      );
  }
}
