import { useState } from 'react';
import { Dialog } from '../../components/dialogs/Dialog';
import { useSendFiles } from '../../components/export/useSendFiles';
import { useShowMessage } from '../../components/MessageProvider';
import { createBackupMessage } from '../../lib/backup/exportMessages';
import { readBackup } from '../../lib/backup/readBackup';
import type { SendChannel } from '../../lib/export/sendFiles';
import { useAppStore } from '../../lib/store/useAppStore';
import { formatCount } from '../../lib/units/format';

/** unconfirmed is a draft in the mail app, or a composer or share sheet that reports nothing. */
export type BackupOutcome = 'sent' | 'unconfirmed' | 'incomplete' | 'notSent';

/** Emails or shares a full backup. The caller renders backupDialog. */
export function useBackup() {
  const store = useAppStore();
  const showMessage = useShowMessage();
  const { sendMessage, sendDialog } = useSendFiles();
  const [warning, setWarning] = useState<{ missingCount: number; onClose: () => void } | null>(
    null,
  );

  async function sendBackup(channel: SendChannel): Promise<BackupOutcome> {
    let missingCount = 0;
    const { kind } = await sendMessage(async () => {
      const backup = await readBackup(store);
      missingCount = backup.missingCount;
      return createBackupMessage(backup, new Date());
    }, channel);
    if (kind === 'cancelled' || kind === 'failed') {
      return 'notSent';
    }
    if (missingCount > 0) {
      await new Promise<void>(onClose => setWarning({ missingCount, onClose }));
      setWarning(null);
      return 'incomplete';
    }
    if (kind !== 'sent') {
      return 'unconfirmed';
    }
    showMessage('Backup sent');
    return 'sent';
  }

  const warningDialog = warning && (
    <Dialog
      title="This backup is incomplete"
      message={`It lacks ${formatCount(warning.missingCount, 'record')} that the phone could not open. Keep your earlier backups, restart the phone and back up again.`}
      onDismiss={warning.onClose}
      actions={[{ label: 'Close', onPress: warning.onClose }]}
    />
  );

  return { sendBackup, backupDialog: warningDialog ?? sendDialog };
}
