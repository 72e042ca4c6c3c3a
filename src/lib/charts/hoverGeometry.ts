import { PERFORMANCE_TABLES, type PerformanceTable } from '../aircraft/performanceTables';
import type { HoverResult, HoverWeights } from '../flight/evaluateHover';
import type { Conditions } from '../performance/atmosphere';
import { sampleChartBoundary } from '../performance/ceilingCurve';
import { sampleHoverCurve, sampleHoverPath, type HoverSample } from '../performance/hoverCurve';
import { getChartConditions } from '../performance/readChart';
import type { Units } from '../records/fieldSchemas';
import type { HoverLimitType } from '../records/flight';
import type { AirIntake } from '../records/helicopter';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatSignedNumber, formatWeight } from '../units/format';
import { createAltitudePlot } from './altitudePlot';
import { positionCallout, type Callout } from './callout';
import type { Point, Size } from './geometry';
import { createLinePath, projectPoint, type Plot } from './plot';
import { downsamplePolyline, positionOptionalLabels } from './positionOptionalLabels';

export const CURVE_LABEL_FONT_SIZE = 11;
/** Leaves room for labels beside the curves, which end above 1,400 kg. */
const MIN_AXIS_WEIGHT_KG = 1300;
const AXIS_PADDING_KG = 40;
/** From the upper end of a curve, in order of preference: left, above and right. */
const CURVE_LABEL_OFFSETS: Point[] = [
  { x: -14, y: 0 },
  { x: -14, y: 5 },
  { x: -14, y: 9 },
  { x: -8, y: -8 },
  { x: 10, y: -8 },
  { x: 18, y: -2 },
  { x: -30, y: 0 },
];
/** In samples, which are 100 ft apart. */
const COLLISION_STRIDE = 20;

export interface HoverChartInputs extends HoverWeights {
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
  curveLabels: { text: string; center: Point }[];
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

function requestCurveLabel(oatC: number, points: Point[]) {
  const centers = points
    .slice(-1)
    .flatMap(end => CURVE_LABEL_OFFSETS.map(({ x, y }) => ({ x: end.x + x, y: end.y + y })));
  return { text: formatSignedNumber(oatC), centers };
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
    .filter(curve => curve.points.length > 1)
    .reverse();
  const boundary = sampleHoverPath(table, sampleChartBoundary(airIntake).reverse()).map(
    projectSample,
  );
  const weightLine = createVerticalLine(projection, weightKg);
  const grossLimitLine = createVerticalLine(projection, maxGrossWeightKg);
  return {
    plot,
    table,
    units,
    curvesPath: curves.map(curve => createLinePath(curve.points)).join(''),
    boundaryPath: createLinePath(boundary),
    curveLabels: positionOptionalLabels(
      curves.map(({ oatC, points }) => requestCurveLabel(oatC, points)),
      {
        fontSize: CURVE_LABEL_FONT_SIZE - 2,
        bounds: plot.area,
        polylines: [
          weightLine,
          grossLimitLine,
          boundary,
          ...curves.map(curve => downsamplePolyline(curve.points, COLLISION_STRIDE)),
        ],
      },
    ),
    weightLine,
    grossLimitLine,
  };
}

/** Returns the curve of the flight's OAT, interpolated between the manual's curves. */
export function createOatCurvePath(geometry: HoverGeometry, oatC: number): string {
  return createLinePath(
    sampleHoverCurve(geometry.table, oatC).map(sample => projectWeight(geometry, sample)),
  );
}

interface HoverTrace {
  /** From the altitude axis across to the OAT curve, then down to the weight axis. */
  points: Point[];
  corner: Point;
  /** Its anchor is the chart weight on the weight axis. */
  callout: Callout;
}

/** Returns null out of chart. A lower bound is traced to the end of the weight axis. */
export function createHoverTrace(
  geometry: HoverGeometry,
  hover: HoverResult,
  conditions: Conditions,
): HoverTrace | null {
  if (hover.kind === 'outOfChart') {
    return null;
  }
  const { plot, table, units, weightLine, grossLimitLine } = geometry;
  const weightKg = Math.min(hover.chartWeight.value, table.maxValue ?? Infinity);
  const corner = projectWeight(geometry, { ...getChartConditions(conditions), weightKg });
  const end = { x: corner.x, y: plot.area.bottom };
  const points = [{ x: plot.area.left, y: corner.y }, corner, end];
  const bound = hover.chartWeight.kind === 'lowerBound' ? '≥' : '';
  const callout = positionCallout(`Chart ${bound}${formatWeight(weightKg, units, 'down')}`, end, {
    bounds: plot.area,
    polylines: [points, weightLine, grossLimitLine],
  });
  return { points, corner, callout };
}
