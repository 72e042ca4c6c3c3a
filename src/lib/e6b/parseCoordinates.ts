import { isEqual, isNotNil, uniqWith } from 'es-toolkit';
import { LATITUDE_RANGE_DEG, LONGITUDE_RANGE_DEG } from '../records/ranges';
import type { Coordinates } from './coordinates';
import { parseAngle, type ParsedAngle } from './parseAngle';

/** Longer text is not one position. The limit bounds the number of splits to try. */
const MAX_TEXT_LENGTH = 120;

/** Applied in order to upper-case text. */
const REPLACEMENTS: [pattern: RegExp, replacement: string][] = [
  // Zero-width and text direction marks, which messaging apps add to copied text.
  [/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, ''],
  [/[\s()[\]]+/g, ' '],
  [/[−–‐‑]/g, '-'],
  [/[º˚⁰*]|DEG(?:REES?)?/g, '°'],
  [/[′’‘ʼ´`]|MIN(?:UTES?)?/g, "'"],
  [/[″”“˝]|''|SEC(?:ONDS?)?/g, '"'],
  [/(N)ORTH|(S)OUTH|(E)AST|(W)EST/g, '$1$2$3$4'],
  [/^ ?LAT(?:ITUDE)?[ .:=]*(.+?)[ ,;/]*(?:LONGITUDE|LONG?|LNG)[ .:=]*(.+)$/, '$1; $2'],
  [/^ ?(?:LONGITUDE|LONG?|LNG)[ .:=]*(.+?)[ ,;/]*LAT(?:ITUDE)?[ .:=]*(.+)$/, '$2; $1'],
  // Nautical notation puts the mark before the fraction: 13'.15.
  [/([°'"])(\.\d+)/g, '$2$1'],
  // A dash between the two angles, where it cannot be a minus sign.
  [/([NSEW]) - (?=\d)| ?- ?(?=[NSEW])/g, '$1 '],
  [/^ |[ .,;]+$/g, ''],
];

function normalizeText(text: string): string {
  return REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text.toUpperCase(),
  );
}

/** Returns every way to cut text in two at a separator or beside a hemisphere letter. */
function listSplits(text: string): [string, string][] {
  // In "46,5 7,3" the commas are decimal marks. In "46.5,7.3" and "46,5,7,3" one is a separator.
  const hasDecimalCommasOnly = !text.includes('.') && /[ ;/]/.test(text);
  const separatorPattern = hasDecimalCommasOnly ? / ?[;/] ?| ?, | ,| /g : / ?[,;/] ?| /g;
  const cutText = (end: number, start: number): [string, string] => [
    text.slice(0, end).replace(/,$/, ''),
    text.slice(start).replace(/^,/, ''),
  ];

  const splits: [string, string][] = [];
  for (const { 0: separator, index } of text.matchAll(separatorPattern)) {
    splits.push(cutText(index, index + separator.length));
  }
  for (const { index } of text.matchAll(/[NSEW]/g)) {
    splits.push(cutText(index, index), cutText(index + 1, index + 1));
  }
  return splits;
}

function hasConsistentNotation(first: ParsedAngle, second: ParsedAngle): boolean {
  const hasEqualComponentCount = first.componentCount === second.componentCount;
  if (first.axis === null || second.axis === null) {
    return first.axis === second.axis && hasEqualComponentCount;
  }
  if (first.axis === second.axis || first.isCompact !== second.isCompact) {
    return false;
  }
  return hasEqualComponentCount || !first.isCompact;
}

function parseAnglePair([firstText, secondText]: [string, string]): Coordinates | null {
  const first = parseAngle(firstText);
  const second = parseAngle(secondText);
  if (first === null || second === null || !hasConsistentNotation(first, second)) {
    return null;
  }
  const [latitude, longitude] = first.axis === 'longitude' ? [second, first] : [first, second];
  const isInRange =
    Math.abs(latitude.angleDeg) <= LATITUDE_RANGE_DEG.max &&
    Math.abs(longitude.angleDeg) <= LONGITUDE_RANGE_DEG.max;
  return isInRange ? { latitudeDeg: latitude.angleDeg, longitudeDeg: longitude.angleDeg } : null;
}

/**
 * Parses a position in decimal degrees, degrees and minutes, or degrees, minutes and seconds.
 * Latitude comes first unless hemisphere letters or labels say otherwise. Returns null unless text
 * has exactly one reading that is in range.
 */
export function parseCoordinates(text: string): Coordinates | null {
  if (text.trim().length > MAX_TEXT_LENGTH) {
    return null;
  }
  const normalizedText = normalizeText(text);
  // "46,7" and "46 13.15" could each be a latitude alone.
  if (parseAngle(normalizedText) !== null) {
    return null;
  }
  const readings = listSplits(normalizedText).map(parseAnglePair).filter(isNotNil);
  const [reading, ...otherReadings] = uniqWith(readings, isEqual);
  return reading && otherReadings.length === 0 ? reading : null;
}
