import type { Coordinates } from '../e6b/coordinates';
import { formatCoordinates } from '../e6b/formatCoordinates';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import { describeUnsolvedLeg, getLegVariationDeg } from '../flight/evaluateLeg';
import type { Units } from '../records/fieldSchemas';
import type { Leg, LegResult } from '../records/leg';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatBearing } from '../units/format';
import type { Entry, Measurement } from './manifest';
import {
  createFixedUnit,
  createMeasurement,
  createSignedMeasurement,
  FEET,
  MINUTES,
} from './measurement';

const KNOTS = createFixedUnit('kt');
const NAUTICAL_MILES = createFixedUnit('NM', 1);
const DEGREES = createFixedUnit('°');
const VARIATION_DEGREES = createFixedUnit('°', 1);

function createBearing(bearingDeg: number, unit: '°T' | '°M'): Measurement {
  const text = formatBearing(bearingDeg).replace('°', '');
  return { value: Number(text), text, unit };
}

function createVariation(variationDeg: number): Measurement {
  const magnitude = createMeasurement(Math.abs(variationDeg), VARIATION_DEGREES);
  return { ...magnitude, unit: variationDeg < 0 ? '°W' : '°E' };
}

function createPointEntry(label: string, coordinates: Coordinates, name?: string): Entry {
  const position = formatCoordinates(coordinates);
  return name ? { label, content: name, note: position } : { label, content: position };
}

function createInputEntries(leg: Leg, date: string): Entry[] {
  const variationDeg = getLegVariationDeg(leg, date);
  return [
    createPointEntry('From', { latitudeDeg: leg.fromLat, longitudeDeg: leg.fromLon }, leg.fromName),
    createPointEntry('To', { latitudeDeg: leg.toLat, longitudeDeg: leg.toLon }, leg.toName),
    { label: 'Cruise altitude', content: createMeasurement(leg.cruiseAltitudeFt, FEET) },
    { label: 'TAS', content: createMeasurement(leg.tasKt, KNOTS) },
    { label: 'Wind from', content: createBearing(leg.windFromDeg, '°T') },
    { label: 'Wind speed', content: createMeasurement(leg.windKt, KNOTS) },
    {
      label: 'Variation',
      content: variationDeg === null ? 'Not entered' : createVariation(variationDeg),
    },
  ];
}

function createResultEntries(results: LegResult, units: Units): Entry[] {
  return [
    { label: 'Distance', content: createMeasurement(results.distanceNm, NAUTICAL_MILES) },
    { label: 'True track', content: createBearing(results.trueTrackDeg, '°T') },
    { label: 'Wind correction', content: createSignedMeasurement(results.wcaDeg, DEGREES) },
    { label: 'True heading', content: createBearing(results.trueHeadingDeg, '°T') },
    { label: 'Magnetic heading', content: createBearing(results.magHeadingDeg, '°M') },
    { label: 'Ground speed', content: createMeasurement(results.groundSpeedKt, KNOTS) },
    { label: 'Time en route', content: createMeasurement(results.eteMin, MINUTES) },
    {
      label: 'Fuel required',
      content: createMeasurement(results.fuelKg, DISPLAY_UNITS[units].weight, 'up'),
    },
  ];
}

export function createLegEntries({
  helicopter: { units },
  flight,
  leg,
}: FlightEvaluation): Entry[] {
  if (!flight.leg || !leg) {
    return [];
  }
  return createInputEntries(flight.leg, flight.date).concat(
    leg.kind === 'solved'
      ? createResultEntries(leg.results, units)
      : { label: 'No result', content: describeUnsolvedLeg(leg, units) },
  );
}
