import type { ComponentRef, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useColors, useIsDark } from '../../lib/theme/ColorsContext';
import { MIN_TOUCH_TARGET } from '../../lib/theme/metrics';
import { MAX_FONT_SCALE } from '../../lib/theme/typography';

export type InputInstance = ComponentRef<typeof TextInput>;

interface BaseInputProps extends TextInputProps {
  ref?: Ref<InputInstance>;
  /** When set, the return key reads Next and calls it. Otherwise it reads Done. */
  onNext?: () => void;
}

/** The themed TextInput inside TextField and NumberField. */
export function BaseInput({ onNext, style, ...inputProps }: BaseInputProps) {
  const colors = useColors();
  const isDark = useIsDark();
  return (
    <TextInput
      autoCorrect={false}
      disableFullscreenUI
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      returnKeyType={onNext ? 'next' : 'done'}
      submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={onNext}
      {...inputProps}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
