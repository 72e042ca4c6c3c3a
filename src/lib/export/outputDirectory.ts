import { v4 as createId } from 'uuid';
import type { FileService } from '../services/fileService';

export function getExportsDirectory(files: FileService): string {
  return `${files.cacheDirectory}/exports`;
}

/** Creates an empty directory whose name starts with the current time in ms. Returns its path. */
export async function createOutputDirectory(files: FileService): Promise<string> {
  const path = `${getExportsDirectory(files)}/${Date.now()}_${createId()}`;
  await files.createDirectory(path);
  return path;
}

export function getCreationTimeMs(outputDirectoryName: string): number {
  return Number.parseInt(outputDirectoryName, 10);
}
