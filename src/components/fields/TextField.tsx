import { useState } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { SPACING } from '../../lib/theme/metrics';
import { FONT_FAMILY, TEXT_PRESETS } from '../../lib/theme/typography';
import { BaseInput } from './BaseInput';
import { FieldFrame, type FieldLayoutProps } from './FieldFrame';
import { useDraftText } from './useDraftText';
import type { FieldSequenceProps } from './useFieldSequence';
import { useInputBoxStyle } from './useInputBoxStyle';

export interface TextFieldProps extends FieldLayoutProps, FieldSequenceProps {
  value: string;
  onChange: (text: string) => void;
  onBlur?: () => void;
  inputProps?: Pick<
    TextInputProps,
    'autoCapitalize' | 'autoComplete' | 'autoFocus' | 'keyboardType' | 'maxLength' | 'placeholder'
  >;
}

export function TextField({
  value,
  onChange,
  onBlur,
  inputProps,
  inputRef,
  onNext,
  ...frameProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const [draftText, setDraft] = useDraftText(value);
  const boxStyle = useInputBoxStyle({ isFocused, hasError: Boolean(frameProps.error) });
  return (
    <FieldFrame {...frameProps} isFocused={isFocused}>
      <View style={boxStyle}>
        <BaseInput
          {...inputProps}
          ref={inputRef}
          aria-label={frameProps.label}
          accessibilityHint={frameProps.error}
          value={draftText ?? value}
          onChangeText={text => {
            setDraft({ text, value: text });
            onChange(text);
          }}
          onNext={onNext}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            setDraft(null);
            onBlur?.();
          }}
          style={styles.input}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    fontFamily: FONT_FAMILY.regular,
    fontSize: TEXT_PRESETS.value.fontSize,
    paddingHorizontal: SPACING.md,
  },
});
