import { createBox, type Box, type Point } from './geometry';
import { estimateTextSize, positionLabels, type LabelConstraints } from './positionLabels';

export const CALLOUT_FONT_SIZE = 12;
const PADDING = { x: 4, y: 4 };

/** A filled label that points at a marker. */
export interface Callout {
  text: string;
  anchor: Point;
  center: Point;
  box: Box;
}

export function positionCallout(
  text: string,
  anchor: Point,
  constraints: Omit<LabelConstraints, 'fontSize'>,
): Callout {
  const textSize = estimateTextSize(text, CALLOUT_FONT_SIZE);
  const size = { width: textSize.width + 2 * PADDING.x, height: textSize.height + 2 * PADDING.y };
  const [label] = positionLabels([{ text, anchor, size }], {
    ...constraints,
    fontSize: CALLOUT_FONT_SIZE,
  });
  const center = label?.center ?? anchor;
  return { text, anchor, center, box: createBox(center, size) };
}
