import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { ScrollContent } from './ScrollContent';
import { useLayoutClass } from './useLayoutClass';

interface SplitContentProps {
  leading: ReactNode;
  trailing: ReactNode;
}

/** Two columns that scroll separately on a wide screen, and one column otherwise. */
export function SplitContent({ leading, trailing }: SplitContentProps) {
  const { isWide } = useLayoutClass();
  // trailing keeps its position in the tree, so that its focus and state survive a rotation.
  return (
    <View style={styles.columns}>
      {isWide && <ScrollContent contentStyle={styles.leading}>{leading}</ScrollContent>}
      <ScrollContent contentStyle={isWide && styles.trailing}>
        {!isWide && leading}
        {trailing}
      </ScrollContent>
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  leading: { paddingRight: SPACING.sm },
  trailing: { paddingLeft: SPACING.sm },
});
