import { useState } from 'react';
import { BusyDialog } from '../../components/dialogs/BusyDialog';
import { Dialog } from '../../components/dialogs/Dialog';
import { useShowMessage } from '../../components/MessageProvider';
import { compareDataFile } from '../../lib/backup/compareDataFile';
import { MAX_FILE_SIZE_BYTES, type DataFile } from '../../lib/backup/dataFile';
import { describeRefusal, type ImportRefusal } from '../../lib/backup/describeRefusal';
import { importDataFile, type ImportOptions } from '../../lib/backup/importDataFile';
import { createImportPreview, type ImportPreview } from '../../lib/backup/importPreview';
import { parseDataFile } from '../../lib/backup/parseDataFile';
import type { DocumentPickerService } from '../../lib/services/documentPickerService';
import { useServices } from '../../lib/services/ServicesContext';
import type { AppStore } from '../../lib/store/appStore';
import { useAppStore } from '../../lib/store/useAppStore';
import { formatCount } from '../../lib/units/format';
import { ImportPreviewDialog } from './ImportPreviewDialog';

type ImportStep =
  | { kind: 'busy'; title: string }
  | { kind: 'refused'; refusal: ImportRefusal }
  | { kind: 'preview'; file: DataFile; preview: ImportPreview }
  | { kind: 'writeFailed'; file: DataFile; options: ImportOptions }
  | { kind: 'checksFailed'; failedCheckCount: number };

const OPEN_FAILED_STEP: ImportStep = { kind: 'refused', refusal: { kind: 'failed' } };

/** Returns null when the user cancels the picker. */
async function pickFile(
  store: AppStore,
  documentPicker: DocumentPickerService,
): Promise<ImportStep | null> {
  const pickResult = await documentPicker.pickTextFile(MAX_FILE_SIZE_BYTES);
  if (pickResult.kind === 'tooLarge') {
    return { kind: 'refused', refusal: pickResult };
  }
  if (pickResult.kind !== 'picked') {
    return pickResult.kind === 'failed' ? OPEN_FAILED_STEP : null;
  }
  const parseResult = parseDataFile(pickResult.text);
  if (parseResult.kind !== 'file') {
    return { kind: 'refused', refusal: parseResult };
  }
  const { file } = parseResult;
  const comparison = await compareDataFile(store, file);
  return {
    kind: 'preview',
    file,
    preview: createImportPreview(store.getState(), file, comparison),
  };
}

/** Picks, previews and imports a file. The caller renders importDialog. */
export function useImport() {
  const store = useAppStore();
  const { documentPicker } = useServices();
  const showMessage = useShowMessage();
  const [step, setStep] = useState<ImportStep | null>(null);
  const closeDialog = () => setStep(null);

  async function startImport(): Promise<void> {
    setStep({ kind: 'busy', title: 'Reading the file' });
    setStep(await pickFile(store, documentPicker).catch(() => OPEN_FAILED_STEP));
  }

  async function importFile(file: DataFile, options: ImportOptions): Promise<void> {
    setStep({ kind: 'busy', title: 'Importing' });
    try {
      const { failedCheckCount } = await importDataFile(store, file, options);
      setStep(failedCheckCount > 0 ? { kind: 'checksFailed', failedCheckCount } : null);
      showMessage('File imported');
    } catch {
      setStep({ kind: 'writeFailed', file, options });
    }
  }

  function renderDialog() {
    switch (step?.kind) {
      case undefined:
        return null;
      case 'busy':
        return <BusyDialog title={step.title} />;
      case 'refused': {
        const { title, message } = describeRefusal(step.refusal);
        return (
          <Dialog
            title={title}
            message={`${message} Nothing on this phone has changed.`}
            onDismiss={closeDialog}
            actions={[
              { label: 'Close', onPress: closeDialog },
              { label: 'Choose a file', variant: 'primary', onPress: startImport },
            ]}
          />
        );
      }
      case 'preview':
        return (
          <ImportPreviewDialog
            file={step.file}
            preview={step.preview}
            onImport={options => importFile(step.file, options)}
            onCancel={closeDialog}
          />
        );
      case 'writeFailed':
        return (
          <Dialog
            title="The import did not finish"
            message="The phone did not store the whole file, and nothing is lost. Free some storage space if it is full, then try again to import the rest."
            onDismiss={closeDialog}
            actions={[
              { label: 'Not now', onPress: closeDialog },
              {
                label: 'Try again',
                variant: 'primary',
                onPress: () => importFile(step.file, step.options),
              },
            ]}
          />
        );
      case 'checksFailed':
        return (
          <Dialog
            title={`${formatCount(step.failedCheckCount, 'flight')} imported as draft`}
            message="The file says checked, but the check does not pass on this phone. Open a flight to see why."
            onDismiss={closeDialog}
            actions={[{ label: 'Close', onPress: closeDialog }]}
          />
        );
    }
  }

  return { startImport, importDialog: renderDialog() };
}
