import { useCallback } from 'react';
import type { Conditions } from '../../lib/performance/atmosphere';
import { useAppStore } from '../../lib/store/useAppStore';
import { editActiveFlight } from '../../lib/store/workingCopyActions';

/** Returns a function that sets the sliders, which also confirms the conditions. */
export function useSetConditions() {
  const store = useAppStore();
  return useCallback(
    (conditions: Partial<Conditions>) =>
      editActiveFlight(store, { ...conditions, hasConfirmedConditions: true }),
    [store],
  );
}
