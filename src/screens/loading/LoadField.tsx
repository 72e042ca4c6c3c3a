import type { FieldSequence } from '../../components/fields/useFieldSequence';
import {
  FlightNumberField,
  type FlightNumberFieldProps,
} from '../../components/flight/FlightNumberField';
import { useLayoutClass } from '../../components/layout/useLayoutClass';

/** Leaves room for a seat's label and its swap button. */
const CONTROL_WIDTHS = { narrow: 84, regular: 112 };

/** Connects a field to the others on the screen. */
export interface LoadFieldLinks {
  fieldSequence: FieldSequence;
  onFocus: (fieldId: string) => void;
}

/** A row of the Loading screen that edits one weight. */
export function LoadField({
  fieldSequence,
  onFocus,
  ...fieldProps
}: LoadFieldLinks & FlightNumberFieldProps) {
  const { isNarrow } = useLayoutClass();
  const { fieldId } = fieldProps;
  return (
    <FlightNumberField
      layout="row"
      controlWidth={CONTROL_WIDTHS[isNarrow ? 'narrow' : 'regular']}
      onFocusChange={isFocused => isFocused && onFocus(fieldId)}
      {...fieldSequence.getFieldProps(fieldId)}
      {...fieldProps}
    />
  );
}
