import type { Point } from '../charts/geometry';
import {
  LANDMARK_FIELD_COUNT,
  LANDMARK_FIELD_SEPARATOR,
  LANDMARK_KINDS,
  LANDMARK_POSITION_RADIX,
  LANDMARK_WORLD_EXTENT,
  type LandmarkKind,
  type LandmarkLevel,
} from './mapData';
import type { WorldFrame } from './projection';
import type { Rectangle } from './screenGeometry';
import { selectTiles } from './selectTiles';

export interface Landmark extends Point {
  kind: LandmarkKind;
  /** For an airfield, its identifier when it has one. */
  name: string;
}

/** Returns the landmarks of level that lie inside bounds. */
export function selectLandmarks(
  level: LandmarkLevel,
  frame: WorldFrame,
  bounds: Rectangle,
): Landmark[] {
  const ptPerUnit = frame.worldSizePt / LANDMARK_WORLD_EXTENT;
  const right = bounds.x + bounds.width;
  const bottom = bounds.y + bounds.height;

  const landmarks: Landmark[] = [];
  for (const tile of selectTiles(frame, bounds, level.tileZoom)) {
    const fields = level.tiles[tile.key]?.split(LANDMARK_FIELD_SEPARATOR) ?? [];
    for (let index = 0; index < fields.length; index += LANDMARK_FIELD_COUNT) {
      const x = tile.x + parseInt(fields[index] ?? '', LANDMARK_POSITION_RADIX) * ptPerUnit;
      const y = tile.y + parseInt(fields[index + 1] ?? '', LANDMARK_POSITION_RADIX) * ptPerUnit;
      if (x < bounds.x || x > right || y < bounds.y || y > bottom) {
        continue;
      }
      const kind = LANDMARK_KINDS[Number(fields[index + 2])];
      const name = fields[index + 3];
      if (kind === undefined || name === undefined) {
        throw new RangeError(
          `Landmark tile key=${tile.key} has an invalid record at index=${index}`,
        );
      }
      landmarks.push({ x, y, kind, name: decodeURIComponent(name) });
    }
  }
  return landmarks;
}
