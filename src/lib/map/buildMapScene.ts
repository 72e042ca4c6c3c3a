import { partition, sumBy } from 'es-toolkit';
import { buildBaseMap, type BaseMap } from './buildBaseMap';
import { buildGraticulePath } from './buildGraticulePath';
import { buildSymbolPath } from './landmarkSymbols';
import { layOutLabels, type LabeledLandmark } from './layOutLabels';
import type { MapData } from './mapData';
import { getWorldFrame, type MapView } from './projection';
import { ROUTE_SAMPLE_SPACING_PT, type ScreenRoute } from './projectRoute';
import { createSquare, getDrawingBounds, type Rectangle } from './screenGeometry';
import { selectLandmarks } from './selectLandmarks';

/** The E6B's overscan. It is small because Android draws each SVG into a bitmap of its full size. */
export const OVERSCAN_PT = 64;

/** In characters of path data: about 10,000 points. */
const MAX_PATH_LENGTH = 50_000;

export interface MapSceneInput {
  mapData: MapData;
  /** Its viewport must be within the limits of clampViewport. */
  view: MapView;
  /** How far to draw land and the graticule beyond each side of the view, for a pan to reveal. */
  overscanPt?: number;
  /** Areas to keep free of landmarks: buttons, the scale bar, route markers and their labels. */
  reservedRectangles?: Rectangle[];
  /** A line that labels must not cross. */
  route?: ScreenRoute;
}

/** Everything that one redraw needs. All but baseMap is in view coordinates. */
export interface MapScene {
  view: MapView;
  /** The area drawn: the view and its overscan. */
  bounds: Rectangle;
  baseMap: BaseMap;
  graticulePath: string;
  towns: LabeledLandmark[];
  airfields: LabeledLandmark[];
  /** To be filled. */
  townSymbolPath: string;
  /** To be stroked. */
  airfieldSymbolPath: string;
}

/** Uses the level of detail for the view's zoom, or the next coarser one if that is too dense. */
function selectBaseMap({ geometryLevels }: MapData, view: MapView, bounds: Rectangle): BaseMap {
  const { zoom } = view.viewport;
  const [level, coarserLevel] = geometryLevels.filter(({ minZoom }) => minZoom <= zoom).reverse();
  if (level === undefined) {
    throw new RangeError(`No geometry level covers zoom=${zoom}`);
  }
  const frame = getWorldFrame(view);
  const baseMap = buildBaseMap(level, frame, bounds);
  const { landPath, coastlinePath, lakePath, borderPath } = baseMap;
  const pathLength = sumBy([landPath, coastlinePath, lakePath, borderPath], path => path.length);
  return pathLength > MAX_PATH_LENGTH && coarserLevel
    ? buildBaseMap(coarserLevel, frame, bounds)
    : baseMap;
}

export function buildMapScene({
  mapData,
  view,
  overscanPt = 0,
  reservedRectangles = [],
  route,
}: MapSceneInput): MapScene {
  const { viewport, size } = view;
  const frame = getWorldFrame(view);
  const bounds = getDrawingBounds(size, overscanPt);
  const landmarks = mapData.landmarkLevels
    .filter(level => level.minZoom <= viewport.zoom)
    .flatMap(level => selectLandmarks(level, frame, { x: 0, y: 0, ...size }));
  const routeRectangles = (route?.samples ?? []).map(sample =>
    createSquare(sample, ROUTE_SAMPLE_SPACING_PT / 2),
  );
  const [towns, airfields] = partition(
    layOutLabels({ landmarks, size, reservedRectangles, routeRectangles }),
    landmark => landmark.kind === 'town',
  );

  return {
    view,
    bounds,
    baseMap: selectBaseMap(mapData, view, bounds),
    graticulePath: buildGraticulePath(frame, bounds),
    towns,
    airfields,
    townSymbolPath: buildSymbolPath(towns.filter(town => town.hasSymbol)),
    airfieldSymbolPath: buildSymbolPath(airfields),
  };
}
