import type { Flight } from '../records/flight';
import { isInvalidNumber, type NumberInput } from '../units/numberInput';
import { useAppState, useAppStore } from './useAppStore';
import { editActiveFlight, setInvalidEntry } from './workingCopyActions';

export interface FlightField {
  /** Unique among the fields of all flight screens. */
  fieldId: string;
  label: string;
  value: number | null;
  /** value is null only for a format whose emptyValue is null. */
  getChanges: (value: number | null, flight: Flight) => Partial<Flight>;
}

/** Binds a NumberField to the working copy, which also holds the field's text while it is invalid. */
export function useFlightField({ fieldId, label, value, getChanges }: FlightField) {
  const store = useAppStore();
  const invalidEntry = useAppState(state => state.workingCopy.invalidEntries[fieldId]);

  function handleChange(input: NumberInput): void {
    if (isInvalidNumber(input)) {
      setInvalidEntry(store, fieldId, { label, ...input });
    } else {
      editActiveFlight(store, flight => getChanges(input, flight), [fieldId]);
    }
  }

  return { label, value: invalidEntry ?? value, onChange: handleChange };
}
