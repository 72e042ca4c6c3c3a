import { clamp } from 'es-toolkit';
import type { Range } from '../records/ranges';
import type { DisplayUnit } from './displayUnits';
import { formatNumber, MINUS_SIGN } from './format';
import { parseNumber, splitSign, type AmbiguousMark } from './parseNumber';
import { isAbove, isBelow, roundToDecimals, type Rounding } from './rounding';

export interface SideLabels {
  negative: string;
  positive: string;
}

/** The rules of one kind of number field. */
export interface NumberFormat {
  unit: Pick<DisplayUnit, 'symbol' | 'factor'>;
  /** In base units. */
  range: Range;
  maxDecimalCount: number;
  /** Shorter text is padded with leading zeros, as a bearing is. For unsigned values only. */
  minLength?: number;
  ambiguousMark: AmbiguousMark;
  /** The value of an empty field. When omitted, an empty field is invalid. */
  emptyValue?: number | null;
  /** Names for the two signs, such as L and R. When omitted, a negative value has a minus sign. */
  sideLabels?: SideLabels;
  /** Maps a valid value to the value that is stored. */
  normalizeValue?: (value: number) => number;
}

export interface InvalidNumber {
  text: string;
  message: string;
}

/** The content of a number field: a value in base units, empty (null), or invalid text. */
export type NumberInput = number | null | InvalidNumber;

export function isInvalidNumber(input: unknown): input is InvalidNumber {
  return typeof input === 'object' && input !== null && 'text' in input && 'message' in input;
}

function describeRange({ unit, range, maxDecimalCount }: NumberFormat): string {
  const formatBound = (bound: number, rounding: Rounding) => {
    const value = bound / unit.factor;
    const decimalCount = Math.abs(value) >= 1000 ? 0 : maxDecimalCount;
    return formatNumber(value, decimalCount, rounding).replace(/\.0+$|(\.\d*?)0+$/, '$1');
  };
  return `Enter ${formatBound(range.min, 'up')} to ${formatBound(range.max, 'down')} ${unit.symbol}`;
}

/** Parses text in the format's unit, converts it to base units and validates the range. */
export function parseNumberInput(text: string, format: NumberFormat): NumberInput {
  // A side is a button, not typed text, so a field with only a side is empty.
  if ((format.sideLabels ? splitSign(text).magnitudeText : text.trim()) === '') {
    return format.emptyValue === undefined
      ? { text, message: 'Enter a number' }
      : format.emptyValue;
  }
  const typedValue = parseNumber(text, format.ambiguousMark);
  if (typedValue === null) {
    return { text, message: 'This is not a number' };
  }
  const { min, max } = format.range;
  const baseValue = typedValue * format.unit.factor;
  if (isBelow(baseValue, min) || isAbove(baseValue, max)) {
    return { text, message: describeRange(format) };
  }
  // Removes the floating-point error that the range check allows and the record schemas do not.
  const value = clamp(baseValue, min, max);
  return format.normalizeValue?.(value) ?? value;
}

/** Returns text that parseNumberInput reads back as input, within maxDecimalCount. */
export function formatNumberInput(input: NumberInput, format: NumberFormat): string {
  if (isInvalidNumber(input)) {
    return input.text;
  }
  if (input === null || input === format.emptyValue) {
    return '';
  }
  const value = roundToDecimals(input / format.unit.factor, format.maxDecimalCount);
  return String(value)
    .replace('-', MINUS_SIGN)
    .padStart(format.minLength ?? 0, '0');
}
