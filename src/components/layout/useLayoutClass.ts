import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../lib/theme/typography';

const MIN_WIDE_WIDTH = 700;
const MAX_NARROW_WIDTH = 350;
const MAX_SHORT_HEIGHT = 500;
const MIN_LARGE_FONT_SCALE = 1.3;

export function useLayoutClass() {
  const { width, height, fontScale } = useWindowDimensions();
  const isPhoneLandscape = height <= MAX_SHORT_HEIGHT && width > MAX_SHORT_HEIGHT;
  return {
    /** Inputs and graphs sit side by side. */
    isWide: width >= MIN_WIDE_WIDTH || isPhoneLandscape,
    isPhoneLandscape,
    isNarrow: width <= MAX_NARROW_WIDTH,
    /** Rows stack and grids have one column. */
    isLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
    fontScale: Math.min(fontScale, MAX_FONT_SCALE),
  };
}
