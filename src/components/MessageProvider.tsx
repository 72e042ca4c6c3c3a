import { noop } from 'es-toolkit';
import { createContext, useCallback, useContext, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { MAX_COLUMN_WIDTH, RADIUS, SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';
import { useKeyboardHeight } from './layout/useKeyboardHeight';

const MESSAGE_DURATION_MS = 4000;
/** Clears the bottom bar and the actions pinned above it. */
const BOTTOM_OFFSET = 136;

const MessageContext = createContext<(text: string) => void>(noop);

/** Returns a function that shows a short message for a few seconds. */
export function useShowMessage() {
  return useContext(MessageContext);
}

export function MessageProvider({ children }: PropsWithChildren) {
  const [message, setMessage] = useState<{ id: number; text: string } | null>(null);
  const keyboardHeight = useKeyboardHeight();

  const showMessage = useCallback((text: string) => {
    setMessage(previous => ({ id: (previous?.id ?? 0) + 1, text }));
    AccessibilityInfo.announceForAccessibility(text);
  }, []);

  return (
    <MessageContext value={showMessage}>
      {children}
      {message && (
        <View
          style={[
            StyleSheet.absoluteFill,
            styles.overlay,
            { bottom: keyboardHeight || BOTTOM_OFFSET },
          ]}
        >
          <Snackbar
            key={message.id}
            visible
            duration={MESSAGE_DURATION_MS}
            onDismiss={() => setMessage(null)}
            wrapperStyle={styles.wrapper}
            style={styles.snackbar}
          >
            <AppText color="background">{message.text}</AppText>
          </Snackbar>
        </View>
      )}
    </MessageContext>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
  wrapper: { maxWidth: MAX_COLUMN_WIDTH, alignSelf: 'center' },
  snackbar: { borderRadius: RADIUS.button, marginHorizontal: SPACING.lg },
});
