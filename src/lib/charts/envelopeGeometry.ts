import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatNumber, formatWeight } from '../units/format';
import {
  FUEL_STATE_LABELS,
  type EnvelopeChartData,
  type EnvelopeSeries,
  type FuelState,
} from './envelopeChartData';
import { createBox, doesSegmentCrossBox, type Box, type Point, type Size } from './geometry';
import {
  createLinePath,
  createPlot,
  createPolygonPath,
  createTicks,
  projectPoint,
  type Domain,
  type Plot,
  type Tick,
} from './plot';
import {
  estimateTextSize,
  positionLabels,
  type LabelPosition,
  type LabelRequest,
} from './positionLabels';

export const MARKER_RADII = { takeoff: 5, landing: 4.5, zeroFuel: 2 };
export const POINT_LABEL_FONT_SIZE = 12;
const MARGIN = { left: 38, top: 6, right: 4, bottom: 20 };
const MIN_TICK_SPACING = { x: 44, y: 22 };
/** The share of an axis's span that is added beyond the outermost point. */
const AXIS_PADDING = { side: 0.14, top: 0.16, bottom: 0.04 };
const MARKER_SIZE: Size = { width: 8, height: 8 };
const LIMIT_LABEL_OFFSET = 10;
/** A landing marker closer than this to the take-off marker is hidden by it, and has no label. */
const MIN_MARKER_DISTANCE = 2;

export interface EnvelopeMarker extends Point {
  fuelState: FuelState;
  isInside: boolean;
}

export interface SeriesGeometry {
  kind: EnvelopeSeries['kind'];
  outline: Point[];
  outlinePath: string;
  /** From take-off to landing. */
  burnPath: string;
  /** From landing to zero fuel. */
  reservePath: string;
  markers: EnvelopeMarker[];
  limitLabel: { text: string; center: Point };
}

interface LimitLine {
  points: Point[];
  label: SeriesGeometry['limitLabel'];
}

type MarkerLabel = LabelRequest & { anchor: EnvelopeMarker };
type PositionedLabel = MarkerLabel & LabelPosition;

/** The CG envelope graph in screen coordinates, for both the screen and the PDF. */
export interface EnvelopeGeometry {
  plot: Plot;
  xTicks: Tick[];
  yTicks: Tick[];
  series: SeriesGeometry[];
  ogeLimit: LimitLine | null;
  markerLabels: PositionedLabel[];
}

function getPaddedDomain(values: number[], lowerPadding: number, upperPadding: number): Domain {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return [min - (max - min) * lowerPadding, max + (max - min) * upperPadding];
}

/**
 * Puts the label along the envelope's top edge, at the end that is further from takeoffMarker. That
 * of the released envelope goes below the edge, since the external envelope's sides pass above it.
 */
function getLimitLabelCenter(
  text: string,
  { kind, outline }: Pick<SeriesGeometry, 'kind' | 'outline'>,
  takeoffMarker: Point | undefined,
): Point {
  const top = Math.min(...outline.map(point => point.y));
  const topEdgeXs = outline.filter(point => point.y === top).map(point => point.x);
  const [left, right] = [Math.min(...topEdgeXs), Math.max(...topEdgeXs)];
  const middle = (left + right) / 2;
  const offset = Math.max(
    0,
    (right - left - estimateTextSize(text, POINT_LABEL_FONT_SIZE).width) / 2,
  );
  const isTakeoffAft = takeoffMarker !== undefined && takeoffMarker.x > middle;
  return {
    x: isTakeoffAft ? middle - offset : middle + offset,
    y: kind === 'released' ? top + LIMIT_LABEL_OFFSET : top - LIMIT_LABEL_OFFSET,
  };
}

/** The label sits at the left end, forward of both envelopes. */
function createOgeLimitLine(
  { ogeLimitKg, units }: EnvelopeChartData,
  { area, yScale }: Plot,
): LimitLine | null {
  if (ogeLimitKg === undefined) {
    return null;
  }
  const y = Math.min(yScale(ogeLimitKg / DISPLAY_UNITS[units].weight.factor), area.bottom);
  const text = 'OGE limit';
  const { width } = estimateTextSize(text, POINT_LABEL_FONT_SIZE);
  return {
    points: [
      { x: area.left, y },
      { x: area.right, y },
    ],
    label: { text, center: { x: area.left + width / 2, y: y - LIMIT_LABEL_OFFSET } },
  };
}

