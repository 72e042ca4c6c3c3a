import { useRef, useState } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { FONT_FAMILY, TEXT_PRESETS } from '../../lib/theme/typography';
import {
  formatNumberInput,
  isInvalidNumber,
  parseNumberInput,
  type NumberFormat,
  type NumberInput,
} from '../../lib/units/numberInput';
import { applySide, isNegativeText, removeSign, toggleSign } from '../../lib/units/signedText';
import { AppText } from '../AppText';
import { BaseInput, type InputInstance } from './BaseInput';
import { FieldFrame, type FieldLayoutProps } from './FieldFrame';
import { SignButton } from './SignButton';
import { useDraftText } from './useDraftText';
import type { FieldSequenceProps } from './useFieldSequence';
import { useInputBoxStyle } from './useInputBoxStyle';

export interface NumberFieldProps extends FieldLayoutProps, FieldSequenceProps {
  format: NumberFormat;
  /** In base units. The field converts to and from format.unit. */
  value: NumberInput;
  /** Called on every keystroke. The caller must pass invalid text back through value. */
  onChange: (input: NumberInput) => void;
  onFocusChange?: (isFocused: boolean) => void;
  /** Called by the keyboard's Done key. */
  onDone?: () => void;
  placeholder?: string;
  autoFocus?: boolean;
}

export function NumberField({
  format,
  value,
  onChange,
  onFocusChange,
  onDone,
  placeholder = format.emptyValue === 0 ? '0' : undefined,
  autoFocus,
  inputRef,
  onNext,
  ...frameProps
}: NumberFieldProps) {
  const ownInputRef = useRef<InputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const [draftText, setDraft] = useDraftText(value);
  const error = isInvalidNumber(value) ? value.message : frameProps.error;
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(error) });
  const { sideLabels, unit } = format;
  const signedText = draftText ?? formatNumberInput(value, format);
  const inputText = sideLabels ? removeSign(signedText) : signedText;

  function changeText(text: string): void {
    const input = parseNumberInput(text, format);
    setDraft({ text, value: input });
    onChange(input);
  }

  function changeFocus(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    onFocusChange?.(hasFocus);
    if (!hasFocus) {
      setDraft(null);
    } else if (Platform.OS === 'ios') {
      // iOS applies selectTextOnFocus only in focus(), which autoFocus does not call.
      ownInputRef.current?.setSelection(0, inputText.length);
    }
  }

  return (
    <FieldFrame {...frameProps} error={error} isFocused={isFocused}>
      <View style={styles.controls}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => ownInputRef.current?.focus()}
          style={[boxStyle, styles.box]}
        >
          <BaseInput
            ref={input => {
              ownInputRef.current = input;
              inputRef?.(input);
            }}
            aria-label={frameProps.label}
            accessibilityHint={error ?? `In ${unit.symbol}`}
            keyboardType="decimal-pad"
            // Without a label, the first fields that iOS mounts have no button above the keypad.
            inputAccessoryViewButtonLabel={onNext ? 'Next' : 'Done'}
            selectTextOnFocus
            autoFocus={autoFocus}
            placeholder={placeholder}
            value={inputText}
            onChangeText={text =>
              changeText(sideLabels ? applySide(text, signedText, sideLabels) : text)
            }
            onNext={onNext}
            onSubmitEditing={onNext ?? onDone}
            onFocus={() => changeFocus(true)}
            onBlur={() => changeFocus(false)}
            style={[styles.input, signedText === '' && styles.emptyInput]}
          />
          <AppText aria-hidden preset="unit" color="textSecondary">
            {unit.symbol}
          </AppText>
        </Pressable>
        {format.range.min < 0 && (
          <SignButton
            fieldLabel={frameProps.label}
            sideLabel={sideLabels?.[isNegativeText(signedText) ? 'negative' : 'positive']}
            onPress={() => changeText(toggleSign(signedText))}
          />
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.xs },
  box: { flex: 1, paddingRight: 10 },
  input: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: TEXT_PRESETS.value.fontSize,
    textAlign: 'right',
    paddingHorizontal: SPACING.xs,
  },
  emptyInput: { fontFamily: FONT_FAMILY.regular },
});
