import { useMemo, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getGestureTransform } from '../../../lib/map/gestureTransform';
import { getWorldFrame, type MapView, type WorldFrame } from '../../../lib/map/projection';

type MapLayerProps = PropsWithChildren<{
  /** The view for which the children are drawn. */
  view: MapView;
  liveFrame: SharedValue<WorldFrame>;
}>;

function TransformedView({ view, liveFrame, children }: MapLayerProps) {
  const { size } = view;
  const drawnFrame = useMemo(() => getWorldFrame(view), [view]);
  const animatedStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = getGestureTransform(
      drawnFrame,
      liveFrame.get(),
      size,
    );
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });
  return <Animated.View style={[styles.layer, size, animatedStyle]}>{children}</Animated.View>;
}

/**
 * Keeps a drawing aligned with liveFrame, on the UI thread. Each view mounts a new layer, so that
 * a drawing and its transform arrive in one React commit. Updating a mounted layer would apply
 * them on different frames, and the map would jump.
 */
export function MapLayer(props: MapLayerProps) {
  return <TransformedView key={JSON.stringify(props.view)} {...props} />;
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
