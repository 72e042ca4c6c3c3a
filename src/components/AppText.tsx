import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorToken } from '../lib/theme/colors';
import { useColors } from '../lib/theme/ColorsContext';
import { MAX_FONT_SCALE, TEXT_PRESETS, type TextPreset } from '../lib/theme/typography';

export interface AppTextProps extends TextProps {
  preset?: TextPreset;
  color?: ColorToken;
}

const presetStyles = StyleSheet.create(TEXT_PRESETS);

const SPACE_BEFORE_UNIT_PATTERN = /(\d) (?=°|%|(?:kg|lb|ft|mm|m|in|kt|min|NM|L)\b)/g;

/** Keeps a line from breaking between a number and its unit. */
function joinUnits(text: string): string {
  return text.replace(SPACE_BEFORE_UNIT_PATTERN, '$1\u00a0');
}

export function AppText({
  preset = 'body',
  color = 'text',
  style,
  children,
  ...textProps
}: AppTextProps) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[presetStyles[preset], { color: colors[color] }, style]}
    >
      {typeof children === 'string' ? joinUnits(children) : children}
    </Text>
  );
}
