import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ScreenVisibilityContext } from '../lib/store/useAppStore';

/** Stops a covered screen from rendering on store changes. */
export function VisibilityLayout({ children }: PropsWithChildren) {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}

export function renderVisibilityLayout({ children }: PropsWithChildren) {
  return <VisibilityLayout>{children}</VisibilityLayout>;
}
