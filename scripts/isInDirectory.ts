import path from 'node:path';

/** Relative paths are resolved against the working directory. */
export function isInDirectory(filePath: string, directory: string): boolean {
  return path.resolve(filePath).startsWith(path.resolve(directory) + path.sep);
}
