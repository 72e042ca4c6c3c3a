import type { Point, Size } from '../charts/geometry';
import type { Coordinates } from '../e6b/coordinates';
import type { MapViewport } from '../records/settings';
import { getWorldOffsetX, projectToWorld, unprojectFromWorld } from './mercator';

const WORLD_SIZE_AT_ZOOM_0_PT = 256;

/** The centre and zoom of the map, and the size of the view that shows it. */
export interface MapView {
  viewport: MapViewport;
  size: Size;
}

/** The world square in view coordinates: x = originX + worldX × worldSizePt. */
export interface WorldFrame {
  originX: number;
  originY: number;
  worldSizePt: number;
}

export function getWorldSizePt(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0_PT * 2 ** zoom;
}

export function getZoomForWorldSize(worldSizePt: number): number {
  return Math.log2(worldSizePt / WORLD_SIZE_AT_ZOOM_0_PT);
}

export function getWorldFrame({ viewport, size }: MapView): WorldFrame {
  const worldSizePt = getWorldSizePt(viewport.zoom);
  const { worldX, worldY } = projectToWorld(viewport);
  return {
    originX: size.width / 2 - worldX * worldSizePt,
    originY: size.height / 2 - worldY * worldSizePt,
    worldSizePt,
  };
}

/** The world repeats sideways. Returns the copy of coordinates nearest to the view's centre. */
export function projectToScreen(view: MapView, coordinates: Coordinates): Point {
  const worldSizePt = getWorldSizePt(view.viewport.zoom);
  const center = projectToWorld(view.viewport);
  const { worldX, worldY } = projectToWorld(coordinates);
  return {
    x: view.size.width / 2 + getWorldOffsetX(center.worldX, worldX) * worldSizePt,
    y: view.size.height / 2 + (worldY - center.worldY) * worldSizePt,
  };
}

export function unprojectFromFrame(frame: WorldFrame, { x, y }: Point): Coordinates {
  const { originX, originY, worldSizePt } = frame;
  return unprojectFromWorld({
    worldX: (x - originX) / worldSizePt,
    worldY: (y - originY) / worldSizePt,
  });
}

export function unprojectFromScreen(view: MapView, point: Point): Coordinates {
  return unprojectFromFrame(getWorldFrame(view), point);
}
