import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ColorToken } from '../../lib/theme/colors';
import { useColors } from '../../lib/theme/ColorsContext';
import { useKeyboardHeight } from './useKeyboardHeight';

interface ScreenProps {
  /** A ScreenHeader. Its surface colour continues behind the status bar. */
  header?: ReactNode;
  /** The colour behind the home indicator. */
  bottomColor?: ColorToken;
}

/** Keeps its content inside the safe area and above the keyboard. */
export function Screen({
  header,
  bottomColor = 'background',
  children,
}: PropsWithChildren<ScreenProps>) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const topColor = header ? colors.surface : colors.background;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View style={[sideInsets, { paddingTop: insets.top, backgroundColor: topColor }]}>
        {header}
      </View>
      <View style={[styles.fill, sideInsets]}>{children}</View>
      {!isKeyboardOpen && (
        <View style={{ height: insets.bottom, backgroundColor: colors[bottomColor] }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
