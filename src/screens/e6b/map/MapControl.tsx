import { isNotNil, noop } from 'es-toolkit';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useElementSize } from '../../../components/layout/useElementSize';
import type { Size } from '../../../lib/charts/geometry';
import type { Rectangle } from '../../../lib/map/screenGeometry';
import { useColors } from '../../../lib/theme/ColorsContext';
import { RADIUS, SPACING } from '../../../lib/theme/metrics';

export const CONTROL_MARGIN = SPACING.sm;

interface ControlLayout extends Size {
  edge: 'top' | 'bottom';
  side: 'left' | 'right';
  /** The distance from that side of the map. */
  sideOffset: number;
}

type ControlLayoutListener = (controlId: string, layout: ControlLayout | null) => void;

/** Each MapControl reports its layout, and null when it unmounts. */
export const ControlLayoutContext = createContext<ControlLayoutListener>(noop);

function getRectangle(layout: ControlLayout, mapSize: Size): Rectangle {
  const { edge, side, sideOffset, width, height } = layout;
  return {
    x: side === 'left' ? sideOffset : mapSize.width - sideOffset - width,
    y: edge === 'top' ? CONTROL_MARGIN : mapSize.height - CONTROL_MARGIN - height,
    width,
    height,
  };
}

/** Returns the rectangles of the mounted controls, and the value for ControlLayoutContext. */
export function useControlRectangles(mapSize: Size) {
  const [layouts, setLayouts] = useState<Record<string, ControlLayout | null>>({});
  const setLayout = useCallback<ControlLayoutListener>((controlId, layout) => {
    setLayouts(previous => ({ ...previous, [controlId]: layout }));
  }, []);
  const rectangles = useMemo(
    () =>
      Object.values(layouts)
        .filter(isNotNil)
        .map(layout => getRectangle(layout, mapSize)),
    [layouts, mapSize],
  );
  return [rectangles, setLayout] as const;
}

interface MapControlProps extends Pick<ControlLayout, 'edge' | 'side'> {
  sideOffset?: number;
  hasCard?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Floats in a corner of the map, which keeps its labels clear of it. */
export function MapControl({
  edge,
  side,
  sideOffset = CONTROL_MARGIN,
  hasCard = true,
  style,
  children,
}: PropsWithChildren<MapControlProps>) {
  const colors = useColors();
  const controlId = useId();
  const setLayout = useContext(ControlLayoutContext);
  const [size, handleLayout] = useElementSize();

  useEffect(() => {
    if (!size) {
      return undefined;
    }
    setLayout(controlId, { ...size, edge, side, sideOffset });
    return () => setLayout(controlId, null);
  }, [controlId, size, edge, side, sideOffset, setLayout]);

  return (
    <View
      onLayout={handleLayout}
      style={[
        styles.control,
        { [edge]: CONTROL_MARGIN, [side]: sideOffset },
        hasCard && { backgroundColor: colors.surface, boxShadow: `0 1px 5px ${colors.shadow}` },
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute', borderRadius: RADIUS.button },
});
