import { useContext, useImperativeHandle, useRef } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { InputInstance } from '../../../components/fields/BaseInput';
import type { FieldSequenceProps } from '../../../components/fields/useFieldSequence';
import { FocusedFieldContext, type ViewInstance } from '../../../components/layout/FieldScrollView';

/**
 * Lets a refused submit scroll to a field. Focusing its input is not enough: the field may have none,
 * or may have kept the focus while it was scrolled out of view.
 */
export function useErrorFocus(
  fieldRef: RefCallBack,
  sequenceInputRef?: FieldSequenceProps['inputRef'],
) {
  const setFocusedField = useContext(FocusedFieldContext);
  const viewRef = useRef<ViewInstance>(null);
  const inputRef = useRef<InputInstance>(null);

  useImperativeHandle(fieldRef, () => ({
    focus() {
      setFocusedField(viewRef.current);
      if (inputRef.current) {
        inputRef.current.focus();
      } else {
        setFocusedField(null);
        Keyboard.dismiss();
      }
    },
  }));

  function setInput(input: InputInstance | null): void {
    inputRef.current = input;
    sequenceInputRef?.(input);
  }

  return { viewRef, setInput };
}
