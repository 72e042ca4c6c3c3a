/** A position in points, from the top left corner of the map view. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** x and y are the top left corner. */
export interface Rectangle extends Point, Size {}

export function getDistancePt(first: Point, second: Point): number {
  return Math.hypot(second.x - first.x, second.y - first.y);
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

export function hasOverlap(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}
