import { groupBy, mapValues, range, sortBy } from 'es-toolkit';
import {
  getTileKey,
  PLACE_FIELD_SEPARATOR,
  PLACE_KINDS,
  PLACE_POSITION_RADIX,
  PLACE_WORLD_EXTENT,
  type PlaceLevel,
} from '../../src/lib/map/mapData';
import { getWorldSizePt } from '../../src/lib/map/projection';
import { MAX_ZOOM } from '../../src/lib/map/viewport';
import { readAirfields } from './readAirfields';
import { readTowns } from './readTowns';
import { selectSpacedPlaces } from './selectSpacedPlaces';
import type { SourcePlace } from './sourcePlace';

interface LevelOptions {
  minZoom: number;
  /** The distance that a minor place keeps from others of its source, at minZoom. */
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

function encodeLevel(places: SourcePlace[], minZoom: number): PlaceLevel {
  const tileZoom = Math.min(Math.ceil(minZoom) - 1, MAX_TILE_ZOOM);
  const extent = PLACE_WORLD_EXTENT / 2 ** tileZoom;
  const records = places.map(({ worldX, worldY, kind, name }) => {
    const x = Math.round(worldX * PLACE_WORLD_EXTENT) % PLACE_WORLD_EXTENT;
    const y = Math.round(worldY * PLACE_WORLD_EXTENT);
    return {
      key: getTileKey(Math.floor(x / extent), Math.floor(y / extent)),
      fields: [
        (x % extent).toString(PLACE_POSITION_RADIX),
        (y % extent).toString(PLACE_POSITION_RADIX),
        PLACE_KINDS.indexOf(kind),
        encodeURI(name).replaceAll('%20', ' '),
      ],
    };
  });
  const tiles = mapValues(
    groupBy(records, record => record.key),
    tileRecords => tileRecords.flatMap(record => record.fields).join(PLACE_FIELD_SEPARATOR),
  );
  return { minZoom, tileZoom, tiles };
}

/** Puts each place in the first level that has room for it, so remote regions keep small places. */
function distributePlaces(places: SourcePlace[], levels: LevelOptions[]): PlaceLevel[] {
  const shown = new Set<SourcePlace>();
  return levels.map(({ minZoom, spacingPt }) => {
    const added = selectSpacedPlaces({
      candidates: places.filter(place => place.minZoom <= minZoom && !shown.has(place)),
      obstacles: [...shown],
      spacing: spacingPt / getWorldSizePt(minZoom),
    });
    added.forEach(place => shown.add(place));
    return encodeLevel(added, minZoom);
  });
}

export async function buildPlaceLevels(): Promise<PlaceLevel[]> {
  const airfieldLevels = distributePlaces(await readAirfields(), AIRFIELD_LEVELS);
  const townLevels = distributePlaces(readTowns(), TOWN_LEVELS);
  return sortBy([...airfieldLevels, ...townLevels], ['minZoom']);
}
