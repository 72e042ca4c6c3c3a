import { groupBy, mapValues, range, sortBy } from 'es-toolkit';
import {
  getTileKey,
  LANDMARK_FIELD_SEPARATOR,
  LANDMARK_KINDS,
  LANDMARK_POSITION_RADIX,
  LANDMARK_WORLD_EXTENT,
  type LandmarkLevel,
} from '../../src/lib/map/mapData';
import { getWorldSizePt } from '../../src/lib/map/projection';
import { MAX_ZOOM } from '../../src/lib/map/viewport';
import { readAirfields } from './readAirfields';
import { readTowns } from './readTowns';
import { selectSpacedLandmarks } from './selectSpacedLandmarks';
import type { SourceLandmark } from './sourceLandmark';

interface LevelOptions {
  minZoom: number;
  /** The distance that a minor landmark keeps from others of its source, at minZoom. */
  spacingPt: number;
}

/** The bytecode budget sets the last town level. */
const TOWN_LEVELS: LevelOptions[] = [0.5, ...range(1, 10)].map(minZoom => ({
  minZoom,
  spacingPt: 56,
}));

const AIRFIELD_LEVELS: LevelOptions[] = [
  ...range(6, 8).map(minZoom => ({ minZoom, spacingPt: 72 })),
  { minZoom: 8, spacingPt: 48 },
  { minZoom: 9, spacingPt: 36 },
  ...range(10, MAX_ZOOM).map(minZoom => ({ minZoom, spacingPt: 30 })),
  { minZoom: MAX_ZOOM - 0.5, spacingPt: 4 },
];

/** Smaller tiles would cost more bytecode in keys than they save in parsing. */
const MAX_TILE_ZOOM = 7;

function encodeLevel(landmarks: SourceLandmark[], minZoom: number): LandmarkLevel {
  const tileZoom = Math.min(Math.ceil(minZoom) - 1, MAX_TILE_ZOOM);
  const extent = LANDMARK_WORLD_EXTENT / 2 ** tileZoom;
  const records = landmarks.map(({ worldX, worldY, kind, name }) => {
    const x = Math.round(worldX * LANDMARK_WORLD_EXTENT) % LANDMARK_WORLD_EXTENT;
    const y = Math.round(worldY * LANDMARK_WORLD_EXTENT);
    return {
      key: getTileKey(Math.floor(x / extent), Math.floor(y / extent)),
      fields: [
        (x % extent).toString(LANDMARK_POSITION_RADIX),
        (y % extent).toString(LANDMARK_POSITION_RADIX),
        LANDMARK_KINDS.indexOf(kind),
        encodeURI(name).replaceAll('%20', ' '),
      ],
    };
  });
  const tiles = mapValues(
    groupBy(records, record => record.key),
    tileRecords => tileRecords.flatMap(record => record.fields).join(LANDMARK_FIELD_SEPARATOR),
  );
  return { minZoom, tileZoom, tiles };
}

/** Puts each landmark in the first level that has room for it, so remote regions keep small landmarks. */
function distributeLandmarks(landmarks: SourceLandmark[], levels: LevelOptions[]): LandmarkLevel[] {
  const shown = new Set<SourceLandmark>();
  return levels.map(({ minZoom, spacingPt }) => {
    const added = selectSpacedLandmarks({
      candidates: landmarks.filter(landmark => landmark.minZoom <= minZoom && !shown.has(landmark)),
      obstacles: [...shown],
      spacing: spacingPt / getWorldSizePt(minZoom),
    });
    added.forEach(landmark => shown.add(landmark));
    return encodeLevel(added, minZoom);
  });
}

export async function buildLandmarkLevels(): Promise<LandmarkLevel[]> {
  const airfieldLevels = distributeLandmarks(await readAirfields(), AIRFIELD_LEVELS);
  const townLevels = distributeLandmarks(readTowns(), TOWN_LEVELS);
  return sortBy([...airfieldLevels, ...townLevels], ['minZoom']);
}
