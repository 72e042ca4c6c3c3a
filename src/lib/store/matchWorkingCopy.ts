import { partition } from 'es-toolkit';
import type { Flight } from '../records/flight';
import { EMPTY_WORKING_COPY } from '../records/workingCopy';
import { createSingletonKey } from '../storage/singletonRecord';
import type { AppState, StoredWorkingCopy } from './appState';

/**
 * Selects the stored working copy that was made from this version of savedFlight. Any other edits
 * stay under their own keys, where nothing overwrites them.
 */
export function matchWorkingCopy(
  storedCopies: StoredWorkingCopy[],
  savedFlight: Flight | null,
): Pick<AppState, 'workingCopy' | 'workingCopyKey' | 'inactiveWorkingCopies'> {
  const [editedCopies, emptyCopies] = partition(storedCopies, ([, { flight }]) => flight !== null);
  const matchingCopy = editedCopies.find(
    ([, { flight }]) =>
      flight?.id === savedFlight?.id && flight?.updatedAt === savedFlight?.updatedAt,
  );
  const newCopy: StoredWorkingCopy = [createSingletonKey('workingCopy'), EMPTY_WORKING_COPY];
  const [workingCopyKey, workingCopy] = matchingCopy ?? emptyCopies[0] ?? newCopy;
  return {
    workingCopy,
    workingCopyKey,
    inactiveWorkingCopies: editedCopies.filter(copy => copy !== matchingCopy),
  };
}
