import { minBy } from 'es-toolkit';
import { LEG_END_LABELS, LEG_ENDS, type LegEnd, type LegPoints } from '../e6b/legPoints';
import { TEXT_PRESETS } from '../theme/typography';
import { buildArrowheadPath } from './buildArrowheadPath';
import { estimateTextWidthPt } from './estimateTextWidth';
import { projectToScreen, type MapView } from './projection';
import { projectRoute, type ScreenRoute } from './projectRoute';
import {
  createRectangle,
  createSquare,
  getDistancePt,
  getDrawingBounds,
  hasOverlap,
  isInsideView,
  type Point,
  type Rectangle,
  type Size,
} from './screenGeometry';

export const MARKER_RADIUS_PT = 9;
export const ROUTE_FONT_SIZE_PT = TEXT_PRESETS.captionStrong.fontSize;

const ARROWHEAD_LENGTH_PT = 13;
const MAX_NAME_LENGTH = 24;
/** Fits the longest text, so that the layout does not depend on the results. */
export const HEADING_LABEL_SIZE: Size = { width: 132, height: 28 };
const TRACK_LABEL_SIZE: Size = { width: 68, height: 16 };
const TRACK_LABEL_OFFSET_PT = 32;
/** A shorter line has no room for the track label. */
const MIN_TRACK_LABEL_LINE_PT = 140;
const LABEL_GAPS_PT = [12, 30, 48];
const LABEL_DIRECTIONS: Point[] = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
];
const COLLISION_COSTS = { outsideView: 100, rectangle: 10, line: 1 };

export interface RouteMarker extends Point {
  end: LegEnd;
  name: string;
  nameCenter: Point;
}

/** The points and the line between them, in view coordinates. */
export interface RouteLayout {
  /** Only those within the drawing bounds. */
  markers: RouteMarker[];
  /** Undefined until both points are set. */
  line?: ScreenRoute;
  arrowheadPath: string;
  headingLabelCenter: Point | null;
  /** Beside the start of the line, where the initial track applies. */
  trackLabelCenter: Point | null;
  /** The controls, the markers and their labels. */
  occupiedRectangles: Rectangle[];
}

interface RouteLayoutInput {
  view: MapView;
  points: LegPoints;
  controlRectangles: Rectangle[];
  overscanPt: number;
}

function listCentersAround(anchor: Point, { width, height }: Size): Point[] {
  return LABEL_GAPS_PT.flatMap(gapPt =>
    LABEL_DIRECTIONS.map(({ x, y }) => ({
      x: anchor.x + x * (gapPt + width / 2),
      y: anchor.y + y * (gapPt + height / 2),
    })),
  );
}

/** Returns the arrowhead that touches the destination's marker. */
function buildRouteArrowhead({ samples, to }: ScreenRoute): string {
  const tail = samples
    .filter(sample => getDistancePt(sample, to) > MARKER_RADIUS_PT + ARROWHEAD_LENGTH_PT)
    .at(-1);
  if (!tail) {
    return '';
  }
  const ratio = (MARKER_RADIUS_PT - 2) / getDistancePt(tail, to);
  const tip = { x: to.x + (tail.x - to.x) * ratio, y: to.y + (tail.y - to.y) * ratio };
  return buildArrowheadPath(tail, tip, ARROWHEAD_LENGTH_PT + 2);
}

function shortenName(name: string): string {
  return name.length > MAX_NAME_LENGTH ? `${name.slice(0, MAX_NAME_LENGTH - 1)}…` : name;
}

export function layOutRoute({
  view,
  points,
  controlRectangles,
  overscanPt,
}: RouteLayoutInput): RouteLayout {
  const { from, to } = points;
  const line = from && to ? projectRoute({ view, from, to, overscanPt }) : undefined;
  const lineRectangles = (line?.samples ?? []).map(sample => createSquare(sample, 3));
  const drawingBounds = getDrawingBounds(view.size, overscanPt);
  const ends = LEG_ENDS.flatMap(end => {
    const point = points[end];
    const name = shortenName(point?.name ?? LEG_END_LABELS[end]);
    return point ? [{ end, name, ...projectToScreen(view, point) }] : [];
  }).filter(end => hasOverlap(createSquare(end, MARKER_RADIUS_PT), drawingBounds));
  const occupiedRectangles = controlRectangles.concat(
    ends.map(end => createSquare(end, MARKER_RADIUS_PT + 2)),
  );

  function getCost(bounds: Rectangle): number {
    const overlapsBounds = (other: Rectangle) => hasOverlap(bounds, other);
    return (
      (isInsideView(bounds, view.size) ? 0 : COLLISION_COSTS.outsideView) +
      occupiedRectangles.filter(overlapsBounds).length * COLLISION_COSTS.rectangle +
      (lineRectangles.some(overlapsBounds) ? COLLISION_COSTS.line : 0)
    );
  }

  /** Reserves and returns the nearest centre around anchor at which a label covers the least. */
  function placeLabel(anchor: Point, size: Size, { canCoverLine = false } = {}): Point {
    const fitsOnAnchor =
      canCoverLine && getCost(createRectangle(anchor, size)) <= COLLISION_COSTS.line;
    const candidates = fitsOnAnchor ? [anchor] : listCentersAround(anchor, size);
    const center = minBy(candidates, point => getCost(createRectangle(point, size))) ?? anchor;
    occupiedRectangles.push(createRectangle(center, size));
    return center;
  }

  const headingLabelCenter = line?.labelAnchor
    ? placeLabel(line.labelAnchor, HEADING_LABEL_SIZE, { canCoverLine: true })
    : null;
  const markers = ends.map(end => {
    const width = estimateTextWidthPt(end.name, ROUTE_FONT_SIZE_PT);
    return { ...end, nameCenter: placeLabel(end, { width, height: ROUTE_FONT_SIZE_PT + 3 }) };
  });
  const isDrawn = (end: LegEnd) => markers.some(marker => marker.end === end);
  const trackAnchor =
    line && isDrawn('from') && getDistancePt(line.from, line.to) >= MIN_TRACK_LABEL_LINE_PT
      ? line.samples.find(sample => getDistancePt(sample, line.from) >= TRACK_LABEL_OFFSET_PT)
      : undefined;
  const trackLabelCenter = trackAnchor ? placeLabel(trackAnchor, TRACK_LABEL_SIZE) : null;
  const arrowheadPath = line && isDrawn('to') ? buildRouteArrowhead(line) : '';

  return { markers, line, arrowheadPath, headingLabelCenter, trackLabelCenter, occupiedRectangles };
}
