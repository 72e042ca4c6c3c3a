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
export function useFieldFocus(
  fieldRef: RefCallBack,
  sequenceInputRef?: FieldSequenceProps['inputRef'],
) {
  const setFocusedField = useContext(FocusedFieldContext);
  const viewRef = useRef<ViewInstance>(null);
  const inputRef = useRef<InputInstance>(null);

  /** Closes the keyboard, and stops the form from scrolling back to the field that had it. */
  function releaseFocus(): void {
    setFocusedField(null);
    Keyboard.dismiss();
  }

  useImperativeHandle(fieldRef, () => ({
    focus() {
      setFocusedField(viewRef.current);
      if (inputRef.current) {
        inputRef.current.focus();
      } else {
        releaseFocus();
      }
    },
  }));

  function setInput(input: InputInstance | null): void {
    inputRef.current = input;
    sequenceInputRef?.(input);
  }

  return { viewRef, setInput, releaseFocus };
}
