import { partition } from 'es-toolkit';
import { estimateTextWidthPt } from '../charts/estimateTextWidth';
import type { Point, Size } from '../charts/geometry';
import { TEXT_PRESETS } from '../theme/typography';
import { CollisionIndex } from './CollisionIndex';
import { SYMBOL_RADIUS_PT } from './landmarkSymbols';
import { createSquare, isInsideView, type Rectangle } from './screenGeometry';
import type { Landmark } from './selectLandmarks';

const { fontSize: FONT_SIZE_PT, lineHeight: LINE_HEIGHT_PT } = TEXT_PRESETS.tick;
const BASELINE_OFFSET_PT = 11;
const LABEL_PADDING_PT = 2;
/** The distances to try between a symbol and its label. */
const GAPS_PT = [0.5];
/** Wider gaps clear a route or another symbol that lies on the landmark. */
const OBSTRUCTED_GAPS_PT = [0.5, 5, 11];

export interface LabeledLandmark extends Landmark {
  /** False for a town whose dot would overlap an airfield's symbol. */
  hasSymbol: boolean;
  /** The start of the text's baseline. */
  labelOrigin: Point;
  labelBounds: Rectangle;
}

interface LabelLayoutInput {
  /** Most important first. */
  landmarks: Landmark[];
  size: Size;
  /** Kept free of symbols and labels. */
  reservedRectangles: Rectangle[];
  /** Kept free of labels only, so that an airfield under the route stays visible. */
  routeRectangles: Rectangle[];
}

/** Returns the label positions in order of preference: right, left, above, below. */
function listLabelBounds({ x, y, kind, name }: Landmark, gapPt: number): Rectangle[] {
  const width = estimateTextWidthPt(name, FONT_SIZE_PT) + 2 * LABEL_PADDING_PT;
  const height = LINE_HEIGHT_PT;
  const offset = SYMBOL_RADIUS_PT[kind] + gapPt;
  return [
    { x: x + offset, y: y - height / 2, width, height },
    { x: x - offset - width, y: y - height / 2, width, height },
    { x: x - width / 2, y: y - offset - height, width, height },
    { x: x - width / 2, y: y + offset, width, height },
  ];
}

function getSymbolBounds(landmark: Landmark): Rectangle {
  return createSquare(landmark, SYMBOL_RADIUS_PT[landmark.kind]);
}

/** Adds the symbols that fit to occupied, airfields before towns, and returns their landmarks. */
function reserveSymbols(landmarks: Landmark[], occupied: CollisionIndex): Set<Landmark> {
  const [towns, airfields] = partition(landmarks, landmark => landmark.kind === 'town');
  const landmarksWithSymbol = new Set<Landmark>();
  for (const landmark of [...airfields, ...towns]) {
    const symbolBounds = getSymbolBounds(landmark);
    if (!occupied.hasCollision(symbolBounds)) {
      occupied.addRectangle(symbolBounds);
      landmarksWithSymbol.add(landmark);
    }
  }
  return landmarksWithSymbol;
}

/** Returns the landmarks for which there is room, each with a label that overlaps nothing. */
export function layOutLabels({
  landmarks,
  size,
  reservedRectangles,
  routeRectangles,
}: LabelLayoutInput): LabeledLandmark[] {
  const route = new CollisionIndex(routeRectangles);
  const occupied = new CollisionIndex(reservedRectangles);
  const uncoveredLandmarks = landmarks.filter(
    landmark => !occupied.hasCollision(getSymbolBounds(landmark)),
  );
  // Symbols go first because a label has other positions to try and a symbol has none.
  const landmarksWithSymbol = reserveSymbols(uncoveredLandmarks, occupied);

  const labeledLandmarks: LabeledLandmark[] = [];
  for (const landmark of uncoveredLandmarks) {
    const hasSymbol = landmarksWithSymbol.has(landmark);
    if (!hasSymbol && landmark.kind !== 'town') {
      continue;
    }
    const isObstructed = !hasSymbol || route.hasCollision(getSymbolBounds(landmark));
    const labelBounds = (isObstructed ? OBSTRUCTED_GAPS_PT : GAPS_PT)
      .flatMap(gapPt => listLabelBounds(landmark, gapPt))
      .find(
        bounds =>
          isInsideView(bounds, size) &&
          !occupied.hasCollision(bounds) &&
          !route.hasCollision(bounds),
      );
    if (labelBounds) {
      occupied.addRectangle(labelBounds);
      const labelOrigin = {
        x: labelBounds.x + LABEL_PADDING_PT,
        y: labelBounds.y + BASELINE_OFFSET_PT,
      };
      labeledLandmarks.push({ ...landmark, hasSymbol, labelOrigin, labelBounds });
    }
  }
  return labeledLandmarks;
}
