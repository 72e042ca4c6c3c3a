import { least, pairs } from 'd3-array';
import { clamp } from 'es-toolkit';
import { estimateTextWidthPt } from './estimateTextWidth';
import {
  createBox,
  doBoxesOverlap,
  doesSegmentCrossBox,
  isBoxInside,
  type Box,
  type Point,
  type Size,
} from './geometry';

const MARKER_SIZE: Size = { width: 14, height: 14 };
/** Distances from the anchor, and directions, each in order of preference. */
const GAPS = [10, 20, 34, 52];
const DIRECTIONS: Point[] = [
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0, y: 1 },
  { x: 0, y: -1 },
  { x: 1, y: 0.6 },
  { x: 1, y: -0.6 },
  { x: -1, y: 0.6 },
  { x: -1, y: -0.6 },
];
const COLLISION_COSTS = { outsideBounds: 100, box: 10, line: 1 };

export interface LabelRequest {
  text: string;
  anchor: Point;
  /** Defaults to the estimated size of text. */
  size?: Size;
}

export interface LabelPosition {
  center: Point;
  /** Where a line from the anchor meets the label. Null when the label is next to its anchor. */
  leaderEnd: Point | null;
}

export interface LabelConstraints {
  fontSize: number;
  bounds: Box;
  /** Lines that labels should not cross. */
  polylines: Point[][];
  reservedBoxes?: Box[];
}

export function estimateTextSize(text: string, fontSize: number): Size {
  return { width: estimateTextWidthPt(text, fontSize), height: fontSize + 2 };
}

function listCandidates(label: LabelRequest, fontSize: number) {
  const { anchor, size = estimateTextSize(label.text, fontSize) } = label;
  return GAPS.flatMap((gap, gapIndex) =>
    DIRECTIONS.map(direction => {
      const center = {
        x: anchor.x + direction.x * (gap + size.width / 2),
        y: anchor.y + direction.y * (gap + size.height / 2),
      };
      const box = createBox(center, size);
      const nearestPoint = {
        x: clamp(anchor.x, box.left, box.right),
        y: direction.x === 0 ? clamp(anchor.y, box.top, box.bottom) : center.y,
      };
      return { center, box, leaderEnd: gapIndex === 0 ? null : nearestPoint };
    }),
  );
}

/** Gives each label the nearest position that is clear of lines, markers and earlier labels. */
export function positionLabels<Label extends LabelRequest>(
  labels: Label[],
  { fontSize, bounds, polylines, reservedBoxes = [] }: LabelConstraints,
): (Label & LabelPosition)[] {
  const segments = polylines.flatMap(polyline => pairs(polyline));
  const occupiedBoxes = [
    ...reservedBoxes,
    ...labels.map(label => createBox(label.anchor, MARKER_SIZE)),
  ];

  const getCost = ({ box }: { box: Box }) =>
    (isBoxInside(box, bounds) ? 0 : COLLISION_COSTS.outsideBounds) +
    occupiedBoxes.filter(occupiedBox => doBoxesOverlap(box, occupiedBox)).length *
      COLLISION_COSTS.box +
    segments.filter(([start, end]) => doesSegmentCrossBox(start, end, box)).length *
      COLLISION_COSTS.line;

  const positionedLabels: (Label & LabelPosition)[] = [];
  for (const label of labels) {
    const candidate = least(listCandidates(label, fontSize), getCost);
    if (candidate) {
      occupiedBoxes.push(candidate.box);
      positionedLabels.push({ ...label, center: candidate.center, leaderEnd: candidate.leaderEnd });
    }
  }
  return positionedLabels;
}
