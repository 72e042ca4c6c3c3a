import type { LineString, Polygon } from 'geojson';
import GeoJSONVT, { type LegacyFeature } from 'geojson-vt';
import { getTileKey, type GeometryLevel, type TileContents } from '../../src/lib/map/mapData';
import { encodePath, type CutTest, type TilePoint } from './encodePath';
import { readAtlas, readLakes, type AtlasScale } from './readGeometry';

interface LevelOptions {
  minZoom: number;
  tileZoom: number;
  scale: AtlasScale;
  extent: number;
  /** The simplification tolerance in tile units. */
  tolerance: number;
  minLakeKm2: number;
}

const LEVELS: LevelOptions[] = [
  { minZoom: 0, tileZoom: 2, scale: '110m', extent: 1024, tolerance: 5, minLakeKm2: 15000 },
  { minZoom: 2, tileZoom: 3, scale: '110m', extent: 1024, tolerance: 2, minLakeKm2: 5000 },
  { minZoom: 3.5, tileZoom: 4, scale: '50m', extent: 1024, tolerance: 5, minLakeKm2: 2000 },
  { minZoom: 4.5, tileZoom: 5, scale: '50m', extent: 1024, tolerance: 3, minLakeKm2: 500 },
  { minZoom: 6, tileZoom: 6, scale: '10m', extent: 1024, tolerance: 4, minLakeKm2: 100 },
  { minZoom: 7, tileZoom: 7, scale: '10m', extent: 1024, tolerance: 1, minLakeKm2: 10 },
];

/** Neighbouring tiles overlap by this many units, so that antialiasing leaves no line between them. */
const TILE_BUFFER = 1;
/** A closed triangle. Simplification can leave fewer points. */
const MIN_RING_LENGTH = 4;
const FEATURE_TYPE = { point: 1, line: 2, polygon: 3 } as const;

/** Matches the segments that lie in the buffer or along the edge of the world. */
function createCutTest({ extent, tileZoom }: LevelOptions, column: number, row: number): CutTest {
  const lastIndex = 2 ** tileZoom - 1;
  const isOutside = (start: number, end: number, tileIndex: number): boolean =>
    Math.max(start, end) <= (tileIndex === 0 ? 0 : -TILE_BUFFER) ||
    Math.min(start, end) >= (tileIndex === lastIndex ? extent : extent + TILE_BUFFER);
  return (start, end) => isOutside(start[0], end[0], column) || isOutside(start[1], end[1], row);
}

function getLines(feature: LegacyFeature): TilePoint[][] {
  switch (feature.type) {
    case FEATURE_TYPE.point:
      return [];
    case FEATURE_TYPE.line:
      return feature.geometry;
    case FEATURE_TYPE.polygon:
      return feature.geometry.filter(ring => ring.length >= MIN_RING_LENGTH);
  }
}

function buildTiles(
  geometries: (Polygon | LineString)[],
  level: LevelOptions,
  { shouldMarkCuts }: { shouldMarkCuts: boolean },
): TileContents {
  const { tileZoom, extent, tolerance } = level;
  const tileIndex = new GeoJSONVT(
    { type: 'GeometryCollection', geometries },
    // geojson-vt does not simplify at its maxZoom.
    { maxZoom: tileZoom + 1, indexMaxZoom: 0, extent, tolerance, buffer: TILE_BUFFER },
  );

  const contents: TileContents = {};
  for (let column = 0; column < 2 ** tileZoom; column++) {
    for (let row = 0; row < 2 ** tileZoom; row++) {
      const lines = tileIndex.getTile(tileZoom, column, row)?.features.flatMap(getLines) ?? [];
      if (lines.length > 0) {
        const isCut = shouldMarkCuts ? createCutTest(level, column, row) : () => false;
        contents[getTileKey(column, row)] = encodePath(lines, isCut);
      }
    }
  }
  return contents;
}

export function buildGeometryLevels(): GeometryLevel[] {
  return LEVELS.map(level => {
    const { land, borders } = readAtlas(level.scale);
    return {
      minZoom: level.minZoom,
      tileZoom: level.tileZoom,
      extent: level.extent,
      land: buildTiles(land, level, { shouldMarkCuts: true }),
      lakes: buildTiles(readLakes(level.minLakeKm2), level, { shouldMarkCuts: false }),
      borders: buildTiles(borders, level, { shouldMarkCuts: false }),
    };
  });
}
