import { estimateTextWidthPt } from '../charts/estimateTextWidth';
import type { Box, Point, Size } from '../charts/geometry';
import { positionLabels } from '../charts/positionLabels';
import { LEG_END_LABELS, LEG_ENDS, type LegEnd, type LegPoints } from '../e6b/legPoints';
import { TEXT_PRESETS } from '../theme/typography';
import { buildArrowheadPath } from './buildArrowheadPath';
import { projectToScreen, type MapView } from './projection';
import { projectRoute, type ScreenRoute } from './projectRoute';
import {
  createRectangle,
  createSquare,
  formatPolyline,
  getDistancePt,
  getDrawingBounds,
  hasOverlap,
  isInsideView,
  type Rectangle,
} from './screenGeometry';

export const MARKER_RADIUS_PT = 9;
export const ROUTE_FONT_SIZE_PT = TEXT_PRESETS.captionStrong.fontSize;

const ARROWHEAD_LENGTH_PT = 15;
/** The arrowhead's tip lies under the marker's ring. */
const ARROWHEAD_OFFSET_PT = MARKER_RADIUS_PT - 2;
const NAME_PADDING_PT = 3;
const MAX_LABEL_LENGTH = 24;
/** Fits the longest text, so that the layout does not depend on the results. */
export const HEADING_LABEL_SIZE: Size = { width: 132, height: 28 };
const TRACK_LABEL_SIZE: Size = { width: 68, height: 16 };
const TRACK_LABEL_OFFSET_PT = 32;
/** A shorter line has no room for the track label. */
const MIN_TRACK_LABEL_LINE_PT = 140;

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
  /** Joins each label that found no room next to its anchor to that anchor. */
  leaderPath: string;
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

function convertToBox({ x, y, width, height }: Rectangle): Box {
  return { left: x, top: y, right: x + width, bottom: y + height };
}

/** Returns the arrowhead that touches the destination's marker. */
function buildRouteArrowhead({ samples, to }: ScreenRoute): string {
  const tail = samples
    .filter(sample => getDistancePt(sample, to) > ARROWHEAD_OFFSET_PT + ARROWHEAD_LENGTH_PT)
    .at(-1);
  if (!tail) {
    return '';
  }
  const ratio = ARROWHEAD_OFFSET_PT / getDistancePt(tail, to);
  const tip = { x: to.x + (tail.x - to.x) * ratio, y: to.y + (tail.y - to.y) * ratio };
  return buildArrowheadPath(tail, tip, ARROWHEAD_LENGTH_PT);
}

function shortenName(name: string): string {
  return name.length > MAX_LABEL_LENGTH ? `${name.slice(0, MAX_LABEL_LENGTH - 1)}…` : name;
}

export function layOutRoute({
  view,
  points,
  controlRectangles,
  overscanPt,
}: RouteLayoutInput): RouteLayout {
  const { from, to } = points;
  const line = from && to ? projectRoute({ view, from, to, overscanPt }) : undefined;
  const drawingBounds = getDrawingBounds(view.size, overscanPt);
  const ends = LEG_ENDS.flatMap(end => {
    const point = points[end];
    const name = shortenName(point?.name ?? LEG_END_LABELS[end]);
    return point ? [{ end, name, ...projectToScreen(view, point) }] : [];
  }).filter(end => hasOverlap(createSquare(end, MARKER_RADIUS_PT), drawingBounds));
  const occupiedRectangles = controlRectangles.concat(
    ends.map(end => createSquare(end, MARKER_RADIUS_PT)),
  );
  let leaderPath = '';

  /** Reserves and returns the centre beside anchor at which a label covers the least. */
  function positionLabel(anchor: Point, size: Size): Point {
    const [label] = positionLabels([{ text: '', anchor, size }], {
      fontSize: ROUTE_FONT_SIZE_PT,
      bounds: convertToBox({ x: 0, y: 0, ...view.size }),
      polylines: line?.polylines ?? [],
      reservedBoxes: occupiedRectangles.map(convertToBox),
    });
    if (label?.leaderEnd) {
      leaderPath += formatPolyline([anchor, label.leaderEnd]);
    }
    const center = label?.center ?? anchor;
    occupiedRectangles.push(createRectangle(center, size));
    return center;
  }

  /** Puts the heading label on the line if there is room, and beside it otherwise. */
  function positionHeadingLabel(anchor: Point): Point {
    const bounds = createRectangle(anchor, HEADING_LABEL_SIZE);
    const isObstructed = occupiedRectangles.some(other => hasOverlap(bounds, other));
    if (isObstructed || !isInsideView(bounds, view.size)) {
      return positionLabel(anchor, HEADING_LABEL_SIZE);
    }
    occupiedRectangles.push(bounds);
    return anchor;
  }

  const headingLabelCenter = line?.labelAnchor ? positionHeadingLabel(line.labelAnchor) : null;
  const markers = ends.map(end => {
    const width = estimateTextWidthPt(end.name, ROUTE_FONT_SIZE_PT) + 2 * NAME_PADDING_PT;
    const height = ROUTE_FONT_SIZE_PT + 2 * NAME_PADDING_PT;
    return { ...end, nameCenter: positionLabel(end, { width, height }) };
  });
  const isDrawn = (end: LegEnd) => markers.some(marker => marker.end === end);
  const trackAnchor =
    line && isDrawn('from') && getDistancePt(line.from, line.to) >= MIN_TRACK_LABEL_LINE_PT
      ? line.samples.find(sample => getDistancePt(sample, line.from) >= TRACK_LABEL_OFFSET_PT)
      : undefined;
  const trackLabelCenter = trackAnchor ? positionLabel(trackAnchor, TRACK_LABEL_SIZE) : null;
  const arrowheadPath = line && isDrawn('to') ? buildRouteArrowhead(line) : '';

  return {
    markers,
    line,
    arrowheadPath,
    leaderPath,
    headingLabelCenter,
    trackLabelCenter,
    occupiedRectangles,
  };
}
