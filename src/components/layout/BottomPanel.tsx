import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { FieldScrollView } from './FieldScrollView';
import { useKeyboardHeight } from './useKeyboardHeight';

interface BottomPanelProps {
  /** Stays in view above the scrolling content. */
  header?: ReactNode;
}

/** Controls pinned below their results. It scrolls rather than cover them, except while typing. */
export function BottomPanel({ header, children }: PropsWithChildren<BottomPanelProps>) {
  const colors = useColors();
  const isKeyboardOpen = useKeyboardHeight() > 0;
  return (
    <View
      style={[
        styles.panel,
        isKeyboardOpen && styles.expanded,
        { backgroundColor: colors.surface, boxShadow: `0 -2px 12px ${colors.shadow}` },
      ]}
    >
      {header}
      <FieldScrollView contentStyle={styles.content}>{children}</FieldScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '55%',
    overflow: 'hidden',
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
  expanded: { maxHeight: '100%' },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, gap: SPACING.sm },
});
