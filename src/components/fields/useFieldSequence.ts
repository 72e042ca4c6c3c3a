import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import type { InputInstance } from './BaseInput';

export interface FieldSequenceProps {
  inputRef?: (input: InputInstance | null) => void;
  onNext?: () => void;
}

export interface FieldSequence {
  fieldIds: readonly string[];
  focusField(fieldId: string): void;
  /** Returns the props to spread on the TextField or NumberField of fieldId. */
  getFieldProps(fieldId: string): FieldSequenceProps;
}

function createFieldSequence(
  fieldIds: readonly string[],
  inputs: Map<string, InputInstance | null>,
): FieldSequence {
  function focusField(fieldId: string): void {
    inputs.get(fieldId)?.focus();
  }

  function getFieldProps(fieldId: string): FieldSequenceProps {
    const index = fieldIds.indexOf(fieldId);
    const nextFieldId = index === -1 ? undefined : fieldIds[index + 1];
    return {
      inputRef: input => {
        inputs.set(fieldId, input);
      },
      onNext: nextFieldId === undefined ? undefined : () => focusField(nextFieldId),
    };
  }

  return { fieldIds, focusField, getFieldProps };
}

/**
 * Links the fields in fieldIds, in order, with the keyboard's Next key. The last one has Done.
 * Returns the same object while the ids are equal, so that memoized rows can take it as a prop.
 */
export function useFieldSequence(fieldIds: readonly string[]): FieldSequence {
  const [inputs] = useState(() => new Map<string, InputInstance | null>());
  const [sequence, setSequence] = useState(() => createFieldSequence(fieldIds, inputs));
  if (!isEqual(fieldIds, sequence.fieldIds)) {
    setSequence(createFieldSequence(fieldIds, inputs));
  }
  return sequence;
}
