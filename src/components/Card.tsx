import { StyleSheet, View, type ViewProps } from 'react-native';
import { useColors } from '../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../lib/theme/metrics';

export function Card({ style, ...viewProps }: ViewProps) {
  const colors = useColors();
  return <View {...viewProps} style={[styles.card, { backgroundColor: colors.surface }, style]} />;
}

const styles = StyleSheet.create({
  card: {
    borderRadius: RADIUS.card,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    gap: SPACING.md,
  },
});
