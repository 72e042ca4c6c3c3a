import { compact } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import type { LimitStatus } from '../../lib/flight/limitStatus';
import { useColors } from '../../lib/theme/ColorsContext';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../lib/theme/metrics';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { getStatusLabel, STATUS_APPEARANCES } from './statusAppearance';

interface StatusBannerProps {
  status: LimitStatus;
  message: string;
  /** Shown at the trailing edge, or below a message that needs the width. */
  detail?: string;
  size?: 'regular' | 'compact';
  /** True inside padded content; false when the banner spans the screen. */
  isRounded?: boolean;
}

export function StatusBanner({
  status,
  message,
  detail,
  size = 'regular',
  isRounded = false,
}: StatusBannerProps) {
  const colors = useColors();
  const { icon, color, fill } = STATUS_APPEARANCES[status];
  const preset = size === 'regular' ? 'label' : 'captionStrong';
  return (
    <View
      accessible
      aria-label={getStatusLabel(status, compact([message, detail]).join(', '))}
      style={[
        styles.banner,
        size === 'regular' && styles.regular,
        isRounded && styles.rounded,
        { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.texts}>
        <AppText preset={preset} color={color} style={styles.message}>
          {message}
        </AppText>
        {detail !== undefined && (
          <AppText preset={preset} color={color}>
            {detail}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  regular: { minHeight: MIN_TOUCH_TARGET },
  rounded: {
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  message: { flexShrink: 1 },
});
