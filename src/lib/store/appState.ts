import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import { DEFAULT_SETTINGS, type Settings } from '../records/settings';
import { EMPTY_WORKING_COPY, type WorkingCopy } from '../records/workingCopy';
import type { UnreadableRecord } from '../storage/readRecords';
import { createSingletonKey } from '../storage/singletonRecord';

export type StoredWorkingCopy = [key: string, workingCopy: WorkingCopy];

export interface AppState {
  launchStatus: 'loading' | 'failed' | 'ready';
  settings: Settings;
  settingsKey: string;
  helicopters: Helicopter[];
  /** The number of stored flights. Only the active one is held in this state. */
  flightCount: number;
  /** The active flight as stored. It always belongs to the active helicopter. */
  savedFlight: Flight | null;
  workingCopy: WorkingCopy;
  workingCopyKey: string;
  /** Unsaved edits whose flight was not active at launch, which happens only after a failed read. */
  inactiveWorkingCopies: StoredWorkingCopy[];
  /** While true, the working copy is not written. */
  isDragging: boolean;
  unreadableRecords: UnreadableRecord[];
  /** The task to run again after a failed write, or null. */
  failedTask: (() => Promise<unknown>) | null;
}

export function createInitialState(): AppState {
  return {
    launchStatus: 'loading',
    settings: DEFAULT_SETTINGS,
    settingsKey: createSingletonKey('settings'),
    helicopters: [],
    flightCount: 0,
    savedFlight: null,
    workingCopy: EMPTY_WORKING_COPY,
    workingCopyKey: createSingletonKey('workingCopy'),
    inactiveWorkingCopies: [],
    isDragging: false,
    unreadableRecords: [],
    failedTask: null,
  };
}
