import { Text, type TextAnchor } from 'react-native-svg';
import type { Point } from '../../lib/charts/geometry';
import type { ColorToken } from '../../lib/theme/colors';
import { useColors } from '../../lib/theme/ColorsContext';
import { FONT_FAMILY, TEXT_PRESETS } from '../../lib/theme/typography';

/** The distance from the middle of a capital letter to the baseline, relative to the font size. */
const BASELINE_OFFSET_RATIO = 0.35;

/** y is the vertical centre of the text. */
interface ChartLabelProps extends Point {
  text: string;
  anchor?: TextAnchor;
  color?: ColorToken;
  fontSize?: number;
  isStrong?: boolean;
  /** An outline in this colour keeps the text legible over grid lines. */
  haloColor?: ColorToken;
}

export function ChartLabel({
  x,
  y,
  text,
  anchor = 'middle',
  color = 'textSecondary',
  fontSize = TEXT_PRESETS.tick.fontSize,
  isStrong = false,
  haloColor,
}: ChartLabelProps) {
  const colors = useColors();
  const textProps = {
    x,
    y: y + fontSize * BASELINE_OFFSET_RATIO,
    textAnchor: anchor,
    fontSize,
    fontFamily: isStrong ? FONT_FAMILY.medium : FONT_FAMILY.regular,
  };
  return (
    <>
      {haloColor && (
        <Text
          {...textProps}
          fill={colors[haloColor]}
          stroke={colors[haloColor]}
          strokeWidth={4}
          strokeLinejoin="round"
        >
          {text}
        </Text>
      )}
      <Text {...textProps} fill={colors[color]}>
        {text}
      </Text>
    </>
  );
}
