import { clamp } from 'es-toolkit';
import type { Size } from '../charts/geometry';
import type { Coordinates } from '../e6b/coordinates';
import type { MapViewport } from '../records/settings';
import { getFrameViewport } from './gestureTransform';
import { getWorldFrame, type MapView } from './projection';
import type { Rectangle } from './screenGeometry';
import { clampViewport, fitViewportToLeg, getWorldViewport, POSITION_ZOOM } from './viewport';

/** What the map is to show, whatever its size. */
export type MapTarget =
  /** With neither point, the world. */
  | { kind: 'points'; from: Coordinates | null; to: Coordinates | null }
  /** size is that of the view in which the viewport was chosen, if known. */
  | { kind: 'viewport'; viewport: MapViewport; size?: Size };

/** Room for the map's buttons and the names of the points. */
const FIT_INSETS_PT = { top: 96, right: 96, bottom: 72, left: 56 };
/** The insets shrink or grow to keep the leg within these shares of the view's width and height. */
const FIT_RATIO_RANGE = { min: 0.35, max: 0.68 };

/** Returns the points if any is set, else the last viewport, else the world. */
export function getOpeningTarget(
  points: { from: Coordinates | null; to: Coordinates | null },
  lastViewport: MapViewport | null,
): MapTarget {
  return points.from || points.to || !lastViewport
    ? { kind: 'points', ...points }
    : { kind: 'viewport', viewport: lastViewport };
}

function getFitBounds({ width, height }: Size): Rectangle {
  const { top, right, bottom, left } = FIT_INSETS_PT;
  const { min, max } = FIT_RATIO_RANGE;
  const fitWidth = clamp(width - left - right, min * width, max * width);
  const fitHeight = clamp(height - top - bottom, min * height, max * height);
  return {
    x: ((width - fitWidth) * left) / (left + right),
    y: ((height - fitHeight) * top) / (top + bottom),
    width: fitWidth,
    height: fitHeight,
  };
}

function getTargetViewport(target: MapTarget, size: Size): MapViewport {
  if (target.kind === 'viewport') {
    const { viewport, size: previousSize } = target;
    if (previousSize === size) {
      return viewport;
    }
    // A change of height alone comes from the panel below, and must not move the map on screen.
    return previousSize?.width === size.width
      ? getFrameViewport(getWorldFrame({ viewport, size: previousSize }), size)
      : clampViewport({ viewport, size });
  }
  const { from, to } = target;
  if (from && to) {
    return fitViewportToLeg({ from, to, size, targetBounds: getFitBounds(size) });
  }
  const point = from ?? to;
  return point
    ? clampViewport({ viewport: { ...point, zoom: POSITION_ZOOM }, size })
    : getWorldViewport(size);
}

export function getTargetView(target: MapTarget, size: Size): MapView {
  return { viewport: getTargetViewport(target, size), size };
}
