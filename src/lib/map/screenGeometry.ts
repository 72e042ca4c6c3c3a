import type { Point, Size } from '../charts/geometry';

/** x and y are the top left corner. */
export interface Rectangle extends Point, Size {}

export function getDistancePt(first: Point, second: Point): number {
  'worklet';
  return Math.hypot(second.x - first.x, second.y - first.y);
}

export function createRectangle(center: Point, { width, height }: Size): Rectangle {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function createSquare(center: Point, radiusPt: number): Rectangle {
  const sidePt = 2 * radiusPt;
  return { x: center.x - radiusPt, y: center.y - radiusPt, width: sidePt, height: sidePt };
}

/** Returns the rectangle of a view of the given size, extended by overscanPt on every side. */
export function getDrawingBounds({ width, height }: Size, overscanPt: number): Rectangle {
  return {
    x: -overscanPt,
    y: -overscanPt,
    width: width + 2 * overscanPt,
    height: height + 2 * overscanPt,
  };
}

export function isInsideView({ x, y, width, height }: Rectangle, size: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= size.width && y + height <= size.height;
}

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

/** Returns SVG path data. */
export function formatPolyline(points: Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
