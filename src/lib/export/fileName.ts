import { compact, deburr, trim } from 'es-toolkit';

const MAX_SEGMENT_LENGTH = 40;

function sanitizeSegment(segment: string): string {
  const asciiText = deburr(segment).replace(/[^A-Za-z0-9]+/g, '-');
  return trim(asciiText.slice(0, MAX_SEGMENT_LENGTH), '-');
}

/**
 * Joins segments, which may be user text, into a name without an extension that matches
 * [A-Za-z0-9_-]*. A segment without a Latin letter or digit is omitted.
 */
export function createBaseName(segments: string[]): string {
  return compact(segments.map(sanitizeSegment)).join('_');
}

/** Returns the UTC date and time as two segments, such as 2027-07-14 and 0915Z. */
export function getTimestampSegments(time: Date): string[] {
  const isoText = time.toISOString();
  return [isoText.slice(0, 10), `${isoText.slice(11, 13)}${isoText.slice(14, 16)}Z`];
}
