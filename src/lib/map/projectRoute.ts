import { pairs } from 'd3-array';
import { geoMercator, geoStream } from 'd3-geo';
import { noop } from 'es-toolkit';
import type { Point } from '../charts/geometry';
import type { Coordinates } from '../e6b/coordinates';
import { getInitialBearingDeg } from '../e6b/greatCircle';
import { clampLatitudeDeg } from './mercator';
import { getWorldFrame, projectToScreen, type MapView } from './projection';
import { formatPolyline, getDistancePt, getDrawingBounds, type Rectangle } from './screenGeometry';

export const ROUTE_SAMPLE_SPACING_PT = 8;
const CURVE_TOLERANCE_PT = 0.25;

export interface ScreenRoute {
  /** The two ends, which can lie outside the view. */
  from: Point;
  to: Point;
  /** SVG path data, clipped to the drawing bounds. Empty when the leg has no defined track. */
  path: string;
  /** The vertices of path. */
  polylines: Point[][];
  /** Points along path, at most ROUTE_SAMPLE_SPACING_PT apart. */
  samples: Point[];
  /** The middle of the part inside the view, for the heading label. Null when no part is. */
  labelAnchor: Point | null;
}

interface RouteInput {
  view: MapView;
  from: Coordinates;
  to: Coordinates;
  overscanPt?: number;
}

/** Returns one polyline for each time that the great circle passes through bounds. */
function projectGreatCircle(view: MapView, ends: Coordinates[], bounds: Rectangle): Point[][] {
  const { originY, worldSizePt } = getWorldFrame(view);
  const projection = geoMercator()
    .rotate([-view.viewport.longitudeDeg, 0])
    .scale(worldSizePt / (2 * Math.PI))
    .translate([view.size.width / 2, originY + worldSizePt / 2])
    .precision(CURVE_TOLERANCE_PT)
    .clipExtent([
      [bounds.x, bounds.y],
      [bounds.x + bounds.width, bounds.y + bounds.height],
    ]);
  const coordinates = ends.map(end => [end.longitudeDeg, clampLatitudeDeg(end.latitudeDeg)]);

  const polylines: Point[][] = [];
  geoStream(
    { type: 'LineString', coordinates },
    projection.stream({
      lineStart: () => polylines.push([]),
      point: (x, y) => polylines.at(-1)?.push({ x, y }),
      lineEnd: noop,
      polygonStart: noop,
      polygonEnd: noop,
    }),
  );
  return polylines;
}

function sampleSegment([start, end]: [Point, Point]): Point[] {
  const sampleCount = Math.ceil(getDistancePt(start, end) / ROUTE_SAMPLE_SPACING_PT);
  return Array.from({ length: sampleCount }, (_, index) => {
    const fraction = (index + 0.5) / sampleCount;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

/** Returns the great circle from `from` to `to` in view coordinates. */
export function projectRoute({ view, from, to, overscanPt = 0 }: RouteInput): ScreenRoute {
  const { width, height } = view.size;
  const hasTrack = getInitialBearingDeg(from, to) !== null;
  const polylines = hasTrack
    ? projectGreatCircle(view, [from, to], getDrawingBounds(view.size, overscanPt))
    : [];
  const samples = polylines.flatMap(points => pairs(points).flatMap(sampleSegment));
  const visibleSamples = samples.filter(
    ({ x, y }) => x >= 0 && x <= width && y >= 0 && y <= height,
  );
  return {
    from: projectToScreen(view, from),
    to: projectToScreen(view, to),
    path: polylines.map(formatPolyline).join(''),
    polylines,
    samples,
    labelAnchor: visibleSamples[Math.floor(visibleSamples.length / 2)] ?? null,
  };
}
