import { clamp } from 'es-toolkit';
import { useLayoutClass } from '../../components/layout/useLayoutClass';
import type { Range } from '../../lib/records/ranges';

const PADDING_HEIGHT = 50;
/** The headline above a graph and one line below it, at the normal text size. */
const TEXT_HEIGHT = 70;

/** Returns the height at which a graph's card fills the viewport without scrolling. */
export function useChartHeight(viewportHeight: number, { min, max }: Range): number {
  const { fontScale } = useLayoutClass();
  return clamp(viewportHeight - PADDING_HEIGHT - TEXT_HEIGHT * fontScale, min, max);
}
