import { pairs } from 'd3-array';
import {
  createBox,
  doBoxesOverlap,
  doesSegmentCrossBox,
  isBoxInside,
  type Box,
  type Point,
} from './geometry';
import { estimateTextSize, type LabelConstraints } from './positionLabels';

interface OptionalLabelRequest {
  text: string;
  /** The positions that the label may take, in order of preference. */
  centers: Point[];
}

type PositionedLabel<Label extends OptionalLabelRequest> = Label & {
  center: Label['centers'][number];
};

/** Gives each label its first position that is clear of everything. A label with none is omitted. */
export function positionOptionalLabels<Label extends OptionalLabelRequest>(
  labels: Label[],
  { fontSize, bounds, polylines, reservedBoxes = [] }: LabelConstraints,
): PositionedLabel<Label>[] {
  const segments = polylines.flatMap(polyline => pairs(polyline));
  const occupiedBoxes = [...reservedBoxes];
  const isClear = (box: Box) =>
    isBoxInside(box, bounds) &&
    !occupiedBoxes.some(occupiedBox => doBoxesOverlap(box, occupiedBox)) &&
    !segments.some(([start, end]) => doesSegmentCrossBox(start, end, box));

  const positionedLabels: PositionedLabel<Label>[] = [];
  for (const label of labels) {
    const size = estimateTextSize(label.text, fontSize);
    const center = label.centers.find(candidate => isClear(createBox(candidate, size)));
    if (center) {
      occupiedBoxes.push(createBox(center, size));
      positionedLabels.push({ ...label, center });
    }
  }
  return positionedLabels;
}
