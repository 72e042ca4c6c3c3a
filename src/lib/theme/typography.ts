/** One font file per weight, named after its PostScript name. Never combine with fontWeight. */
export const FONT_FAMILY = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semibold: 'IBMPlexSans-SemiBold',
} as const;

export const TEXT_PRESETS = {
  display: { fontFamily: FONT_FAMILY.semibold, fontSize: 40, lineHeight: 46 },
  result: { fontFamily: FONT_FAMILY.semibold, fontSize: 26, lineHeight: 32 },
  value: { fontFamily: FONT_FAMILY.semibold, fontSize: 18, lineHeight: 24 },
  title: { fontFamily: FONT_FAMILY.medium, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18 },
  // No lineHeight: nested in a larger value, it would replace that value's line height.
  unit: { fontFamily: FONT_FAMILY.medium, fontSize: 13 },
  tick: { fontFamily: FONT_FAMILY.regular, fontSize: 11, lineHeight: 14 },
  tickStrong: { fontFamily: FONT_FAMILY.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextPreset = keyof typeof TEXT_PRESETS;

/** Text follows the system's size up to 200%, which the layouts are designed for. */
export const MAX_FONT_SCALE = 2;
