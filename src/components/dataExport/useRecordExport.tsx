import { useState } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { APP_NAME } from '../../lib/appInfo';
import {
  createRecordMessage,
  type ExportedRecords,
  type ExportFormat,
} from '../../lib/backup/exportMessages';
import type { Flight } from '../../lib/records/flight';
import type { Helicopter } from '../../lib/records/helicopter';
import { useAppState } from '../../lib/store/useAppStore';
import { Dialog } from '../dialogs/Dialog';
import { useSendFiles } from '../export/useSendFiles';
import { LinkRow } from '../LinkRow';
import { useShowMessage } from '../MessageProvider';

function describeContent({ helicopter, flight }: ExportedRecords, editedFlightId?: string): string {
  if (!flight) {
    return 'Its weighing, equipment and stations are sent, without its flights.';
  }
  const editsNote = flight.id === editedFlightId ? ' Your unsaved edits are left out.' : '';
  return `The flight is sent with its helicopter, ${helicopter.registration}.${editsNote}`;
}

/** Emails a stored flight or helicopter, in the format that the user picks. Render exportDialog. */
export function useRecordExport() {
  const { sendMessage, sendDialog } = useSendFiles();
  const showMessage = useShowMessage();
  const editedFlightId = useAppState(state => state.workingCopy.flight?.id);
  const [pendingRecords, setPendingRecords] = useState<ExportedRecords | null>(null);
  const closeDialog = () => setPendingRecords(null);

  async function sendRecords(records: ExportedRecords, format: ExportFormat): Promise<void> {
    closeDialog();
    const outcome = await sendMessage(() => createRecordMessage(records, format, new Date()));
    if (outcome.kind === 'sent') {
      showMessage('Email sent');
    }
  }

  const formatDialog = pendingRecords && (
    <Dialog
      title={`Email ${pendingRecords.flight ? `“${pendingRecords.flight.name}”` : pendingRecords.helicopter.registration}`}
      message={describeContent(pendingRecords, editedFlightId)}
      onDismiss={closeDialog}
      actions={[{ label: 'Cancel', onPress: closeDialog }]}
    >
      <View>
        <LinkRow
          icon="cellphone-arrow-down"
          label="JSON"
          caption={`To import in ${APP_NAME} on another phone`}
          onPress={() => sendRecords(pendingRecords, 'json')}
        />
        <Divider bold />
        <LinkRow
          icon="table"
          label="CSV"
          caption="To read in a spreadsheet"
          onPress={() => sendRecords(pendingRecords, 'csv')}
        />
      </View>
    </Dialog>
  );

  return {
    exportFlight: (flight: Flight, helicopter: Helicopter) =>
      setPendingRecords({ flight, helicopter }),
    exportHelicopter: (helicopter: Helicopter) => setPendingRecords({ helicopter }),
    exportDialog: formatDialog ?? sendDialog,
  };
}
