import type { Point } from '../charts/geometry';
import { getTileKey } from './mapData';
import type { WorldFrame } from './projection';
import type { Rectangle } from './screenGeometry';

/** x and y are the north-west corner in view coordinates. */
export interface VisibleTile extends Point {
  key: string;
}

/** Returns the tiles that overlap bounds. Columns wrap, so a key can occur more than once. */
export function selectTiles(frame: WorldFrame, bounds: Rectangle, tileZoom: number): VisibleTile[] {
  const tileCount = 2 ** tileZoom;
  const tileSizePt = frame.worldSizePt / tileCount;
  const left = bounds.x - frame.originX;
  const top = bounds.y - frame.originY;
  const startColumn = Math.floor(left / tileSizePt);
  const endColumn = Math.ceil((left + bounds.width) / tileSizePt);
  const startRow = Math.max(0, Math.floor(top / tileSizePt));
  const endRow = Math.min(tileCount, Math.ceil((top + bounds.height) / tileSizePt));

  const tiles: VisibleTile[] = [];
  for (let row = startRow; row < endRow; row++) {
    for (let column = startColumn; column < endColumn; column++) {
      tiles.push({
        key: getTileKey(((column % tileCount) + tileCount) % tileCount, row),
        x: frame.originX + column * tileSizePt,
        y: frame.originY + row * tileSizePt,
      });
    }
  }
  return tiles;
}
