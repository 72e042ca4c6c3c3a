import {
  FlightNumberField,
  type FlightNumberFieldProps,
} from '../../../components/flight/FlightNumberField';
import { getLegChanges } from '../../../lib/flight/legDraft';
import type { LegDraft } from '../../../lib/records/leg';

interface LegNumberFieldProps extends Omit<FlightNumberFieldProps, 'getChanges'> {
  getChanges: (value: number) => Partial<LegDraft>;
  /** The changes for an empty field, where the format's emptyValue is null. */
  emptyChanges?: Partial<LegDraft>;
}

/** A NumberField that edits the leg, before and after it has both points. */
export function LegNumberField({
  getChanges,
  emptyChanges = {},
  ...fieldProps
}: LegNumberFieldProps) {
  return (
    <FlightNumberField
      {...fieldProps}
      getChanges={(value, flight) =>
        getLegChanges(flight, value === null ? emptyChanges : getChanges(value))
      }
    />
  );
}
