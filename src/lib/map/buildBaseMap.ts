import { CUT_COMMAND, type GeometryLevel, type TileContents } from './mapData';
import type { WorldFrame } from './projection';
import type { Rectangle } from './screenGeometry';
import { selectTiles } from './selectTiles';

/** SVG path data in tile units. Each layer is a single path, so no seam shows between tiles. */
export interface BaseMap {
  /** The SVG transform from tile units to view coordinates. */
  transform: string;
  /** Multiply a stroke width or dash length in points by this. */
  unitsPerPt: number;
  landPath: string;
  coastlinePath: string;
  lakePath: string;
  borderPath: string;
}

/** Joins the path data of the visible tiles. No point is parsed or projected. */
export function buildBaseMap(level: GeometryLevel, frame: WorldFrame, bounds: Rectangle): BaseMap {
  const unitsPerPt = (level.extent * 2 ** level.tileZoom) / frame.worldSizePt;
  const tiles = selectTiles(frame, bounds, level.tileZoom);
  // An origin near the view keeps coordinates exact in the renderers' 32-bit floats.
  const origin = tiles[0] ?? bounds;

  const joinTiles = (contents: TileContents): string =>
    tiles
      .map(({ key, x, y }) => {
        const pathData = contents[key];
        const offsetX = Math.round((x - origin.x) * unitsPerPt);
        const offsetY = Math.round((y - origin.y) * unitsPerPt);
        return pathData === undefined ? '' : `M${offsetX} ${offsetY}${pathData}`;
      })
      .join('');

  const landSections = joinTiles(level.land).split(CUT_COMMAND);
  return {
    transform: `translate(${origin.x.toFixed(2)} ${origin.y.toFixed(2)}) scale(${1 / unitsPerPt})`,
    unitsPerPt,
    landPath: landSections.join('l'),
    coastlinePath: landSections.join('m'),
    lakePath: joinTiles(level.lakes),
    borderPath: joinTiles(level.borders),
  };
}
