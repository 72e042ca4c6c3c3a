import { MAX_KEYS_PER_CALL, type StorageService } from '../../src/lib/services/storageService';
import { COMMON_BEHAVIORS, simulateLatency } from './behavior';
import { getByteLength } from './getByteLength';

/** fail rejects every call. refuse is a full disk: like failWrites, it rejects only writes. */
export const STORAGE_BEHAVIORS = [
  ...COMMON_BEHAVIORS,
  'failKeyList',
  'failReads',
  'failWrites',
] as const;

export type StorageBehavior = (typeof STORAGE_BEHAVIORS)[number];

/** Android's CursorWindow size. Enforced for iOS too, since a backup moves between platforms. */
export const MAX_ROW_SIZE_BYTES = 2 * 1024 * 1024;

const MAX_BYTES_PER_CODE_UNIT = 3;

type Operation = 'keyList' | 'read' | 'write';

const FAILING_BEHAVIORS: Record<Operation, StorageBehavior[]> = {
  keyList: ['fail', 'failKeyList'],
  read: ['fail', 'failReads'],
  write: ['fail', 'failWrites', 'refuse'],
};

export interface FakeStorage extends StorageService {
  behavior: StorageBehavior;
  entries: Map<string, string>;
  /** The keys of every successful getMany, in order. */
  readKeys: string[];
  /** The keys of every successful setMany, in order. */
  writtenKeys: string[];
  /** The keys of every successful removeMany, in order. */
  removedKeys: string[];
}

interface FakeStorageOptions {
  behavior?: StorageBehavior;
  /** Copied, so a second fake created from the entries of a first one simulates a relaunch. */
  entries?: Iterable<readonly [string, string]>;
  onChange?: (entries: Map<string, string>) => void;
}

function assertKeyCount(keys: string[]): void {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new RangeError(`keyCount=${keys.length} exceeds the limit of ${MAX_KEYS_PER_CALL}`);
  }
}

function assertRowSize(key: string, value: string): void {
  // Encoding every short value would dominate the storage benchmarks.
  if (value.length * MAX_BYTES_PER_CODE_UNIT <= MAX_ROW_SIZE_BYTES) {
    return;
  }
  const sizeBytes = getByteLength(value);
  if (sizeBytes > MAX_ROW_SIZE_BYTES) {
    throw new RangeError(`sizeBytes=${sizeBytes} of key=${key} exceeds ${MAX_ROW_SIZE_BYTES}`);
  }
}

export function createFakeStorage(options: FakeStorageOptions = {}): FakeStorage {
  async function startOperation(operation: Operation): Promise<void> {
    const { behavior } = storage;
    await simulateLatency(behavior);
    if (FAILING_BEHAVIORS[operation].includes(behavior)) {
      throw new Error(`Storage operation=${operation} failed: behavior=${behavior}`);
    }
  }

  const storage: FakeStorage = {
    behavior: options.behavior ?? 'succeed',
    entries: new Map(options.entries),
    readKeys: [],
    writtenKeys: [],
    removedKeys: [],

    async getAllKeys() {
      await startOperation('keyList');
      return [...storage.entries.keys()];
    },

    async getMany(keys) {
      await startOperation('read');
      assertKeyCount(keys);
      storage.readKeys.push(...keys);
      return Object.fromEntries(keys.map(key => [key, storage.entries.get(key) ?? null]));
    },

    async setMany(entries) {
      await startOperation('write');
      const keys = Object.keys(entries);
      const rows = Object.entries(entries);
      assertKeyCount(keys);
      rows.forEach(([key, value]) => assertRowSize(key, value));
      rows.forEach(([key, value]) => storage.entries.set(key, value));
      storage.writtenKeys.push(...keys);
      options.onChange?.(storage.entries);
    },

    async removeMany(keys) {
      await startOperation('write');
      assertKeyCount(keys);
      keys.forEach(key => storage.entries.delete(key));
      storage.removedKeys.push(...keys);
      options.onChange?.(storage.entries);
    },

    async clear() {
      await startOperation('write');
      storage.entries.clear();
      options.onChange?.(storage.entries);
    },
  };
  return storage;
}
