import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../lib/theme/metrics';
import { AppText } from './AppText';

export const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: SPACING.md,
  minHeight: 52,
  paddingVertical: SPACING.sm,
};

/** A row's label and caption, filling the width that its other children leave. */
export function RowLabel({ label, caption }: { label: string; caption?: string }) {
  return (
    <View style={styles.labels}>
      <AppText preset="label">{label}</AppText>
      {caption !== undefined && (
        <AppText preset="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ labels: { flex: 1 } });
