import { useLayoutEffect, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { Button, type ButtonProps } from '../Button';
import { FieldScrollView } from '../layout/FieldScrollView';
import { useKeyboardHeight } from '../layout/useKeyboardHeight';
import { useLayoutClass } from '../layout/useLayoutClass';
import { useDialogRegistration } from './DialogHost';

const MAX_DIALOG_WIDTH = 480;

interface DialogProps {
  title: string;
  message?: string;
  /** In reading order, with the main action last. */
  actions: ButtonProps[];
  /** Called by Android's back button and by a tap outside the dialog. */
  onDismiss: () => void;
  ignoresOutsideTap?: boolean;
}

/**
 * Visible while mounted. It renders in a portal, where the store, services and theme are available
 * but the contexts of the screen (navigation, flight evaluation) are not.
 */
export function Dialog({
  title,
  message,
  actions,
  onDismiss,
  ignoresOutsideTap = false,
  children,
}: PropsWithChildren<DialogProps>) {
  const colors = useColors();
  const keyboardHeight = useKeyboardHeight();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  // On iOS, Paper applies maxWidth to an inner view that it does not centre.
  const width = Math.min(frame.width - 2 * SPACING.lg, MAX_DIALOG_WIDTH);
  const maxHeight = frame.height - insets.top - insets.bottom - keyboardHeight - 2 * SPACING.md;
  const { isPhoneLandscape, isLargeText } = useLayoutClass();
  const canPinActions = !isLargeText && !(isPhoneLandscape && keyboardHeight > 0);

  useDialogRegistration();
  // A field behind the dialog must not keep the keyboard open.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  const actionRow = (
    <View style={styles.actions}>
      {actions.map(action => (
        <Button key={action.label} style={styles.action} {...action} />
      ))}
    </View>
  );

  return (
    <Portal>
      <Modal
        visible
        dismissable={!ignoresOutsideTap}
        dismissableBackButton
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Dismiss dialog"
        style={[styles.overlay, { paddingBottom: keyboardHeight + SPACING.md }]}
        contentContainerStyle={[styles.container, { width }]}
      >
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
        >
          <FieldScrollView contentStyle={styles.content}>
            <AppText role="heading" preset="title">
              {title}
            </AppText>
            {message !== undefined && <AppText color="textSecondary">{message}</AppText>}
            {children}
            {!canPinActions && actionRow}
          </FieldScrollView>
          {canPinActions && <View style={styles.footer}>{actionRow}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

const DIALOG_PADDING = 20;

const styles = StyleSheet.create({
  overlay: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  container: { alignSelf: 'center', borderRadius: RADIUS.panel },
  dialog: { borderRadius: RADIUS.panel, overflow: 'hidden' },
  content: { padding: DIALOG_PADDING, paddingBottom: SPACING.md, gap: SPACING.md },
  footer: { padding: DIALOG_PADDING, paddingTop: SPACING.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, maxWidth: '100%' },
});
