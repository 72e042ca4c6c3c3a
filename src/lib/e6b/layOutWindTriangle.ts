import type { Point, Size } from '../charts/geometry';
import type { LegResult } from '../records/leg';
import { convertDegreesToRadians } from './angles';

const PADDING_PT = 14;

/** The air vector runs from start to airEnd, the wind on to groundEnd, the ground vector direct. */
export interface WindTriangleLayout {
  start: Point;
  airEnd: Point;
  groundEnd: Point;
}

function createVector(bearingDeg: number, speedKt: number): Point {
  const bearingRad = convertDegreesToRadians(bearingDeg);
  return { x: speedKt * Math.sin(bearingRad), y: -speedKt * Math.cos(bearingRad) };
}

/** Returns the triangle to scale, with true north up, centred in size. */
export function layOutWindTriangle(
  results: Pick<LegResult, 'trueHeadingDeg' | 'trueTrackDeg' | 'groundSpeedKt'>,
  tasKt: number,
  { width, height }: Size,
): WindTriangleLayout {
  const air = createVector(results.trueHeadingDeg, tasKt);
  const ground = createVector(results.trueTrackDeg, results.groundSpeedKt);
  const [minX, maxX] = [Math.min(0, air.x, ground.x), Math.max(0, air.x, ground.x)];
  const [minY, maxY] = [Math.min(0, air.y, ground.y), Math.max(0, air.y, ground.y)];
  const ptPerKt = Math.min(
    (width - 2 * PADDING_PT) / (maxX - minX),
    (height - 2 * PADDING_PT) / (maxY - minY),
  );
  const projectVector = ({ x, y }: Point): Point => ({
    x: width / 2 + (x - (minX + maxX) / 2) * ptPerKt,
    y: height / 2 + (y - (minY + maxY) / 2) * ptPerKt,
  });
  return {
    start: projectVector({ x: 0, y: 0 }),
    airEnd: projectVector(air),
    groundEnd: projectVector(ground),
  };
}
