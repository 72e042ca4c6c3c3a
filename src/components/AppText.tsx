import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorToken } from '../lib/theme/colors';
import { useColors } from '../lib/theme/ColorsContext';
import { MAX_FONT_SCALE, TEXT_PRESETS, type TextPreset } from '../lib/theme/typography';

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorToken;
}

const presetStyles = StyleSheet.create(TEXT_PRESETS);

export function AppText({ preset = 'body', color = 'text', style, ...textProps }: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[presetStyles[preset], { color: colors[color] }, style]}
    />
  );
}
