import { debounce } from 'es-toolkit';
import { writeRecords } from '../storage/writeRecords';
import type { AppStore } from './appStore';

export const WRITE_DELAY_MS = 500;

interface WorkingCopyWriter {
  /** Writes any pending change at once, even during a drag. */
  flush(): Promise<void>;
  stop(): void;
}

/** Persists the working copy shortly after each change, so that it survives the app being closed. */
export function startWorkingCopyWriter(store: AppStore): WorkingCopyWriter {
  let hasPendingChange = false;
  let hasReportedFailure = false;

  const writeWorkingCopy = () =>
    store.runExclusive(state =>
      writeRecords(store.storage, { [state.workingCopyKey]: state.workingCopy }),
    );

  async function writePendingChange(): Promise<void> {
    if (!hasPendingChange) {
      return;
    }
    hasPendingChange = false;
    try {
      await writeWorkingCopy();
      hasReportedFailure = false;
    } catch {
      hasPendingChange = true;
      // Reported once, not at every keystroke, and never in place of the user's own failed task.
      if (!hasReportedFailure) {
        store.setState(({ failedTask }) => ({ failedTask: failedTask ?? writeWorkingCopy }));
      }
      hasReportedFailure = true;
    }
  }

  const scheduleWrite = debounce(writePendingChange, WRITE_DELAY_MS);
  const unsubscribe = store.subscribe((state, previousState) => {
    const isEdit =
      previousState.launchStatus === 'ready' && state.workingCopy !== previousState.workingCopy;
    hasPendingChange ||= isEdit;
    if (state.isDragging) {
      scheduleWrite.cancel();
    } else if (isEdit || previousState.isDragging) {
      scheduleWrite();
    }
  });

  return {
    flush: writePendingChange,
    stop() {
      unsubscribe();
      scheduleWrite.cancel();
    },
  };
}
