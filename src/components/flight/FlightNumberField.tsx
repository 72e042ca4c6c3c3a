import { useFlightField, type FlightField } from '../../lib/store/useFlightField';
import { NumberField, type NumberFieldProps } from '../fields/NumberField';

export type FlightNumberFieldProps = FlightField & Omit<NumberFieldProps, 'value' | 'onChange'>;

/** A NumberField that edits the active flight. */
export function FlightNumberField({
  fieldId,
  label,
  value,
  getChanges,
  ...fieldProps
}: FlightNumberFieldProps) {
  const binding = useFlightField({ fieldId, label, value, getChanges });
  return <NumberField {...fieldProps} {...binding} />;
}
