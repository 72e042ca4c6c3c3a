import type { FileService } from '../../src/lib/services/fileService';
import { isFailure, simulateLatency, type CommonBehavior } from './behavior';

const CACHE_DIRECTORY = '/cache';
const VALID_PATH_PATTERN = /^\/cache(\/[A-Za-z0-9._-]+)*$/;

export interface FakeFiles extends FileService {
  behavior: CommonBehavior;
  /** The text of each file, by path. */
  contents: Map<string, string>;
  directories: Set<string>;
  calls: { method: keyof FileService; path: string }[];
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function createFakeFiles(options: { behavior?: CommonBehavior } = {}): FakeFiles {
  async function startCall(method: keyof FileService, path: string): Promise<void> {
    const { behavior } = files;
    files.calls.push({ method, path });
    await simulateLatency(behavior);
    if (isFailure(behavior)) {
      throw new Error(`${method} failed for path=${path}: behavior=${behavior}`);
    }
    if (!VALID_PATH_PATTERN.test(path)) {
      throw new Error(`path=${path} does not match ${VALID_PATH_PATTERN}`);
    }
  }

  function assertDirectoryExists(path: string): void {
    if (!files.directories.has(path)) {
      throw new Error(`No directory exists at path=${path}`);
    }
  }

  function getAllPaths(): string[] {
    return [...files.directories, ...files.contents.keys()];
  }

  const files: FakeFiles = {
    behavior: options.behavior ?? 'succeed',
    cacheDirectory: CACHE_DIRECTORY,
    contents: new Map(),
    directories: new Set([CACHE_DIRECTORY]),
    calls: [],

    async createDirectory(path) {
      await startCall('createDirectory', path);
      for (let ancestor = path; ancestor !== ''; ancestor = getParentPath(ancestor)) {
        files.directories.add(ancestor);
      }
    },

    async listDirectory(path) {
      await startCall('listDirectory', path);
      assertDirectoryExists(path);
      return getAllPaths()
        .filter(candidate => getParentPath(candidate) === path)
        .map(childPath => childPath.slice(path.length + 1));
    },

    async writeTextFile(path, text) {
      await startCall('writeTextFile', path);
      assertDirectoryExists(getParentPath(path));
      files.contents.set(path, text);
    },

    async removeDirectory(path) {
      await startCall('removeDirectory', path);
      assertDirectoryExists(path);
      const descendants = getAllPaths().filter(candidate => candidate.startsWith(`${path}/`));
      for (const removedPath of [path, ...descendants]) {
        files.directories.delete(removedPath);
        files.contents.delete(removedPath);
      }
    },
  };
  return files;
}
