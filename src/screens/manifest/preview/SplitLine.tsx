import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { SPACING } from '../../../lib/theme/metrics';

/** Sets trailing at the end of the line, or below leading at large text sizes. */
export function SplitLine({ leading, trailing }: { leading: ReactNode; trailing: ReactNode }) {
  const { isLargeText } = useLayoutClass();
  return (
    <View accessible style={[styles.line, !isLargeText && styles.row]}>
      <View style={!isLargeText && styles.leading}>{leading}</View>
      <View style={!isLargeText && styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.md },
  leading: { flex: 1 },
  trailing: { alignItems: 'flex-end' },
});
