import type { Size } from '../charts/geometry';
import type { MapViewport } from '../records/settings';
import {
  getWorldSizePt,
  getZoomForWorldSize,
  unprojectFromFrame,
  type WorldFrame,
} from './projection';
import { clampViewport, getMinZoom, MAX_ZOOM } from './viewport';

/** The viewport limits as plain numbers, for use on the UI thread. */
export interface GestureLimits {
  viewHeightPt: number;
  minWorldSizePt: number;
  maxWorldSizePt: number;
}

export function getGestureLimits(size: Size): GestureLimits {
  return {
    viewHeightPt: size.height,
    minWorldSizePt: getWorldSizePt(getMinZoom(size)),
    maxWorldSizePt: getWorldSizePt(MAX_ZOOM),
  };
}

/** Moves frame with a finger. The map stops at the north and south edges of the world. */
export function addPan(
  { originX, originY, worldSizePt }: WorldFrame,
  { changeX, changeY }: { changeX: number; changeY: number },
  limits: GestureLimits,
): WorldFrame {
  'worklet';
  return {
    originX: originX + changeX,
    originY: Math.min(Math.max(originY + changeY, limits.viewHeightPt - worldSizePt), 0),
    worldSizePt,
  };
}

/** Scales frame by scaleChange, keeping the map still at the focal point. */
export function addPinch(
  frame: WorldFrame,
  { scaleChange, focalX, focalY }: { scaleChange: number; focalX: number; focalY: number },
  limits: GestureLimits,
): WorldFrame {
  'worklet';
  const { originX, originY } = frame;
  const worldSizePt = Math.min(
    Math.max(frame.worldSizePt * scaleChange, limits.minWorldSizePt),
    limits.maxWorldSizePt,
  );
  const shiftRatio = 1 - worldSizePt / frame.worldSizePt;
  const movement = {
    changeX: (focalX - originX) * shiftRatio,
    changeY: (focalY - originY) * shiftRatio,
  };
  return addPan({ originX, originY, worldSizePt }, movement, limits);
}

/**
 * Returns the transform that aligns a drawing made at drawnFrame with frame: a scale about the
 * view's centre, then a translation to the nearest copy of the world.
 */
export function getGestureTransform(drawnFrame: WorldFrame, frame: WorldFrame, size: Size) {
  'worklet';
  const scale = frame.worldSizePt / drawnFrame.worldSizePt;
  const centerX = size.width / 2;
  const centerY = size.height / 2;
  const offsetX = frame.originX + (centerX - drawnFrame.originX) * scale - centerX;
  return {
    translateX: offsetX - Math.round(offsetX / frame.worldSizePt) * frame.worldSizePt,
    translateY: frame.originY + (centerY - drawnFrame.originY) * scale - centerY,
    scale,
  };
}

/** The inverse of getWorldFrame. */
export function getFrameViewport(frame: WorldFrame, size: Size): MapViewport {
  const center = unprojectFromFrame(frame, { x: size.width / 2, y: size.height / 2 });
  const zoom = getZoomForWorldSize(frame.worldSizePt);
  return clampViewport({ viewport: { ...center, zoom }, size });
}
