import { compact, isEqual } from 'es-toolkit';
import type { Flight } from '../records/flight';
import type { Helicopter } from '../records/helicopter';
import type { AppState } from '../store/appState';
import { selectHelicopter } from '../store/selectors';
import { formatCalendarDate } from '../units/calendarDate';
import { formatCount, formatNumber } from '../units/format';
import type { ComparedRecord, FileComparison, Relation } from './compareDataFile';
import type { DataFile } from './dataFile';
import { describeHelicopter } from './describeHelicopter';
import { formatRecordCounts } from './recordCounts';
import { findFlightToActivate } from './restoreSettings';

const MAX_LISTED_FLIGHT_COUNT = 3;

const RELATION_ORDER: Relation[] = [
  'storedIsNewer',
  'notStored',
  'fileIsNewer',
  'storedHasUnsavedEdits',
  'storedIsUnreadable',
  'identical',
];

/** The records of a file that have one relation, in the pilot's words. */
export interface PreviewGroup {
  relation: Relation;
  countsText: string;
  /** Every helicopter, and the first few flights. */
  lines: string[];
}

export interface ImportPreview {
  groups: PreviewGroup[];
  notes: string[];
  restoresUnsavedEdits: boolean;
}

function describeFlight({ record }: ComparedRecord<Flight>): string {
  return `${record.name} · ${formatCalendarDate(record.date)}`;
}

function createGroup(comparison: FileComparison, relation: Relation): PreviewGroup | null {
  const hasRelation = (record: { relation: Relation }) => record.relation === relation;
  const helicopters = comparison.helicopters.filter(hasRelation);
  const flights = comparison.flights.filter(hasRelation);
  const sentManifestCount = comparison.sentManifests.filter(hasRelation).length;
  if (helicopters.length + flights.length + sentManifestCount === 0) {
    return null;
  }
  const lines = [
    ...helicopters.flatMap(({ record, storedRecord }) => describeHelicopter(record, storedRecord)),
    ...flights.slice(0, MAX_LISTED_FLIGHT_COUNT).map(describeFlight),
  ];
  if (flights.length > MAX_LISTED_FLIGHT_COUNT) {
    lines.push(`and ${formatNumber(flights.length - MAX_LISTED_FLIGHT_COUNT)} more`);
  }
  const countsText = formatRecordCounts({
    helicopterCount: helicopters.length,
    flightCount: flights.length,
    sentManifestCount,
  });
  return { relation, countsText, lines: relation === 'identical' ? [] : lines };
}

function describeRepeatedRegistrations(state: AppState, comparison: FileComparison): string[] {
  const getKey = ({ registration }: Helicopter) => registration.toUpperCase().replace(/[\s-]/g, '');
  const storedKeys = new Set(state.helicopters.map(getKey));
  return comparison.helicopters
    .filter(({ record, relation }) => relation === 'notStored' && storedKeys.has(getKey(record)))
    .map(
      ({ record }) =>
        `This phone has its own ${record.registration}. Both are kept, so check in Helicopters which one is active.`,
    );
}

export function createImportPreview(
  state: AppState,
  file: DataFile,
  comparison: FileComparison,
): ImportPreview {
  const editedFlight = isEqual(file.workingCopy, state.workingCopy)
    ? undefined
    : file.flights.find(flight => flight.id === file.workingCopy?.flight?.id);
  const restoresUnsavedEdits =
    editedFlight !== undefined && editedFlight === findFlightToActivate(state, file);
  const helicopters = [...file.helicopters, ...state.helicopters];
  const orphanCount = file.flights.filter(
    flight => !selectHelicopter({ helicopters }, flight.helicopterId),
  ).length;
  const unreadableCount = file.unreadableRecords.length;

  return {
    groups: compact(RELATION_ORDER.map(relation => createGroup(comparison, relation))),
    notes: compact([
      file.partCount > 1 &&
        `This is part ${file.partNumber} of ${file.partCount}. Import every part, in any order.`,
      ...describeRepeatedRegistrations(state, comparison),
      comparison.helicopters.some(({ relation }) => relation === 'fileIsNewer') &&
        'Flights that were checked with a helicopter’s old data return to draft.',
      editedFlight &&
        !restoresUnsavedEdits &&
        `The file’s unsaved edits to “${editedFlight.name}” are skipped, so that what is open on this phone stays as it is.`,
      orphanCount > 0 &&
        `The helicopter of ${formatCount(orphanCount, 'flight')} is missing. Import it too, from another file.`,
      unreadableCount > 0 &&
        `Skipped: ${formatCount(unreadableCount, 'record')} that could not be read when the backup was made.`,
    ]),
    restoresUnsavedEdits,
  };
}
