import type { LegDraft } from '../records/leg';
import type { Coordinates } from './coordinates';

export const LEG_ENDS = ['from', 'to'] as const;
export type LegEnd = (typeof LEG_ENDS)[number];

export const LEG_END_LABELS: Record<LegEnd, string> = { from: 'Departure', to: 'Destination' };

export interface LegPoint extends Coordinates {
  name?: string;
}

export type LegPoints = Record<LegEnd, LegPoint | null>;

type PointFields = Pick<LegDraft, `${LegEnd}${'Lat' | 'Lon' | 'Name'}`>;

function createPoint(latitudeDeg?: number, longitudeDeg?: number, name?: string): LegPoint | null {
  return latitudeDeg === undefined || longitudeDeg === undefined
    ? null
    : { latitudeDeg, longitudeDeg, name };
}

export function getLegPoints(leg: PointFields): LegPoints {
  return {
    from: createPoint(leg.fromLat, leg.fromLon, leg.fromName),
    to: createPoint(leg.toLat, leg.toLon, leg.toName),
  };
}

/** The inverse of getLegPoints. The fields of a missing point or name are undefined. */
export function getPointFields({ from, to }: LegPoints): PointFields {
  return {
    fromLat: from?.latitudeDeg,
    fromLon: from?.longitudeDeg,
    fromName: from?.name,
    toLat: to?.latitudeDeg,
    toLon: to?.longitudeDeg,
    toName: to?.name,
  };
}

/** Returns the end that a tap on the map sets, or undefined when both are set. */
export function getNextLegEnd(points: LegPoints): LegEnd | undefined {
  return LEG_ENDS.find(end => points[end] === null);
}
