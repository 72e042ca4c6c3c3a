import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../lib/charts/geometry';

/** Returns a view's size, null before its first layout, and the onLayout handler that measures it. */
export function useElementSize() {
  const [size, setSize] = useState<Size | null>(null);

  const handleLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    setSize(previous =>
      previous?.width === width && previous.height === height ? previous : { width, height },
    );
  }, []);

  return [size, handleLayout] as const;
}
