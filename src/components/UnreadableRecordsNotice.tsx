import { useState } from 'react';
import { Dialog } from './dialogs/Dialog';
import { StatusBanner } from './status/StatusBanner';
import { Touchable } from './Touchable';
import { useAppState } from '../lib/store/useAppStore';
import { formatCount } from '../lib/units/format';

export function UnreadableRecordsNotice({ onOpenSettings }: { onOpenSettings: () => void }) {
  const records = useAppState(state => state.unreadableRecords);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  if (records.length === 0) {
    return null;
  }
  const title = `${formatCount(records.length, 'record')} could not be read`;
  const cause = records.some(record => record.cause === 'newerVersion')
    ? 'Some of your data was saved by a newer version of Hoverline. Update the app to open it.'
    : 'Some of your data is damaged, or the phone could not open it.';
  const closeDialog = () => setIsDialogOpen(false);

  return (
    <>
      <Touchable onPress={() => setIsDialogOpen(true)}>
        <StatusBanner status="caution" message={title} detail="Details" isRounded />
      </Touchable>
      {isDialogOpen && (
        <Dialog
          title={title}
          message={`${cause} It stays on the phone untouched, and a backup includes it. Everything else works as usual.`}
          onDismiss={closeDialog}
          actions={[
            { label: 'Close', onPress: closeDialog },
            {
              label: 'Back up in Settings',
              variant: 'primary',
              onPress: () => {
                closeDialog();
                onOpenSettings();
              },
            },
          ]}
        />
      )}
    </>
  );
}
