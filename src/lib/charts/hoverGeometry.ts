import { PERFORMANCE_TABLES, type PerformanceTable } from '../aircraft/performanceTables';
import type { HoverWeights } from '../flight/evaluateHover';
import { sampleChartBoundary } from '../performance/ceilingCurve';
import { sampleHoverCurve, sampleHoverPath, type HoverSample } from '../performance/hoverCurve';
import type { Units } from '../records/fieldSchemas';
import type { HoverLimitType } from '../records/flight';
import type { AirIntake } from '../records/helicopter';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatSignedNumber } from '../units/format';
import { createAltitudePlot } from './altitudePlot';
import type { Point, Size } from './geometry';
import { createLinePath, projectPoint, type Plot } from './plot';

/** Every curve ends above this weight. */
const MIN_AXIS_WEIGHT_KG = 1380;
const AXIS_PADDING_KG = 40;
/** Label positions along a curve, best first. Neighbouring curves alternate between the two lists. */
const LABEL_FRACTIONS = {
  even: [0.78, 0.66, 0.9, 0.54, 0.42, 0.3, 0.18],
  odd: [0.9, 0.66, 0.54, 0.78, 0.42, 0.3, 0.18],
};

export interface CurvePosition extends Point {
  /** The curve's direction at this point, clockwise from the x axis. */
  angleDeg: number;
}

interface HoverChartInputs extends HoverWeights {
  airIntake: AirIntake;
  limitType: HoverLimitType;
  units: Units;
}

/** The part of the hover chart that does not depend on the sliders, in screen coordinates. */
export interface HoverGeometry {
  plot: Plot;
  table: PerformanceTable;
  units: Units;
  /** A curve per 10 °C. */
  curvesPath: string;
  /** Joins the upper ends of the curves, where the chart ends. */
  boundaryPath: string;
  curveLabelRequests: { text: string; centers: CurvePosition[] }[];
  weightLine: Point[];
  grossLimitLine: Point[];
}

type HoverProjection = Pick<HoverGeometry, 'plot' | 'units'>;

export function projectWeight(
  { plot, units }: HoverProjection,
  { weightKg, pressureAltitudeFt }: Omit<HoverSample, 'oatC'>,
): Point {
  return projectPoint(plot, weightKg / DISPLAY_UNITS[units].weight.factor, pressureAltitudeFt);
}

function createVerticalLine(projection: HoverProjection, weightKg: number): Point[] {
  return projection.plot.yScale
    .domain()
    .map(pressureAltitudeFt => projectWeight(projection, { weightKg, pressureAltitudeFt }));
}

/** points runs from right to left, against the direction of text. */
function listLabelPositions(points: Point[], curveIndex: number): CurvePosition[] {
  return LABEL_FRACTIONS[curveIndex % 2 === 0 ? 'even' : 'odd'].flatMap(fraction => {
    const [right, left] = points.slice(Math.floor(fraction * (points.length - 1)));
    return right && left
      ? [{ ...right, angleDeg: (Math.atan2(right.y - left.y, right.x - left.x) * 180) / Math.PI }]
      : [];
  });
}

/** The weight axis covers the flight's weight, so that one beyond the chart stays visible. */
export function createHoverGeometry(
  { airIntake, limitType, units, weightKg, maxGrossWeightKg }: HoverChartInputs,
  size: Size,
): HoverGeometry {
  const table = PERFORMANCE_TABLES[airIntake][limitType];
  const { factor } = DISPLAY_UNITS[units].weight;
  const minWeightKg = Math.min(MIN_AXIS_WEIGHT_KG, weightKg) - AXIS_PADDING_KG;
  const maxWeightKg = Math.max(table.maxValue ?? 0, maxGrossWeightKg, weightKg) + AXIS_PADDING_KG;
  const plot = createAltitudePlot(size, [minWeightKg / factor, maxWeightKg / factor], 0);
  const projection = { plot, units };
  const projectSample = (sample: HoverSample) => projectWeight(projection, sample);

  const curves = (table.axes[1] ?? [])
    .map(oatC => ({ oatC, points: sampleHoverCurve(table, oatC).map(projectSample) }))
    .filter(curve => curve.points.length > 1);
  const boundary = sampleHoverPath(table, sampleChartBoundary(airIntake).reverse()).map(
    projectSample,
  );
  return {
    plot,
    table,
    units,
    curvesPath: curves.map(curve => createLinePath(curve.points)).join(''),
    boundaryPath: createLinePath(boundary),
    curveLabelRequests: curves.map(({ oatC, points }, curveIndex) => ({
      text: formatSignedNumber(oatC),
      centers: listLabelPositions(points, curveIndex),
    })),
    weightLine: createVerticalLine(projection, weightKg),
    grossLimitLine: createVerticalLine(projection, maxGrossWeightKg),
  };
}

/** Returns the curve of the flight's OAT, interpolated between the manual's curves. */
export function createOatCurvePath(geometry: HoverGeometry, oatC: number): string {
  return createLinePath(
    sampleHoverCurve(geometry.table, oatC).map(sample => projectWeight(geometry, sample)),
  );
}
