import { Keyboard, TextInput } from 'react-native';

const KEYBOARD_HEIGHT = '36%';
/** Lets the tap that moved the focus finish before the layout changes under it. */
const CLOSE_DELAY_MS = 200;

/**
 * Imitates an on-screen keyboard: while an input has the focus, the app loses the keyboard's height
 * and receives the events that a browser does not emit.
 */
export function simulateKeyboard(rootElement: HTMLElement): void {
  const keyboardEvents = new EventTarget();
  // The app's own height already excludes the keyboard, so the event only has to report it as open.
  const keyboardEvent = { endCoordinates: { height: 1 } };

  Object.assign(Keyboard, {
    addListener(eventName: string, listener: (event: typeof keyboardEvent) => void) {
      const handleEvent = () => listener(keyboardEvent);
      keyboardEvents.addEventListener(eventName, handleEvent);
      return { remove: () => keyboardEvents.removeEventListener(eventName, handleEvent) };
    },
  });
  // The stack navigator calls it on each keyboard event, and react-native-web lacks it.
  Object.assign(TextInput.State, { currentlyFocusedInput: () => null });

  function updateKeyboard(): void {
    const isOpen = document.activeElement instanceof HTMLInputElement;
    rootElement.style.height = isOpen ? `calc(100% - ${KEYBOARD_HEIGHT})` : '';
    keyboardEvents.dispatchEvent(new Event(isOpen ? 'keyboardDidShow' : 'keyboardDidHide'));
  }

  document.body.style.background = '#9aa3b0';
  document.addEventListener('focusin', updateKeyboard);
  document.addEventListener('focusout', () => setTimeout(updateKeyboard, CLOSE_DELAY_MS));
}
