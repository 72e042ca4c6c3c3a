import type { AppStore } from './appStore';

/**
 * Runs a task that writes to storage. If it rejects, the app reports the failure and offers to run
 * it again, so task should include what follows a successful write, such as leaving the screen.
 */
export async function runWithRetry(store: AppStore, task: () => Promise<unknown>): Promise<void> {
  try {
    await task();
  } catch {
    store.setState({ failedTask: task });
  }
}

export function dismissFailedTask(store: AppStore): void {
  store.setState({ failedTask: null });
}

export async function retryFailedTask(store: AppStore): Promise<void> {
  const { failedTask } = store.getState();
  dismissFailedTask(store);
  if (failedTask) {
    await runWithRetry(store, failedTask);
  }
}
