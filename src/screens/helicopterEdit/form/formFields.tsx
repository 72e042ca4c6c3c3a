import { isEqual } from 'es-toolkit';
import { useEffect } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { ChoiceField, type ChoiceFieldProps } from '../../../components/fields/ChoiceField';
import { NumberField, type NumberFieldProps } from '../../../components/fields/NumberField';
import { SwitchRow } from '../../../components/fields/SwitchRow';
import { TextField, type TextFieldProps } from '../../../components/fields/TextField';
import {
  isInvalidNumber,
  parseNumberInput,
  type NumberInput,
} from '../../../lib/units/numberInput';
import { useFieldFocus } from './useFieldFocus';
import { useIsSettled } from './useIsSettled';

/** control is a prop because a form's context does not reach the portal of a dialog. */
type FormFieldProps<Values extends FieldValues, StoredRecord, FieldProps> = Omit<
  FieldProps,
  'value' | 'onChange' | 'error'
> & { control: Control<Values, unknown, StoredRecord>; name: FieldPath<Values> };

export function FormTextField<Values extends FieldValues, StoredRecord>({
  control,
  name,
  inputRef,
  ...fieldProps
}: FormFieldProps<Values, StoredRecord, TextFieldProps>) {
  const { field, fieldState } = useController({ control, name });
  const { viewRef, setInput } = useFieldFocus(field.ref, inputRef);
  return (
    <View ref={viewRef} collapsable={false}>
      <TextField
        {...fieldProps}
        inputRef={setInput}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
    </View>
  );
}

interface CautionProps {
  /** Returns the caution for a valid value, or null. */
  describeCaution?: (value: number) => string | null;
}

export function FormNumberField<Values extends FieldValues, StoredRecord>({
  control,
  name,
  inputRef,
  format,
  describeCaution,
  ...fieldProps
}: FormFieldProps<Values, StoredRecord, NumberFieldProps & CautionProps>) {
  const { field, fieldState } = useController({ control, name });
  const { viewRef, setInput } = useFieldFocus(field.ref, inputRef);
  const input: NumberInput = field.value;
  const caution = describeCaution && typeof input === 'number' ? describeCaution(input) : null;
  // The first digits of a usual figure are an unusual one, so a caution waits for a pause.
  const isCautionSettled = useIsSettled(caution);

  // Invalid text has no value to convert, so after a unit switch it is parsed in the new unit.
  useEffect(() => {
    const parsedInput = isInvalidNumber(input) ? parseNumberInput(input.text, format) : input;
    if (!isEqual(parsedInput, input)) {
      field.onChange(parsedInput);
    }
  }, [field, format, input]);

  return (
    <View ref={viewRef} collapsable={false}>
      <NumberField
        // A focused field would keep the text typed in the previous unit.
        key={format.unit.symbol}
        {...fieldProps}
        inputRef={setInput}
        format={format}
        value={input}
        onChange={field.onChange}
        error={fieldState.error?.message}
        caution={isCautionSettled ? caution : null}
      />
    </View>
  );
}

export function FormChoiceField<
  Values extends FieldValues,
  StoredRecord,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  ...fieldProps
}: FormFieldProps<Values, StoredRecord, ChoiceFieldProps<FieldPathValue<Values, Name>>> & {
  name: Name;
}) {
  const { field, fieldState } = useController<Values, Name, StoredRecord>({ control, name });
  const { viewRef, releaseFocus } = useFieldFocus(field.ref);
  return (
    <View ref={viewRef} collapsable={false}>
      <ChoiceField
        {...fieldProps}
        value={field.value}
        onChange={value => {
          releaseFocus();
          field.onChange(value);
        }}
        error={fieldState.error?.message}
      />
    </View>
  );
}

export function FormSwitchRow<Values extends FieldValues, StoredRecord>({
  control,
  name,
  ...rowProps
}: FormFieldProps<Values, StoredRecord, { label: string; caption: string }>) {
  const { field } = useController({ control, name });
  return <SwitchRow {...rowProps} value={field.value} onChange={field.onChange} />;
}
