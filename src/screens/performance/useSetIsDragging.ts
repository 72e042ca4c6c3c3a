import { useCallback, useEffect } from 'react';
import { useAppStore } from '../../lib/store/useAppStore';
import { setIsDragging } from '../../lib/store/workingCopyActions';

/** Returns setIsDragging for a control. A control that unmounts never reports the end of its drag. */
export function useSetIsDragging() {
  const store = useAppStore();
  useEffect(() => () => setIsDragging(store, false), [store]);
  return useCallback((isDragging: boolean) => setIsDragging(store, isDragging), [store]);
}
