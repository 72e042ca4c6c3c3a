import { geoInterpolate } from 'd3-geo';
import { clamp, range } from 'es-toolkit';
import type { Size } from '../charts/geometry';
import type { Coordinates } from '../e6b/coordinates';
import { getInitialBearingDeg } from '../e6b/greatCircle';
import type { MapViewport } from '../records/settings';
import { getWorldOffsetX, projectToWorld, unprojectFromWorld, type WorldPoint } from './mercator';
import { getWorldSizePt, getZoomForWorldSize, type MapView } from './projection';
import type { Rectangle } from './screenGeometry';

/** 38 m per point at the equator. */
export const MAX_ZOOM = 12;
/** Shows the surroundings of one position, about 45 NM across a phone at mid latitudes. */
export const POSITION_ZOOM = 9;
/** Leaves some surroundings in view around a very short leg. */
const MAX_FIT_ZOOM = 11;
const FIT_SEGMENT_COUNT = 32;
const WORLD_VIEW_CENTER: Coordinates = { latitudeDeg: 25, longitudeDeg: 10 };

/** Returns the zoom at which the world just covers a view of the given size. */
export function getMinZoom({ width, height }: Size): number {
  return Math.max(0, getZoomForWorldSize(Math.max(width, height)));
}

function createViewport({ worldX, worldY }: WorldPoint, zoom: number, size: Size): MapViewport {
  const clampedZoom = clamp(zoom, getMinZoom(size), MAX_ZOOM);
  const halfHeight = size.height / 2 / getWorldSizePt(clampedZoom);
  const center = unprojectFromWorld({ worldX, worldY: clamp(worldY, halfHeight, 1 - halfHeight) });
  return { ...center, zoom: clampedZoom };
}

/** Limits the zoom, and moves the centre so that the world covers the whole view. */
export function clampViewport({ viewport, size }: MapView): MapViewport {
  return createViewport(projectToWorld(viewport), viewport.zoom, size);
}

export function getWorldViewport(size: Size): MapViewport {
  return createViewport(projectToWorld(WORLD_VIEW_CENTER), getMinZoom(size), size);
}

/** Zooms about the centre. A zoomChange of 1 doubles the scale. */
export function zoomViewport({ viewport, size }: MapView, zoomChange: number): MapViewport {
  return createViewport(projectToWorld(viewport), viewport.zoom + zoomChange, size);
}

function sampleGreatCircle(from: Coordinates, to: Coordinates): Coordinates[] {
  if (getInitialBearingDeg(from, to) === null) {
    return [from, to];
  }
  const interpolatePosition = geoInterpolate(
    [from.longitudeDeg, from.latitudeDeg],
    [to.longitudeDeg, to.latitudeDeg],
  );
  return range(FIT_SEGMENT_COUNT + 1).map(index => {
    const [longitudeDeg, latitudeDeg] = interpolatePosition(index / FIT_SEGMENT_COUNT);
    return { latitudeDeg, longitudeDeg };
  });
}

interface LegFit {
  from: Coordinates;
  to: Coordinates;
  size: Size;
  /** The part of the view that the leg may fill, clear of buttons and of the view's edges. */
  targetBounds: Rectangle;
}

/** Returns the viewport that centres the whole great circle in targetBounds. */
export function fitViewportToLeg({ from, to, size, targetBounds }: LegFit): MapViewport {
  const samples = sampleGreatCircle(from, to).map(projectToWorld);
  const fromWorldX = projectToWorld(from).worldX;
  const xValues = samples.map(({ worldX }) => fromWorldX + getWorldOffsetX(fromWorldX, worldX));
  const yValues = samples.map(({ worldY }) => worldY);
  const [minX, maxX] = [Math.min(...xValues), Math.max(...xValues)];
  const [minY, maxY] = [Math.min(...yValues), Math.max(...yValues)];

  const fittedWorldSizePt = Math.min(
    Math.max(targetBounds.width, 1) / (maxX - minX),
    Math.max(targetBounds.height, 1) / (maxY - minY),
  );
  const zoom = clamp(getZoomForWorldSize(fittedWorldSizePt), getMinZoom(size), MAX_FIT_ZOOM);
  const worldSizePt = getWorldSizePt(zoom);
  const offsetX = targetBounds.x + (targetBounds.width - size.width) / 2;
  const offsetY = targetBounds.y + (targetBounds.height - size.height) / 2;
  const center = {
    worldX: (minX + maxX) / 2 - offsetX / worldSizePt,
    worldY: (minY + maxY) / 2 - offsetY / worldSizePt,
  };
  return createViewport(center, zoom, size);
}
