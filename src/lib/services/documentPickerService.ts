export type PickResult =
  /** text is the file decoded as UTF-8. A leading byte order mark is kept. */
  | { kind: 'picked'; fileName: string | null; text: string }
  | { kind: 'tooLarge'; sizeBytes: number }
  | { kind: 'cancelled' | 'failed' };

export interface DocumentPickerService {
  /** Lets the user select any file. One larger than maxSizeBytes is not read. Never rejects. */
  pickTextFile(maxSizeBytes: number): Promise<PickResult>;
}
