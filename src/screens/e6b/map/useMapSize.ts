import { useState } from 'react';
import { useElementSize } from '../../../components/layout/useElementSize';

/**
 * Returns the size at which to draw the map, 0 × 0 before the first layout, and the onLayout handler.
 * The keyboard only crops the map, so that typing causes no redraw.
 */
export function useMapSize(isKeyboardOpen: boolean) {
  const [measuredSize, handleLayout] = useElementSize();
  const [size, setSize] = useState({ width: 0, height: 0 });

  // react-native-svg truncates its size to whole points, which would scale the drawing.
  const width = Math.ceil(measuredSize?.width ?? 0);
  const height = Math.max(Math.ceil(measuredSize?.height ?? 0), isKeyboardOpen ? size.height : 0);
  if (width !== size.width || height !== size.height) {
    setSize({ width, height });
  }

  return [size, handleLayout] as const;
}
