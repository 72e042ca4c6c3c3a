const SIGN_PATTERN = /^[+\-−–]\s*/;
const PLAIN_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** Captures the integer part, its group separator and the decimals after a different mark. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** How a single point or comma before three digits is read: "1,310" is 1310 or 1.31. */
export type AmbiguousMark = 'thousands' | 'decimal';

function parseMagnitude(text: string, ambiguousMark: AmbiguousMark): number | null {
  const plainValue = PLAIN_PATTERN.test(text) ? Number(text.replace(',', '.')) : null;
  const [, integerPart, , decimals = ''] = GROUPED_PATTERN.exec(text) ?? [];
  const groupedValue = integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${decimals}`) : null;
  return ambiguousMark === 'thousands'
    ? (groupedValue ?? plainValue)
    : (plainValue ?? groupedValue);
}

/** Splits text into its sign (null when it has none) and the rest, both without outer spaces. */
export function splitSign(text: string): { sign: 1 | -1 | null; magnitudeText: string } {
  const trimmedText = text.trim();
  const magnitudeText = trimmedText.replace(SIGN_PATTERN, '');
  if (magnitudeText === trimmedText) {
    return { sign: null, magnitudeText };
  }
  return { sign: trimmedText.startsWith('+') ? 1 : -1, magnitudeText };
}

/** Parses a number with a point or a comma as the decimal mark. Returns null for any other text. */
export function parseNumber(text: string, ambiguousMark: AmbiguousMark): number | null {
  const { sign, magnitudeText } = splitSign(text);
  const magnitude = parseMagnitude(magnitudeText, ambiguousMark);
  return magnitude && sign === -1 ? -magnitude : magnitude;
}
