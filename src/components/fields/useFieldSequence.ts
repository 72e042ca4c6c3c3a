import { useRef } from 'react';
import type { InputInstance } from './BaseInput';

export interface FieldSequenceProps {
  inputRef?: (input: InputInstance | null) => void;
  onNext?: () => void;
}

export interface FieldSequence {
  focusField(fieldId: string): void;
  /** Returns the props to spread on the TextField or NumberField of fieldId. */
  getFieldProps(fieldId: string): FieldSequenceProps;
}

/** Links the fields in fieldIds, in order, with the keyboard's Next key. The last one has Done. */
export function useFieldSequence(fieldIds: readonly string[]): FieldSequence {
  const inputsRef = useRef(new Map<string, InputInstance | null>());

  function focusField(fieldId: string): void {
    inputsRef.current.get(fieldId)?.focus();
  }

  function getFieldProps(fieldId: string): FieldSequenceProps {
    const index = fieldIds.indexOf(fieldId);
    const nextFieldId = index === -1 ? undefined : fieldIds[index + 1];
    return {
      inputRef: input => {
        inputsRef.current.set(fieldId, input);
      },
      onNext: nextFieldId === undefined ? undefined : () => focusField(nextFieldId),
    };
  }

  return { focusField, getFieldProps };
}
