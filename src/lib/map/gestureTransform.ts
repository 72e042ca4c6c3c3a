import type { MapViewport } from '../records/settings';
import { getWorldFrame, unprojectFromScreen, type MapView } from './projection';
import type { Point } from './screenGeometry';
import { clampViewport, getMinZoom, MAX_ZOOM } from './viewport';

/**
 * Moves the drawn map during a gesture: a scale about the view's centre, then a translation. This is
 * the effect of the style `transform: [{ translateX }, { translateY }, { scale }]`.
 */
export interface GestureTransform {
  translateX: number;
  translateY: number;
  scale: number;
}

export const IDENTITY_TRANSFORM: GestureTransform = { translateX: 0, translateY: 0, scale: 1 };

/** The viewport limits as plain numbers, for use on the UI thread. */
export interface GestureLimits {
  center: Point;
  minScale: number;
  maxScale: number;
  /** Distances from the view's centre to the edges of the world, before the gesture. */
  northExtentPt: number;
  southExtentPt: number;
}

export function getGestureLimits(view: MapView): GestureLimits {
  const { viewport, size } = view;
  const { originY, worldSizePt } = getWorldFrame(view);
  const center = { x: size.width / 2, y: size.height / 2 };
  return {
    center,
    minScale: 2 ** (getMinZoom(size) - viewport.zoom),
    maxScale: 2 ** (MAX_ZOOM - viewport.zoom),
    northExtentPt: center.y - originY,
    southExtentPt: originY + worldSizePt - center.y,
  };
}

/** Adds a finger movement to transform. The map stops at the north and south edges of the world. */
export function addPan(
  { translateX, translateY, scale }: GestureTransform,
  { changeX, changeY }: { changeX: number; changeY: number },
  limits: GestureLimits,
): GestureTransform {
  'worklet';
  const minTranslateY = limits.center.y - limits.southExtentPt * scale;
  const maxTranslateY = limits.northExtentPt * scale - limits.center.y;
  return {
    translateX: translateX + changeX,
    translateY: Math.min(Math.max(translateY + changeY, minTranslateY), maxTranslateY),
    scale,
  };
}

/** Multiplies the scale of transform by scaleChange, keeping the map still at the focal point. */
export function addPinch(
  transform: GestureTransform,
  { scaleChange, focalX, focalY }: { scaleChange: number; focalX: number; focalY: number },
  limits: GestureLimits,
): GestureTransform {
  'worklet';
  const { translateX, translateY } = transform;
  const scale = Math.min(Math.max(transform.scale * scaleChange, limits.minScale), limits.maxScale);
  const shiftRatio = 1 - scale / transform.scale;
  const movement = {
    changeX: (focalX - limits.center.x - translateX) * shiftRatio,
    changeY: (focalY - limits.center.y - translateY) * shiftRatio,
  };
  return addPan({ translateX, translateY, scale }, movement, limits);
}

/** Returns the viewport that shows without a transform what view shows under transform. */
export function applyGestureTransform(
  view: MapView,
  { translateX, translateY, scale }: GestureTransform,
): MapViewport {
  const { viewport, size } = view;
  const center = unprojectFromScreen(view, {
    x: size.width / 2 - translateX / scale,
    y: size.height / 2 - translateY / scale,
  });
  return clampViewport({ viewport: { ...center, zoom: viewport.zoom + Math.log2(scale) }, size });
}
