/** A key-value store. Every method rejects on failure. */
export interface StorageService {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to null. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries or none. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

/** The most keys that one call may pass: older Android SQLite binds at most 999 variables. */
export const MAX_KEYS_PER_CALL = 500;
