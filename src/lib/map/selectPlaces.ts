import type { Point } from '../charts/geometry';
import {
  PLACE_FIELD_COUNT,
  PLACE_FIELD_SEPARATOR,
  PLACE_KINDS,
  PLACE_POSITION_RADIX,
  PLACE_WORLD_EXTENT,
  type PlaceKind,
  type PlaceLevel,
} from './mapData';
import type { WorldFrame } from './projection';
import type { Rectangle } from './screenGeometry';
import { selectTiles } from './selectTiles';

export interface Place extends Point {
  kind: PlaceKind;
  /** For an airfield, its identifier when it has one. */
  name: string;
}

/** Returns the places of level that lie inside bounds. */
export function selectPlaces(level: PlaceLevel, frame: WorldFrame, bounds: Rectangle): Place[] {
  const ptPerUnit = frame.worldSizePt / PLACE_WORLD_EXTENT;
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;

  const places: Place[] = [];
  for (const tile of selectTiles(frame, bounds, level.tileZoom)) {
    const fields = level.tiles[tile.key]?.split(PLACE_FIELD_SEPARATOR) ?? [];
    for (let index = 0; index < fields.length; index += PLACE_FIELD_COUNT) {
      const x = tile.x + parseInt(fields[index] ?? '', PLACE_POSITION_RADIX) * ptPerUnit;
      const y = tile.y + parseInt(fields[index + 1] ?? '', PLACE_POSITION_RADIX) * ptPerUnit;
      if (x < bounds.x || x > right || y < bounds.y || y > bottom) {
        continue;
      }
      const kind = PLACE_KINDS[Number(fields[index + 2])];
      const name = fields[index + 3];
      if (kind === undefined || name === undefined) {
        throw new RangeError(`Place tile key=${tile.key} has an invalid record at index=${index}`);
      }
      places.push({ x, y, kind, name: decodeURIComponent(name) });
    }
  }
  return places;
}
