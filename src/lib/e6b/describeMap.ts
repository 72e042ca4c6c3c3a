import type { LegResult } from '../records/leg';
import { formatBearing } from '../units/format';
import { formatCoordinates } from './formatCoordinates';
import { LEG_END_LABELS, LEG_ENDS, type LegEnd, type LegPoint, type LegPoints } from './legPoints';

/** Returns "Departure, ENBR". */
export function describeLegPoint(end: LegEnd, point: LegPoint | null): string {
  const description = point ? (point.name ?? formatCoordinates(point)) : 'not set';
  return `${LEG_END_LABELS[end]}, ${description}`;
}

/** Returns the map in words, for screen readers. */
export function describeMap(points: LegPoints, results: LegResult | null): string {
  const ends = LEG_ENDS.map(end => describeLegPoint(end, points[end]));
  const heading = results ? [`Heading ${formatBearing(results.magHeadingDeg)} magnetic`] : [];
  return ['Map', ...ends, ...heading].join('. ');
}
