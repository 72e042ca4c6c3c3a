import { dismissFailedTask, retryFailedTask } from '../../lib/store/runWithRetry';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { Dialog } from './Dialog';

/** Reports a task that failed in runWithRetry, on whichever screen is open. */
export function WriteFailureDialog() {
  const store = useAppStore();
  const hasFailedTask = useAppState(state => state.failedTask !== null);
  if (!hasFailedTask) {
    return null;
  }
  return (
    <Dialog
      title="Could not save"
      message="The phone did not store the change. What you entered is still here. Free some storage space if it is full, then try again."
      onDismiss={() => dismissFailedTask(store)}
      actions={[
        { label: 'Not now', onPress: () => dismissFailedTask(store) },
        { label: 'Try again', variant: 'primary', onPress: () => retryFailedTask(store) },
      ]}
    />
  );
}
