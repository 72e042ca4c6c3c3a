import type { DocumentPickerService } from '../../src/lib/services/documentPickerService';
import { COMMON_BEHAVIORS, isFailure, simulateLatency, type FakePlatform } from './behavior';
import { getByteLength } from './getByteLength';

export const DOCUMENT_PICKER_BEHAVIORS = [...COMMON_BEHAVIORS, 'cancel'] as const;

export type DocumentPickerBehavior = (typeof DOCUMENT_PICKER_BEHAVIORS)[number];

/** The members of a browser File that the fake uses. size is in bytes. */
export interface SelectedFile {
  name: string;
  size: number;
  text(): Promise<string>;
}

export interface FakeDocumentPicker extends DocumentPickerService {
  behavior: DocumentPickerBehavior;
  calls: { maxSizeBytes: number }[];
  /** The names of the files whose text was read. */
  readFileNames: string[];
  /** Returns the user's selection, or null for a cancellation. Replaceable, or use setFile. */
  selectFile: () => Promise<SelectedFile | null>;
  /** Sets the file that the user selects. sizeBytes defaults to the UTF-8 length of text. */
  setFile(file: { fileName?: string; text: string; sizeBytes?: number }): void;
}

export function createFakeDocumentPicker(options: {
  platform: FakePlatform;
  behavior?: DocumentPickerBehavior;
}): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    behavior: options.behavior ?? 'succeed',
    calls: [],
    readFileNames: [],
    selectFile: async () => null,

    setFile({ fileName = 'backup.json', text, sizeBytes = getByteLength(text) }) {
      picker.selectFile = async () => ({ name: fileName, size: sizeBytes, text: async () => text });
    },

    async pickTextFile(maxSizeBytes) {
      const { behavior } = picker;
      picker.calls.push({ maxSizeBytes });
      await simulateLatency(behavior);
      if (isFailure(behavior)) {
        return { kind: 'failed' };
      }
      const file = behavior === 'cancel' ? null : await picker.selectFile();
      if (!file) {
        return { kind: 'cancelled' };
      }
      if (file.size > maxSizeBytes) {
        return { kind: 'tooLarge', sizeBytes: file.size };
      }
      // Android's picker reports the copy of an empty file as an error.
      if (file.size === 0 && options.platform === 'android') {
        return { kind: 'failed' };
      }
      picker.readFileNames.push(file.name);
      return { kind: 'picked', fileName: file.name, text: await file.text() };
    },
  };
  return picker;
}
