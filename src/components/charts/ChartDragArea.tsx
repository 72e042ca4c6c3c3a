import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Box, Point } from '../../lib/charts/geometry';

interface ChartDragAreaProps {
  area: Box;
  /** Called at touch-down and on every move, with a point in the chart's coordinates. */
  onDrag: (point: Point) => void;
  onDraggingChange: (isDragging: boolean) => void;
}

/**
 * Takes the touches that start inside area. It activates on the first movement, before a ScrollView
 * around it can; a touch on the axes still scrolls.
 */
export const ChartDragArea = memo(({ area, onDrag, onDraggingChange }: ChartDragAreaProps) => {
  const { left, top, right, bottom } = area;
  const panGesture = usePanGesture({
    testID: 'chart-drag',
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onDraggingChange, true);
      scheduleOnRN(onDrag, { x: left + x, y: top + y });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(onDrag, { x: left + x, y: top + y });
    },
    onFinalize: () => {
      'worklet';
      scheduleOnRN(onDraggingChange, false);
    },
  });

  return (
    <View style={[styles.area, { left, top }]}>
      <GestureDetector gesture={panGesture}>
        <View
          testID="chart-drag-area"
          collapsable={false}
          style={{ width: right - left, height: bottom - top }}
        />
      </GestureDetector>
    </View>
  );
});

const styles = StyleSheet.create({ area: { position: 'absolute' } });
