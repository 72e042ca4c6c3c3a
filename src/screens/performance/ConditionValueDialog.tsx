import { useState } from 'react';
import { FormDialog } from '../../components/dialogs/FormDialog';
import { NumberField } from '../../components/fields/NumberField';
import { snapCondition, type ConditionName } from '../../lib/performance/snapConditions';
import type { NumberInput } from '../../lib/units/numberInput';
import { CONDITION_FIELDS, formatCondition } from './conditionFields';
import { useSetConditions } from './useSetConditions';

interface ConditionValueDialogProps {
  name: ConditionName;
  initialValue: number;
  onClose: () => void;
}

/** Sets a slider from a typed value, rounded up to its step. */
export function ConditionValueDialog({ name, initialValue, onClose }: ConditionValueDialogProps) {
  const setConditions = useSetConditions();
  const [input, setInput] = useState<NumberInput>(initialValue);
  const { label, format } = CONDITION_FIELDS[name];
  const sliderValue = typeof input === 'number' ? snapCondition(name, input, 'up') : null;
  const isRounded = sliderValue !== null && sliderValue !== input;

  function submitValue(): void {
    if (sliderValue !== null) {
      setConditions({ [name]: sliderValue });
      onClose();
    }
  }

  return (
    <FormDialog
      title="At the most limiting site"
      submitAction={{
        label: 'Set',

        isDisabled: sliderValue === null,
        onPress: submitValue,
      }}
      onCancel={onClose}
    >
      <NumberField
        autoFocus
        label={label}
        format={format}
        value={input}
        onChange={setInput}
        onDone={submitValue}
        hint={isRounded ? `Rounded up to ${formatCondition(name, sliderValue)}` : undefined}
      />
    </FormDialog>
  );
}
