import type { ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, RADIUS } from '../../../lib/theme/metrics';

/** The drawing's coordinates, nose to the left. It stretches horizontally to the available width. */
export const PLAN_SIZE = { width: 360, height: 224 };

/** At least 44 pt on a 320 pt screen, where the drawing is 288 pt wide. */
const TILE_WIDTH = 60;
const ROW_PITCH = MIN_TOUCH_TARGET + 3;
const COLUMN_X = { front: 48, rear: 115, tank: 186, tail: 253, corner: 292 };

export interface TilePosition {
  caption?: string;
  x: number;
  /** In rows from the centre line. The helicopter's right side is at the top, and negative. */
  rowOffset: number;
}

export const FUEL_POSITION: TilePosition = { caption: 'Fuel', x: COLUMN_X.tank, rowOffset: 0 };
export const HOOK_POSITION: TilePosition = { caption: 'Hook', x: COLUMN_X.corner, rowOffset: 1.8 };
export const SWAP_POSITION: TilePosition = { x: COLUMN_X.corner, rowOffset: -1.8 };

/** By station id. Floor areas and custom stations are not drawn. */
export const STATION_POSITIONS: Partial<Record<string, TilePosition>> = {
  pilot: { caption: 'Pilot', x: COLUMN_X.front, rowOffset: -0.85 },
  frontLeft: { caption: 'Front', x: COLUMN_X.front, rowOffset: 0.85 },
  frontInner: { x: COLUMN_X.front, rowOffset: 0.15 },
  frontOuter: { x: COLUMN_X.front, rowOffset: 1.15 },
  rearRight: { x: COLUMN_X.rear, rowOffset: -1.5 },
  rearInnerRight: { x: COLUMN_X.rear, rowOffset: -0.5 },
  rearInnerLeft: { x: COLUMN_X.rear, rowOffset: 0.5 },
  rearLeft: { x: COLUMN_X.rear, rowOffset: 1.5 },
  benchRight: { x: COLUMN_X.rear, rowOffset: -1.2 },
  benchCenter: { x: COLUMN_X.rear, rowOffset: 0 },
  benchLeft: { x: COLUMN_X.rear, rowOffset: 1.2 },
  rightHold: { caption: 'Hold R', x: COLUMN_X.tank, rowOffset: -1.1 },
  leftHold: { caption: 'Hold L', x: COLUMN_X.tank, rowOffset: 1.1 },
  rearHold: { caption: 'Rear', x: COLUMN_X.tail, rowOffset: 0 },
};

export function getTileStyle({ x, rowOffset }: TilePosition): ViewStyle {
  return {
    position: 'absolute',
    left: `${(100 * x) / PLAN_SIZE.width}%`,
    top: (PLAN_SIZE.height - MIN_TOUCH_TARGET) / 2 + rowOffset * ROW_PITCH,
    width: `${(100 * TILE_WIDTH) / PLAN_SIZE.width}%`,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  };
}
