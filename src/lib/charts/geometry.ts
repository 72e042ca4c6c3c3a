/** Screen coordinates, in points, with y increasing downwards. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function createBox(center: Point, { width, height }: Size): Box {
  return {
    left: center.x - width / 2,
    top: center.y - height / 2,
    right: center.x + width / 2,
    bottom: center.y + height / 2,
  };
}

export function doBoxesOverlap(first: Box, second: Box): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}

export function isBoxInside(inner: Box, outer: Box): boolean {
  return (
    inner.left >= outer.left &&
    inner.right <= outer.right &&
    inner.top >= outer.top &&
    inner.bottom <= outer.bottom
  );
}

export function doesSegmentCrossBox(start: Point, end: Point, box: Box): boolean {
  const segmentBounds = {
    left: Math.min(start.x, end.x),
    top: Math.min(start.y, end.y),
    right: Math.max(start.x, end.x),
    bottom: Math.max(start.y, end.y),
  };
  if (!doBoxesOverlap(segmentBounds, box)) {
    return false;
  }
  // The line misses the box only if all four corners lie on the same side of it.
  const getSide = (x: number, y: number) =>
    Math.sign((end.x - start.x) * (y - start.y) - (end.y - start.y) * (x - start.x));
  const sideSum =
    getSide(box.left, box.top) +
    getSide(box.right, box.top) +
    getSide(box.left, box.bottom) +
    getSide(box.right, box.bottom);
  return Math.abs(sideSum) < 4;
}
