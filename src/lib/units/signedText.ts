import { MINUS_SIGN } from './format';
import { splitSign } from './parseNumber';

export function isNegativeText(text: string): boolean {
  return splitSign(text).sign === -1;
}

export function toggleSign(text: string): string {
  const { sign, magnitudeText } = splitSign(text);
  return sign === -1 ? magnitudeText : `${MINUS_SIGN}${magnitudeText}`;
}

/** Returns text without its sign, for a field that shows the sign as a side, such as L or R. */
export function removeSign(text: string): string {
  const { sign, magnitudeText } = splitSign(text);
  return sign === null ? text : magnitudeText;
}

/** Gives typedText the sign of previousText, unless it has a sign of its own. */
export function inheritSign(typedText: string, previousText: string): string {
  const shouldAddMinus = splitSign(typedText).sign === null && isNegativeText(previousText);
  return shouldAddMinus ? `${MINUS_SIGN}${typedText}` : typedText;
}
