import { area } from 'd3-shape';
import type { Conditions } from '../performance/atmosphere';
import {
  sampleCeilingCurve,
  sampleChartBoundary,
  type CeilingSample,
} from '../performance/ceilingCurve';
import { snapConditions } from '../performance/snapConditions';
import type { AirIntake } from '../records/helicopter';
import { OAT_RANGE_C, PRESSURE_ALTITUDE_RANGE_FT } from '../records/ranges';
import { createAltitudePlot } from './altitudePlot';
import type { Point, Size } from './geometry';
import { projectPoint, type Plot } from './plot';

/** A shaded part of the OGE ceiling graph, in screen coordinates. */
export interface CeilingRegion {
  fillPath: string;
  /** The drawn parts of the region's edge. */
  polylines: Point[][];
}

/** Returns a plot of pressure altitude against OAT. */
export function createCeilingPlot(size: Size): Plot {
  return createAltitudePlot(
    size,
    [OAT_RANGE_C.min, OAT_RANGE_C.max],
    PRESSURE_ALTITUDE_RANGE_FT.min,
  );
}

export function projectConditions(plot: Plot, { oatC, pressureAltitudeFt }: Conditions): Point {
  return projectPoint(plot, oatC, pressureAltitudeFt);
}

/** Returns the slider values nearest to point. */
export function getConditionsAt({ xScale, yScale }: Plot, { x, y }: Point): Conditions {
  return snapConditions(
    { oatC: xScale.invert(x), pressureAltitudeFt: yScale.invert(y) },
    'nearest',
  );
}

function createFillPath(plot: Plot, edge: Conditions[], baselineY: number): string {
  const generateArea = area<Conditions>(
    ({ oatC }) => plot.xScale(oatC),
    baselineY,
    ({ pressureAltitudeFt }) => plot.yScale(pressureAltitudeFt),
  );
  return generateArea(edge) ?? '';
}

export function createOutOfChartRegion(plot: Plot, airIntake: AirIntake): CeilingRegion {
  const boundary = sampleChartBoundary(airIntake);
  return {
    fillPath: createFillPath(plot, boundary, plot.area.top),
    polylines: [boundary.map(conditions => projectConditions(plot, conditions))],
  };
}

/** A lower bound lies on the chart's boundary, not on the limit, so it interrupts the curve. */
function createLimitPolylines(plot: Plot, samples: CeilingSample[]): Point[][] {
  const polylines: Point[][] = [[]];
  for (const sample of samples) {
    if (sample.isLowerBound) {
      polylines.push([]);
    } else {
      polylines.at(-1)?.push(projectConditions(plot, sample));
    }
  }
  return polylines.filter(polyline => polyline.length > 0);
}

/** Returns the conditions in which the OGE chart weight is at least requiredChartWeightKg. */
export function createHoverRegion(
  plot: Plot,
  airIntake: AirIntake,
  requiredChartWeightKg: number,
): CeilingRegion {
  const samples = sampleCeilingCurve(airIntake, requiredChartWeightKg);
  return {
    fillPath: createFillPath(plot, samples, plot.area.bottom),
    polylines: createLimitPolylines(plot, samples),
  };
}
