import { StyleSheet, View } from 'react-native';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';

/** Marks the active helicopter or flight in its list. */
export function ActiveBadge() {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors.primary }]}>
      <AppText preset="captionStrong" color="onPrimary">
        Active
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.chip },
});
