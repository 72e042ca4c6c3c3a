import type { PropsWithChildren } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_COLUMN_WIDTH, SPACING } from '../../lib/theme/metrics';
import { FieldScrollView } from './FieldScrollView';

/** The centred column of a screen. Lists use it for their content container. */
export const COLUMN_STYLE: ViewStyle = {
  width: '100%',
  maxWidth: MAX_COLUMN_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SPACING.lg,
  paddingVertical: SPACING.md,
};

/** A screen's scrolling column of cards. */
export function ScrollContent({
  contentStyle,
  children,
}: PropsWithChildren<{ contentStyle?: StyleProp<ViewStyle> }>) {
  return (
    <FieldScrollView style={styles.scrollView} contentStyle={[styles.content, contentStyle]}>
      {children}
    </FieldScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  content: { ...COLUMN_STYLE, gap: SPACING.md },
});
