import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { DiscardChangesDialog } from './DiscardChangesDialog';

/**
 * While hasChanges is true, asks before the back button, Android's back button or the back swipe
 * closes the screen. Returns the dialog to render.
 */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <DiscardChangesDialog
        onCancel={() => setBlockedAction(null)}
        onDiscard={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
      />
    )
  );
}
