import { compact } from 'es-toolkit';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import { formatAltitude, formatWeight } from '../units/format';
import { positionCallout, type Callout } from './callout';
import { projectConditions, type CeilingRegion } from './ceilingGeometry';
import { getCrosshairLines } from './crosshair';
import type { Box, Point } from './geometry';
import type { Plot } from './plot';
import { estimateTextSize } from './positionLabels';
import { positionOptionalLabels } from './positionOptionalLabels';

export const REGION_LABEL_FONT_SIZE = 12;
const LABEL_INSET = { x: 4, y: 12 };
const LABEL_ROW_HEIGHT = 16;
/** In samples, which are 1 °C apart. */
const COLLISION_STRIDE = 10;

export type RegionLabelKind = 'hover' | 'limit' | 'outOfChart';

/** The part of the OGE ceiling graph that follows the sliders. */
interface CeilingOverlay {
  crosshair: Point;
  /** Its anchor is the ceiling. Null when the evaluation has no ceiling. */
  callout: Callout | null;
  labels: { kind: RegionLabelKind; text: string; center: Point }[];
}

interface CeilingOverlayInputs {
  plot: Plot;
  evaluation: FlightEvaluation;
  hoverRegion: CeilingRegion;
  outOfChartRegion: CeilingRegion;
}

/** Keeps every tenth point and the last, so that a collision test has few segments. */
function downsampleEdge({ polylines }: CeilingRegion): Point[][] {
  return polylines.map(points =>
    points.filter((_point, index) => index % COLLISION_STRIDE === 0 || index === points.length - 1),
  );
}

function getCenterOffset(text: string): number {
  return LABEL_INSET.x + estimateTextSize(text, REGION_LABEL_FONT_SIZE).width / 2;
}

/**
 * The bottom left corner is in the hover region unless the limit curve passes below it, which a
 * collision test alone does not detect.
 */
function requestHoverLabel(area: Box, limitPoints: Point[]) {
  const text = 'Can hover OGE';
  const x = area.left + getCenterOffset(text);
  const centers = [1, 2, 0, 3]
    .map(rowIndex => ({ x, y: area.bottom - LABEL_INSET.y - rowIndex * LABEL_ROW_HEIGHT }))
    .filter(({ y }) => !limitPoints.some(point => point.x <= x && point.y >= y));
  return { kind: 'hover' as const, text, centers };
}

/** The curve descends to the right, so a label that starts just above it stays clear of it. */
function requestLimitLabel(text: string, limitPoints: Point[]) {
  const offsetX = getCenterOffset(text);
  const centers = [
    ...limitPoints.map(({ x, y }) => ({ x: x + offsetX, y: y - LABEL_ROW_HEIGHT / 2 })),
    ...limitPoints.map(({ x, y }) => ({ x: x - offsetX, y: y + LABEL_ROW_HEIGHT / 2 })),
  ];
  return { kind: 'limit' as const, text, centers };
}

function requestOutOfChartLabel(area: Box) {
  const text = 'Out of chart';
  const centers = [0, 1, 2].map(rowIndex => ({
    x: area.right - getCenterOffset(text),
    y: area.top + LABEL_INSET.y + rowIndex * LABEL_ROW_HEIGHT,
  }));
  return { kind: 'outOfChart' as const, text, centers };
}

function createCeilingCallout(
  plot: Plot,
  { flight, performance }: FlightEvaluation,
  polylines: Point[][],
): Callout | null {
  const ceiling = performance.results.ogeCeilingFt;
  if (ceiling.kind === 'outOfChart' || ceiling.kind === 'noHover') {
    return null;
  }
  return positionCallout(
    `${ceiling.kind === 'lowerBound' ? 'At least' : 'Ceiling'} ${formatAltitude(ceiling.value)}`,
    projectConditions(plot, { oatC: flight.oatC, pressureAltitudeFt: ceiling.value }),
    { bounds: plot.area, polylines },
  );
}

export function createCeilingOverlay({
  plot,
  evaluation,
  hoverRegion,
  outOfChartRegion,
}: CeilingOverlayInputs): CeilingOverlay {
  const { helicopter, flight, performance } = evaluation;
  const crosshair = projectConditions(plot, flight);
  const limitPolylines = downsampleEdge(hoverRegion);
  const polylines = [
    ...getCrosshairLines(plot.area, crosshair),
    ...limitPolylines,
    ...downsampleEdge(outOfChartRegion),
  ];
  const callout = createCeilingCallout(plot, evaluation, polylines);

  const limitPoints = limitPolylines.flat();
  const weight = formatWeight(performance.hoverPointWeightKg, helicopter.units);
  const labelRequests = compact([
    hoverRegion.fillPath !== '' && requestHoverLabel(plot.area, limitPoints),
    requestOutOfChartLabel(plot.area),
    requestLimitLabel(`Limit at ${weight}`, limitPoints),
  ]);
  const labels = positionOptionalLabels(labelRequests, {
    fontSize: REGION_LABEL_FONT_SIZE,
    bounds: plot.area,
    polylines,
    reservedBoxes: callout ? [callout.box] : [],
  });
  return { crosshair, callout, labels };
}
