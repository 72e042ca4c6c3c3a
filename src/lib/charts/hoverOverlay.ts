import { compact } from 'es-toolkit';
import type { HoverResult } from '../flight/evaluateHover';
import type { Conditions } from '../performance/atmosphere';
import { getChartConditions } from '../performance/readChart';
import { formatWeight } from '../units/format';
import { positionCallout, type Callout } from './callout';
import type { Point } from './geometry';
import { projectWeight, type CurvePosition, type HoverGeometry } from './hoverGeometry';
import { positionOptionalLabels } from './positionOptionalLabels';

/** Larger than the drawn size, because a label is tested level and drawn along its curve. */
const COLLISION_FONT_SIZE = 14;

interface HoverTrace {
  /** From the altitude axis across to the OAT curve, then down to the weight axis. */
  points: Point[];
  corner: Point;
  /** Its anchor is the chart weight on the weight axis. */
  callout: Callout;
}

/** The part of the hover chart that follows the sliders. */
interface HoverOverlay {
  /** Null out of chart. */
  trace: HoverTrace | null;
  curveLabels: { text: string; center: CurvePosition }[];
}

/** A lower bound is traced to the end of the weight axis. */
function createTrace(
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
  const callout = positionCallout(`${bound}${formatWeight(weightKg, units, 'down')}`, end, {
    bounds: plot.area,
    polylines: [points, weightLine, grossLimitLine],
  });
  return { points, corner, callout };
}

export function createHoverOverlay(
  geometry: HoverGeometry,
  hover: HoverResult,
  conditions: Conditions,
): HoverOverlay {
  const trace = createTrace(geometry, hover, conditions);
  const curveLabels = positionOptionalLabels(geometry.curveLabelRequests, {
    fontSize: COLLISION_FONT_SIZE,
    bounds: geometry.plot.area,
    polylines: compact([geometry.weightLine, geometry.grossLimitLine, trace?.points]),
    reservedBoxes: compact([trace?.callout.box]),
  });
  return { trace, curveLabels };
}
