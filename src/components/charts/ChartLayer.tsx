import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Size } from '../../lib/charts/geometry';

/**
 * One of the drawings stacked in a ChartFrame. A phone redraws a whole Svg when any part of it
 * changes, so the parts that move belong in a layer of their own.
 */
export function ChartLayer({ size, children }: PropsWithChildren<{ size: Size }>) {
  return (
    <View style={styles.layer}>
      <Svg {...size}>{children}</Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute', pointerEvents: 'none' } });
