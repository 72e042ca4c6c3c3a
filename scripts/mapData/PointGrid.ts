import { getTileKey } from '../../src/lib/map/mapData';
import type { WorldPoint } from '../../src/lib/map/mercator';

const CELL_OFFSETS = [0, -1, 1];

/** A set of points, bucketed in square cells for neighbour queries. */
export class PointGrid {
  private readonly cells = new Map<string, WorldPoint[]>();

  constructor(private readonly cellSize: number) {}

  addPoint(point: WorldPoint): void {
    const key = this.getCellKey(point, 0, 0);
    const points = this.cells.get(key) ?? [];
    points.push(point);
    this.cells.set(key, points);
  }

  /** radius must not exceed cellSize. */
  hasPointWithin(center: WorldPoint, radius: number): boolean {
    const isWithinRadius = ({ worldX, worldY }: WorldPoint): boolean =>
      Math.hypot(worldX - center.worldX, worldY - center.worldY) < radius;
    return CELL_OFFSETS.some(columnOffset =>
      CELL_OFFSETS.some(rowOffset =>
        this.cells.get(this.getCellKey(center, columnOffset, rowOffset))?.some(isWithinRadius),
      ),
    );
  }

  private getCellKey(point: WorldPoint, columnOffset: number, rowOffset: number): string {
    return getTileKey(
      Math.floor(point.worldX / this.cellSize) + columnOffset,
      Math.floor(point.worldY / this.cellSize) + rowOffset,
    );
  }
}
