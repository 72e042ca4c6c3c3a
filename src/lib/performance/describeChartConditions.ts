import type { AirIntake } from '../records/helicopter';

/** Returns the aircraft configuration that every performance chart assumes, as part of a sentence. */
export function describeChartConditions(airIntake: AirIntake): string {
  const filterCondition = airIntake === 'sandFilter' ? ', sand filter not operating' : '';
  return `heating and demisting off, electrical load at most 50 A${filterCondition}`;
}
