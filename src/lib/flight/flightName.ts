import { format } from 'date-fns/format';
import { MAX_NAME_LENGTH } from '../records/ranges';

const DEFAULT_NAME_PATTERN = /^Flight \d\d:\d\d$/;
const COPY_NUMBER_PATTERN = / \((\d{1,4})\)$/;

/** Returns "Flight 09:15", in local time. */
export function getDefaultFlightName(now: Date): string {
  return `Flight ${format(now, 'HH:mm')}`;
}

/** Returns the name for a copy: "Tour (2)" for "Tour", "Tour (3)" for "Tour (2)". */
export function getNextFlightName(name: string, now: Date): string {
  const defaultName = getDefaultFlightName(now);
  if (DEFAULT_NAME_PATTERN.test(name) && name !== defaultName) {
    return defaultName;
  }
  const copyNumber = Number(COPY_NUMBER_PATTERN.exec(name)?.[1] ?? 1);
  const suffix = ` (${copyNumber + 1})`;
  return name.replace(COPY_NUMBER_PATTERN, '').slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}
