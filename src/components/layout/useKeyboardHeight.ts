import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Android emits only the "did" events.
const SHOW_EVENT = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
const HIDE_EVENT = Platform.OS === 'ios' ? 'keyboardWillHide' : 'keyboardDidHide';

/** Android emits no event when the focus moves to a new field and the keyboard stays open. */
function getInitialHeight(): number {
  return Platform.OS === 'android' ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/** Returns 0 while the keyboard is closed. On Android the height excludes the navigation bar. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(getInitialHeight);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(SHOW_EVENT, event => setHeight(event.endCoordinates.height)),
      Keyboard.addListener(HIDE_EVENT, () => setHeight(0)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return height;
}
