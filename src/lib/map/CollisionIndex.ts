import { hasOverlap, type Rectangle } from './screenGeometry';

const ROW_HEIGHT_PT = 24;

/** A set of rectangles, bucketed in rows so that a query tests only its neighbours. */
export class CollisionIndex {
  private readonly rows = new Map<number, Rectangle[]>();

  constructor(rectangles: Rectangle[]) {
    rectangles.forEach(rectangle => this.addRectangle(rectangle));
  }

  addRectangle(rectangle: Rectangle): void {
    const lastRow = Math.floor((rectangle.y + rectangle.height) / ROW_HEIGHT_PT);
    for (let row = Math.floor(rectangle.y / ROW_HEIGHT_PT); row <= lastRow; row++) {
      const rectangles = this.rows.get(row) ?? [];
      rectangles.push(rectangle);
      this.rows.set(row, rectangles);
    }
  }

  hasCollision(rectangle: Rectangle): boolean {
    const left = rectangle.x;
    const right = left + rectangle.width;
    const lastRow = Math.floor((rectangle.y + rectangle.height) / ROW_HEIGHT_PT);
    for (let row = Math.floor(rectangle.y / ROW_HEIGHT_PT); row <= lastRow; row++) {
      for (const other of this.rows.get(row) ?? []) {
        // Most of a row lies to one side. Hermes has no JIT, so skipping the call for those pays.
        if (other.x < right && other.x + other.width > left && hasOverlap(rectangle, other)) {
          return true;
        }
      }
    }
    return false;
  }
}
