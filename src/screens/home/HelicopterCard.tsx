import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { HelicopterIllustration } from '../../components/HelicopterIllustration';
import { useElementSize } from '../../components/layout/useElementSize';
import { Touchable } from '../../components/Touchable';
import { AIRCRAFT_TYPE } from '../../lib/aircraft/aircraftType';
import type { Helicopter } from '../../lib/records/helicopter';
import { useColors } from '../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../lib/theme/metrics';
import { formatWeight } from '../../lib/units/format';

const ILLUSTRATION_WIDTH = { min: 80, max: 220 };

interface HelicopterCardProps {
  /** Undefined while no helicopter is active. */
  helicopter: Helicopter | undefined;
  onPress: () => void;
}

export function HelicopterCard({ helicopter, onPress }: HelicopterCardProps) {
  const colors = useColors();
  const [freeSize, handleLayout] = useElementSize();
  const title = helicopter?.registration ?? 'None active';
  const caption = helicopter
    ? `Empty ${formatWeight(helicopter.basicEmptyWeightKg, helicopter.units)}`
    : 'Tap to choose a helicopter';

  return (
    <Touchable
      aria-label={`Active helicopter, ${title}, ${caption}`}
      onPress={onPress}
      style={[styles.card, { backgroundColor: colors.brand }]}
    >
      <View style={styles.texts}>
        <AppText preset="caption" color="onBrandSecondary">
          {AIRCRAFT_TYPE}
        </AppText>
        <AppText preset="result" color="onBrand">
          {title}
        </AppText>
        <AppText preset="caption" color="onBrandSecondary">
          {caption}
        </AppText>
      </View>
      <View onLayout={handleLayout} style={styles.illustration}>
        {freeSize && freeSize.width >= ILLUSTRATION_WIDTH.min && (
          <HelicopterIllustration width={Math.min(freeSize.width, ILLUSTRATION_WIDTH.max)} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 112,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  texts: { flexShrink: 1, gap: 2 },
  illustration: { flex: 1, alignItems: 'flex-end' },
});
