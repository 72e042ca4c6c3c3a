import { compareAtmosphere } from './atmosphere';
import { compareChartReading } from './chartReadings';
import { isWithinTolerance, type Comparison } from './comparison';
import { compareGreatCircle } from './greatCircle';
import { compareWindTriangle } from './windTriangle';

/** For each CSV file, the function that compares one of its rows with the app's calculation. */
export const ROW_COMPARERS = {
  'atmosphere.csv': compareAtmosphere,
  'chart-readings.csv': compareChartReading,
  'great-circle.csv': compareGreatCircle,
  'wind-triangle.csv': compareWindTriangle,
};

/** Reports the outcome on an engine that has no test runner. */
export function assertComparisons(comparisons: Comparison[]): void {
  const failures = comparisons.filter(comparison => !isWithinTolerance(comparison));
  console.log(`Hermes: ${comparisons.length - failures.length} passed, ${failures.length} failed`);
  if (failures.length > 0) {
    throw new Error(`Reference values outside their tolerance: ${JSON.stringify(failures)}`);
  }
}
