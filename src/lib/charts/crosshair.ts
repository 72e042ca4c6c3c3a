import type { Box, Point } from './geometry';

/** Returns the horizontal and the vertical line through point, across area. */
export function getCrosshairLines(area: Box, { x, y }: Point): Point[][] {
  return [
    [
      { x: area.left, y },
      { x: area.right, y },
    ],
    [
      { x, y: area.top },
      { x, y: area.bottom },
    ],
  ];
}
