import { AppText } from '../../../components/AppText';
import { useLayoutClass } from '../../../components/layout/useLayoutClass';
import type { ColorToken } from '../../../lib/theme/colors';
import { FONT_FAMILY, TEXT_PRESETS } from '../../../lib/theme/typography';

/** The most that fits a tile. The rows below the plan give the same figures at any text size. */
const MAX_TILE_FONT_SCALE = 1.2;

const FONTS = {
  caption: TEXT_PRESETS.tick,
  weight: { ...TEXT_PRESETS.label, fontFamily: FONT_FAMILY.semibold },
};

interface TileTextProps {
  text: string;
  font: keyof typeof FONTS;
  color: ColorToken;
}

export function TileText({ text, font, color }: TileTextProps) {
  const scale = Math.min(useLayoutClass().fontScale, MAX_TILE_FONT_SCALE);
  const { fontFamily, fontSize, lineHeight } = FONTS[font];
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      color={color}
      style={{ fontFamily, fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
    >
      {text}
    </AppText>
  );
}
