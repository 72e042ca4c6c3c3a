import { Fragment, useState } from 'react';
import { Divider } from 'react-native-paper';
import { AppText } from '../../components/AppText';
import type { ButtonProps } from '../../components/Button';
import { Dialog } from '../../components/dialogs/Dialog';
import { SwitchRow } from '../../components/fields/SwitchRow';
import type { IconName } from '../../components/Icon';
import { StatusBanner } from '../../components/status/StatusBanner';
import { shouldWriteRecord, type Relation } from '../../lib/backup/compareDataFile';
import type { DataFile } from '../../lib/backup/dataFile';
import type { ImportOptions } from '../../lib/backup/importDataFile';
import type { ImportPreview, PreviewGroup } from '../../lib/backup/importPreview';
import {
  describePreferences,
  haveSamePreferences,
  isUnusedInstallation,
} from '../../lib/backup/preferences';
import { useAppState } from '../../lib/store/useAppStore';
import { formatCalendarDate, getCalendarDate } from '../../lib/units/calendarDate';
import { IconRow } from './IconRow';

const REASONS: Record<Relation, string | null> = {
  notStored: null,
  fileIsNewer: 'The file’s copy is newer.',
  storedIsNewer: 'The file’s copy differs, but is not newer.',
  storedHasUnsavedEdits: 'It has unsaved edits. Save or discard them, then import again.',
  storedIsUnreadable:
    'This phone’s copy cannot be read, and is never overwritten. To replace it: back up, reset, then import both files.',
  identical: 'Already on this phone.',
};

function getAction(
  relation: Relation,
  shouldReplaceNewer: boolean,
): { icon: IconName; verb: string } {
  if (relation === 'notStored') {
    return { icon: 'plus-circle-outline', verb: 'Add' };
  }
  return shouldWriteRecord(relation, shouldReplaceNewer)
    ? { icon: 'swap-horizontal-circle-outline', verb: 'Replace' }
    : { icon: 'minus-circle-outline', verb: 'Skip' };
}

function GroupRow(props: { group: PreviewGroup; shouldReplaceNewer: boolean }) {
  const { relation, countsText, lines } = props.group;
  const { icon, verb } = getAction(relation, props.shouldReplaceNewer);
  const reason = REASONS[relation];
  return (
    <IconRow icon={icon} title={`${verb} ${countsText}`}>
      {reason !== null && <AppText preset="caption">{reason}</AppText>}
      {lines.length > 0 && (
        <AppText preset="caption" color="textSecondary">
          {lines.join('\n')}
        </AppText>
      )}
    </IconRow>
  );
}

interface ImportPreviewDialogProps {
  file: DataFile;
  preview: ImportPreview;
  onImport: (options: ImportOptions) => void;
  onCancel: () => void;
}

export function ImportPreviewDialog({
  file,
  preview,
  onImport,
  onCancel,
}: ImportPreviewDialogProps) {
  const settings = useAppState(state => state.settings);
  const [shouldReplaceNewer, setShouldReplaceNewer] = useState(false);
  const [shouldReplacePreferences, setShouldReplacePreferences] = useState(
    isUnusedInstallation(settings),
  );
  const fileSettings = file.settings ?? settings;
  const hasOtherPreferences = !haveSamePreferences(fileSettings, settings);

  const hasChanges = (options: ImportOptions) =>
    preview.restoresUnsavedEdits ||
    (hasOtherPreferences && options.shouldReplacePreferences) ||
    preview.groups.some(({ relation }) => shouldWriteRecord(relation, options.shouldReplaceNewer));

  const canImport = hasChanges({ shouldReplaceNewer: true, shouldReplacePreferences: true });
  const importActions: ButtonProps[] = [
    { label: 'Cancel', onPress: onCancel },
    {
      label: 'Import',
      variant: 'primary',
      isDisabled: !hasChanges({ shouldReplaceNewer, shouldReplacePreferences }),
      onPress: () => onImport({ shouldReplaceNewer, shouldReplacePreferences }),
    },
  ];
  const exportDate = formatCalendarDate(getCalendarDate(new Date(file.exportedAt)));

  return (
    <Dialog
      title={canImport ? 'Import this file?' : 'Nothing to import'}
      message={`${file.settings ? 'Backup made' : 'Sent'} on ${exportDate}`}
      onDismiss={onCancel}
      actions={canImport ? importActions : [{ label: 'Close', onPress: onCancel }]}
    >
      {preview.notes.map(note => (
        <StatusBanner key={note} status="unknown" size="compact" message={note} isRounded />
      ))}
      {preview.groups.map(group => (
        <Fragment key={group.relation}>
          <Divider bold />
          <GroupRow group={group} shouldReplaceNewer={shouldReplaceNewer} />
          {group.relation === 'storedIsNewer' && (
            <SwitchRow
              label="Replace anyway"
              caption="This phone’s copy will be lost."
              value={shouldReplaceNewer}
              onChange={setShouldReplaceNewer}
            />
          )}
        </Fragment>
      ))}
      {hasOtherPreferences && (
        <>
          <Divider bold />
          <SwitchRow
            label="Use the file’s settings"
            caption={describePreferences(fileSettings)}
            value={shouldReplacePreferences}
            onChange={setShouldReplacePreferences}
          />
        </>
      )}
    </Dialog>
  );
}
