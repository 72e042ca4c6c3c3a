import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { curveLinearClosed, line } from 'd3-shape';
import type { Box, Point, Size } from './geometry';

export type Scale = ScaleLinear<number, number>;
export type Domain = [min: number, max: number];

export interface Plot {
  size: Size;
  /** The part of size inside the margins. */
  area: Box;
  xScale: Scale;
  yScale: Scale;
}

export interface Tick {
  position: number;
  label: string;
}

interface PlotOptions {
  size: Size;
  margin: Record<keyof Box, number>;
  xDomain: Domain;
  yDomain: Domain;
}

export function createPlot({ size, margin, xDomain, yDomain }: PlotOptions): Plot {
  const area = {
    left: margin.left,
    top: margin.top,
    right: size.width - margin.right,
    bottom: size.height - margin.bottom,
  };
  return {
    size,
    area,
    xScale: scaleLinear(xDomain, [area.left, area.right]),
    yScale: scaleLinear(yDomain, [area.bottom, area.top]),
  };
}

export function projectPoint({ xScale, yScale }: Plot, xValue: number, yValue: number): Point {
  return { x: xScale(xValue), y: yScale(yValue) };
}

/** Returns ticks at round values, at least minSpacing points apart. */
export function createTicks(
  scale: Scale,
  minSpacing: number,
  formatLabel: (value: number) => string,
): Tick[] {
  const [rangeStart = 0, rangeEnd = 0] = scale.range();
  const values = scale.ticks(Math.max(2, Math.abs(rangeEnd - rangeStart) / minSpacing));
  const [firstValue = 0, secondValue = firstValue] = values;
  const isTooDense = Math.abs(scale(secondValue) - scale(firstValue)) < minSpacing;
  return values
    .filter(value => !isTooDense || Math.round(value / (secondValue - firstValue)) % 2 === 0)
    .map(value => ({ position: scale(value), label: formatLabel(value) }));
}

const createGenerator = () =>
  line<Point>(
    point => point.x,
    point => point.y,
  );
const generateLine = createGenerator();
const generatePolygon = createGenerator().curve(curveLinearClosed);

export function createLinePath(points: Point[]): string {
  return generateLine(points) ?? '';
}

export function createPolygonPath(points: Point[]): string {
  return generatePolygon(points) ?? '';
}