function getLabelBox({ text, center }: { text: string; center: Point }): Box {
  return createBox(center, estimateTextSize(text, POINT_LABEL_FONT_SIZE));
}

function listMarkerLabels({ kind, markers }: SeriesGeometry): MarkerLabel[] {
  if (kind !== 'internal') {
    return markers
      .slice(0, 1)
      .map(anchor => ({ anchor, text: kind === 'attached' ? 'Attached' : 'Released' }));
  }
  return markers
    .filter((marker, index) => {
      const previous = markers[index - 1];
      return (
        !previous || Math.hypot(marker.x - previous.x, marker.y - previous.y) >= MIN_MARKER_DISTANCE
      );
    })
    .map(anchor => ({ anchor, text: FUEL_STATE_LABELS[anchor.fuelState] }));
}

/** Returns whether the leader of label passes through another label or that label's marker. */
function isLeaderObstructed(label: PositionedLabel, labels: PositionedLabel[]): boolean {
  const { anchor, leaderEnd } = label;
  const otherBoxes = labels
    .filter(other => other !== label)
    .flatMap(other => [getLabelBox(other), createBox(other.anchor, MARKER_SIZE)]);
  return leaderEnd !== null && otherBoxes.some(box => doesSegmentCrossBox(anchor, leaderEnd, box));
}

/** The zero-fuel label is left out where it would seem to belong to another marker. */
function positionMarkerLabels(
  series: SeriesGeometry[],
  ogeLimit: LimitLine | null,
  plot: Plot,
): PositionedLabel[] {
  const labels = positionLabels(series.flatMap(listMarkerLabels), {
    fontSize: POINT_LABEL_FONT_SIZE,
    bounds: plot.area,
    polylines: series
      .flatMap(({ outline, markers }) => [[...outline, ...outline.slice(0, 1)], markers])
      .concat([ogeLimit?.points ?? []]),
    reservedBoxes: series.map(({ limitLabel }) => getLabelBox(limitLabel)),
  });
  return labels.filter(
    label => label.anchor.fuelState !== 'zeroFuel' || !isLeaderObstructed(label, labels),
  );
}

/** The axes cover every vertex and point, so that a point far outside stays visible. */
export function createEnvelopeGeometry(data: EnvelopeChartData, size: Size): EnvelopeGeometry {
  const { arm, weight } = DISPLAY_UNITS[data.units];
  const allPoints = data.series.flatMap(({ vertices, points }) => [...vertices, ...points]);
  const plot = createPlot({
    size,
    margin: MARGIN,
    xDomain: getPaddedDomain(
      allPoints.map(point => point.armM / arm.factor),
      AXIS_PADDING.side,
      AXIS_PADDING.side,
    ),
    yDomain: getPaddedDomain(
      allPoints.map(point => point.weightKg / weight.factor),
      AXIS_PADDING.bottom,
      AXIS_PADDING.top,
    ),
  });
  const projectVertex = ({ armM, weightKg }: EnvelopeSeries['vertices'][number]) =>
    projectPoint(plot, armM / arm.factor, weightKg / weight.factor);

  const series = data.series.map(({ kind, vertices, points, maxWeightKg }): SeriesGeometry => {
    const outline = vertices.map(projectVertex);
    const markers = points.map(point => ({
      ...projectVertex(point),
      fuelState: point.fuelState,
      isInside: point.isInside,
    }));
    const text = `Max ${formatWeight(maxWeightKg, data.units)}`;
    return {
      kind,
      outline,
      outlinePath: createPolygonPath(outline),
      burnPath: createLinePath(markers.slice(0, 2)),
      reservePath: createLinePath(markers.slice(1)),
      markers,
      limitLabel: { text, center: getLimitLabelCenter(text, { kind, outline }, markers[0]) },
    };
  });

  const ogeLimit = createOgeLimitLine(data, plot);
  const armDecimalCount = data.units === 'metric' ? 2 : 0;
  return {
    plot,
    xTicks: createTicks(
      plot.xScale,
      MIN_TICK_SPACING.x,
      value => `${formatNumber(value, armDecimalCount)} ${arm.symbol}`,
    ),
    yTicks: createTicks(plot.yScale, MIN_TICK_SPACING.y, value => formatNumber(value)),
    series,
    ogeLimit,
    markerLabels: positionMarkerLabels(series, ogeLimit, plot),
  };
}
