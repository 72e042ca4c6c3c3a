import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { AccessibilityInfo } from 'react-native';
import { z } from 'zod';
import type { NumberInput } from '../../../lib/units/numberInput';

/** A record while it is edited: each of its numbers may also be empty or invalid text. */
export type FormValues<StoredRecord> = {
  [Key in keyof StoredRecord]: number extends StoredRecord[Key] ? NumberInput : StoredRecord[Key];
};

/** Words the error of a number field that was left empty. NumberField words invalid text itself. */
function describeIssue(issue: z.core.$ZodRawIssue): string | undefined {
  return issue.code === 'invalid_type' ? 'Enter a number' : undefined;
}

function announceRefusal(): void {
  AccessibilityInfo.announceForAccessibility('An entry needs attention');
}

/** A form that the record's own schema validates on every change. */
export function useRecordForm<Values extends FieldValues, StoredRecord>(
  schema: z.ZodType<StoredRecord>,
  defaultValues: DefaultValues<Values>,
  onSubmit: (record: StoredRecord) => unknown,
) {
  const formSchema = z.preprocess((values: Values) => values, schema);
  const form = useForm<Values, unknown, StoredRecord>({
    mode: 'onChange',
    defaultValues,
    resolver: zodResolver(formSchema, { error: describeIssue }),
  });
  return { ...form, submitForm: form.handleSubmit(record => onSubmit(record), announceRefusal) };
}
