import { MINUS_SIGN } from './format';
import type { SideLabels } from './numberInput';
import { splitSign } from './parseNumber';

/** Captures an unsigned number and the letter after it. */
const SIDE_SUFFIX_PATTERN = /^\s*([\d.,]*)[°\s]*([A-Z])\s*$/;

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

/** Gives typedText the sign of a typed side, as in "5W", else its own, else that of previousText. */
export function applySide(typedText: string, previousText: string, sideLabels: SideLabels): string {
  const [, magnitudeText = '', letter = ''] =
    SIDE_SUFFIX_PATTERN.exec(typedText.toUpperCase()) ?? [];
  if (letter === sideLabels.negative) {
    return `${MINUS_SIGN}${magnitudeText}`;
  }
  if (letter === sideLabels.positive) {
    return magnitudeText;
  }
  const shouldAddMinus = splitSign(typedText).sign === null && isNegativeText(previousText);
  return shouldAddMinus ? `${MINUS_SIGN}${typedText}` : typedText;
}
