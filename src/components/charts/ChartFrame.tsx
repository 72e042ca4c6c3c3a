import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '../../lib/charts/geometry';
import { useElementSize } from '../layout/useElementSize';

/** A card's inner width on a 390 pt phone, used until the first layout. */
const INITIAL_WIDTH = 326;

interface ChartFrameProps {
  /** The graph in words, for screen readers. */
  summary: string;
  height: number;
  children: (size: Size) => ReactNode;
}

/** Gives a graph the available width. */
export function ChartFrame({ summary, height, children }: ChartFrameProps) {
  const [measuredSize, handleLayout] = useElementSize();
  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={handleLayout}
      style={[styles.frame, { height }]}
    >
      {children({ width: measuredSize?.width || INITIAL_WIDTH, height })}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
