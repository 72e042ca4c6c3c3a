/** Upper bounds of the advance widths of IBM Plex Sans Regular and Medium, in em. */
const WIDTH_CLASSES: [characters: string, widthEm: number][] = [
  [" '.,ijlíìîïīı‘’", 0.3],
  ['()-/Iftr', 0.43],
  ['Jacekszvxy', 0.56],
  ['0123456789EFLSTZbdghnopqu', 0.61],
  ['MWmwÆæŒœ…', 0.93],
];
const DEFAULT_WIDTH_EM = 0.72;

const WIDTHS_EM = new Map(
  WIDTH_CLASSES.flatMap(([characters, widthEm]) =>
    Array.from(characters, character => [character, widthEm] as const),
  ),
);

/** Returns a slight overestimate. SVG text cannot be measured before it is drawn. */
export function estimateTextWidthPt(text: string, fontSizePt: number): number {
  let widthEm = 0;
  for (let index = 0; index < text.length; index++) {
    widthEm += WIDTHS_EM.get(text.charAt(index)) ?? DEFAULT_WIDTH_EM;
  }
  return widthEm * fontSizePt;
}
