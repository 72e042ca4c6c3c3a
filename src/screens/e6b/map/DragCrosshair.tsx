import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Point } from '../../../lib/charts/geometry';
import { useColors } from '../../../lib/theme/ColorsContext';

/** Wide enough to show around a gloved finger. */
const RADIUS_PT = 48;
const SIZE_PT = 2 * RADIUS_PT;

/** Shows where a dragged point will land. It moves on the UI thread. */
export const DragCrosshair = memo(({ position }: { position: SharedValue<Point | null> }) => {
  const { mapRoute } = useColors();
  const animatedStyle = useAnimatedStyle(() => {
    const point = position.get();
    return {
      opacity: point ? 1 : 0,
      transform: [{ translateX: point?.x ?? 0 }, { translateY: point?.y ?? 0 }],
    };
  });
  return (
    <Animated.View style={[styles.crosshair, animatedStyle]}>
      <Svg width={SIZE_PT} height={SIZE_PT} viewBox="-48 -48 96 96">
        <Circle r={36} fill={mapRoute} fillOpacity={0.14} stroke={mapRoute} strokeWidth={2} />
        <Path d="M-48 0h40m16 0h40M0-48v40m0 16v40" stroke={mapRoute} strokeWidth={2} />
        <Circle r={3} fill={mapRoute} />
      </Svg>
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', left: -RADIUS_PT, top: -RADIUS_PT, pointerEvents: 'none' },
});
