import { useState } from 'react';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { StatusBanner } from '../../components/status/StatusBanner';
import { countStoredRecords, formatRecordCounts } from '../../lib/backup/recordCounts';
import { resetAllData } from '../../lib/store/resetAllData';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { useAppStore } from '../../lib/store/useAppStore';
import { IconRow } from './IconRow';
import type { BackupOutcome } from './useBackup';

const BACKUP_NOTES: Record<BackupOutcome, string> = {
  sent: 'Check that the backup has arrived before you erase.',
  unconfirmed: 'Check that the backup was sent and has arrived before you erase.',
  incomplete: 'The backup is incomplete.',
  notSent: 'No backup was sent.',
};

/** Erases all data after a confirmation that offers sendBackup. The caller renders resetDialog. */
export function useReset(sendBackup: () => Promise<BackupOutcome>) {
  const store = useAppStore();
  const [question, setQuestion] = useState<{ countsText: string; note?: string } | null>(null);
  const closeDialog = () => setQuestion(null);

  async function askToReset(note?: string): Promise<void> {
    // Counted in storage, because the state omits what could not be read at launch.
    const countsText = await countStoredRecords(store.storage).then(
      formatRecordCounts,
      () => 'Every helicopter, flight and sent manifest',
    );
    setQuestion({ countsText, note });
  }

  async function backUpThenAsk(): Promise<void> {
    closeDialog();
    await askToReset(BACKUP_NOTES[await sendBackup()]);
  }

  function eraseData(): void {
    closeDialog();
    runWithRetry(store, () => resetAllData(store));
  }

  const resetDialog = question && (
    <Dialog
      title="Reset all data?"
      message="This cannot be undone. It erases:"
      onDismiss={closeDialog}
      actions={[
        { label: 'Cancel', onPress: closeDialog },
        { label: 'Erase all', variant: 'destructive', onPress: eraseData },
      ]}
    >
      <IconRow icon="helicopter" title={question.countsText} />
      <IconRow icon="cog-outline" title="Your settings and any unsaved edits" />
      {question.note !== undefined && (
        <StatusBanner status="unknown" size="compact" message={question.note} isRounded />
      )}
      <Button
        label="Back up first"
        icon="email-outline"
        variant="primary"
        onPress={backUpThenAsk}
      />
    </Dialog>
  );

  return { askToReset, resetDialog };
}
