/** Absorbs floating-point error only. It is far below any value that a user can enter. */
const TOLERANCE = 1e-9;

/** Capability and spare margin round down; fuel required and any excess round up. */
export type Rounding = 'nearest' | 'down' | 'up';

const ROUNDING_FUNCTIONS: Record<Rounding, (value: number) => number> = {
  nearest: value => Math.sign(value) * Math.round(Math.abs(value) + TOLERANCE),
  down: value => Math.floor(value + TOLERANCE),
  up: value => Math.ceil(value - TOLERANCE),
};

/** Returns whether value is greater than limit. A value exactly on the limit is not. */
export function isAbove(value: number, limit: number): boolean {
  return value > limit + TOLERANCE;
}

export function isBelow(value: number, limit: number): boolean {
  return value < limit - TOLERANCE;
}

function roundToInteger(value: number, rounding: Rounding): number {
  // Adding 0 converts -0 to 0.
  return ROUNDING_FUNCTIONS[rounding](value) + 0;
}

export function roundToDecimals(
  value: number,
  decimalCount: number,
  rounding: Rounding = 'nearest',
): number {
  const scale = 10 ** decimalCount;
  return roundToInteger(value * scale, rounding) / scale;
}

export function roundToStep(value: number, step: number, rounding: Rounding = 'nearest'): number {
  return roundToInteger(value / step, rounding) * step;
}
