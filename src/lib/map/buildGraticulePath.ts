import { MAX_LATITUDE_DEG, projectToWorld, unprojectFromWorld } from './mercator';
import type { WorldFrame } from './projection';
import type { Rectangle } from './screenGeometry';

const MAX_STEP_DEG = 30;
const STEPS_DEG = [2 / 60, 5 / 60, 10 / 60, 30 / 60, 1, 2, 5, 10];
const MIN_SPACING_PT = 80;

function listMultiples(step: number, min: number, max: number): number[] {
  const multiples: number[] = [];
  for (let index = Math.ceil(min / step); index * step <= max; index++) {
    multiples.push(index * step);
  }
  return multiples;
}

/** Returns the meridians and parallels inside bounds as SVG path data in view coordinates. */
export function buildGraticulePath(
  { originX, originY, worldSizePt }: WorldFrame,
  { x, y, width, height }: Rectangle,
): string {
  const ptPerDeg = worldSizePt / 360;
  const stepDeg = STEPS_DEG.find(step => step * ptPerDeg >= MIN_SPACING_PT) ?? MAX_STEP_DEG;
  const getLatitudeDeg = (viewY: number): number =>
    unprojectFromWorld({ worldX: 0, worldY: (viewY - originY) / worldSizePt }).latitudeDeg;

  // Every step divides 180°, so the meridians can be counted from the west edge of the world.
  const meridians = listMultiples(stepDeg * ptPerDeg, x - originX, x + width - originX).map(
    offsetX => `M${(originX + offsetX).toFixed(1)} ${y}v${height}`,
  );
  const parallels = listMultiples(stepDeg, getLatitudeDeg(y + height), getLatitudeDeg(y))
    .filter(latitudeDeg => Math.abs(latitudeDeg) < MAX_LATITUDE_DEG)
    .map(latitudeDeg => {
      const { worldY } = projectToWorld({ latitudeDeg, longitudeDeg: 0 });
      return `M${x} ${(originY + worldY * worldSizePt).toFixed(1)}h${width}`;
    });
  return [...meridians, ...parallels].join('');
}
