export interface Comparison {
  actual: number | null | undefined;
  expected: number;
  tolerance: number;
}

/** Returns no comparison when expected is null, which means that the source did not publish it. */
export function compareValues(
  actual: Comparison['actual'],
  expected: number | null,
  tolerance: number,
): Comparison[] {
  return expected === null ? [] : [{ actual, expected, tolerance }];
}

export function isWithinTolerance({ actual, expected, tolerance }: Comparison): boolean {
  return typeof actual === 'number' && Math.abs(actual - expected) <= tolerance;
}
