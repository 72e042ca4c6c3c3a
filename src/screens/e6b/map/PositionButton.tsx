import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import { Touchable } from '../../../components/Touchable';
import { useColors } from '../../../lib/theme/ColorsContext';
import { SPACING } from '../../../lib/theme/metrics';
import type { PositionStatus } from './usePosition';

interface PositionButtonProps {
  status: PositionStatus;
  onPress: () => void;
}

/** "Use my position", or the hint that replaces it while the permission is denied. */
export function PositionButton({ status, onPress }: PositionButtonProps) {
  const colors = useColors();
  const { isLargeText } = useLayoutClass();
  if (status === 'checkingPermission') {
    return null;
  }
  if (status === 'denied') {
    // Android reports an expired one-time grant as a denial, so the hint must be able to ask again.
    return (
      <Touchable
        accessibilityHint="Asks for location access again"
        onPress={onPress}
        style={styles.button}
      >
        {!isLargeText && <Icon name="crosshairs-off" size={20} color="textSecondary" />}
        <AppText preset={isLargeText ? 'tick' : 'caption'} style={styles.text}>
          {'No location access.\nTap the map, or '}
          <AppText preset={isLargeText ? 'tickStrong' : 'captionStrong'} color="primary">
            allow it
          </AppText>
        </AppText>
      </Touchable>
    );
  }

  const isLocating = status === 'locating';
  return (
    <Touchable aria-busy={isLocating} disabled={isLocating} onPress={onPress} style={styles.button}>
      {isLocating ? (
        <ActivityIndicator size="small" color={colors.primary} />
      ) : (
        <Icon name="crosshairs-gps" size={20} color="primary" />
      )}
      <AppText preset={isLargeText ? 'tickStrong' : 'label'} color="primary" style={styles.text}>
        {isLocating ? 'Locating…' : 'Use my position'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
