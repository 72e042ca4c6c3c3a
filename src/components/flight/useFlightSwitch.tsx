import { useRef, useState } from 'react';
import { saveActiveFlight } from '../../lib/store/flightActions';
import { runWithRetry } from '../../lib/store/runWithRetry';
import { selectHasInvalidEntry, selectHasUnsavedEdits } from '../../lib/store/selectors';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { Dialog } from '../dialogs/Dialog';

type SwitchTask = () => Promise<unknown>;

/**
 * Guards a task that replaces the active flight. requestSwitch runs it at once, or after the user has
 * saved or discarded the unsaved edits. The screen must render unsavedEditsDialog.
 */
export function useFlightSwitch() {
  const store = useAppStore();
  const flightName = useAppState(state => state.savedFlight?.name);
  const hasInvalidEntry = useAppState(selectHasInvalidEntry);
  const [request, setRequest] = useState<{ task: SwitchTask } | null>(null);
  const isRunningRef = useRef(false);

  /** Ignores a second tap while the first is being written. */
  async function runTask(task: SwitchTask): Promise<void> {
    setRequest(null);
    if (!isRunningRef.current) {
      isRunningRef.current = true;
      await runWithRetry(store, task);
      isRunningRef.current = false;
    }
  }

  function requestSwitch(task: SwitchTask): void {
    if (selectHasUnsavedEdits(store.getState())) {
      setRequest({ task });
    } else {
      runTask(task);
    }
  }

  async function saveThenRun(task: SwitchTask): Promise<void> {
    const { kind } = await saveActiveFlight(store);
    if (kind === 'saved') {
      await task();
    }
  }

  const unsavedEditsDialog = request && (
    <Dialog
      title="Save your edits first?"
      message={
        hasInvalidEntry
          ? `“${flightName}” has an entry that needs attention, so it cannot be saved yet.`
          : `“${flightName}” has edits that are not saved.`
      }
      onDismiss={() => setRequest(null)}
      actions={[
        { label: 'Cancel', onPress: () => setRequest(null) },
        { label: 'Discard', variant: 'destructive', onPress: () => runTask(request.task) },
        {
          label: 'Save',
          variant: 'primary',
          isDisabled: hasInvalidEntry,
          onPress: () => runTask(() => saveThenRun(request.task)),
        },
      ]}
    />
  );

  return { requestSwitch, unsavedEditsDialog };
}
