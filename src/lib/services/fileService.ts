/**
 * Files in the app's cache. Paths are absolute, without a file:// prefix, and each name below
 * cacheDirectory matches [A-Za-z0-9._-]+. Every method rejects on failure.
 */
export interface FileService {
  /** The only directory from which both the mail composer and the share sheet can attach files. */
  readonly cacheDirectory: string;
  /** Creates missing parent directories too. Succeeds when the directory exists. */
  createDirectory(path: string): Promise<void>;
  /** Returns the names of the direct children. Rejects when the directory does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Writes text as UTF-8. The parent directory must exist. */
  writeTextFile(path: string, text: string): Promise<void>;
  /** Removes the directory and its contents. Rejects when it does not exist. */
  removeDirectory(path: string): Promise<void>;
}
