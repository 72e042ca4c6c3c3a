import { CHART_RANGE } from '../aircraft/performanceTables';
import type { Units } from '../records/fieldSchemas';
import { formatAltitude, formatTemperature, formatWeight } from '../units/format';

export type OutOfChartReason =
  | { kind: 'oatTooLow' }
  | { kind: 'oatTooHigh'; pressureAltitudeFt: number; maxOatC: number }
  | { kind: 'pressureAltitudeTooHigh'; maxPressureAltitudeFt: number }
  | { kind: 'densityAltitudeTooHigh' }
  | { kind: 'climbWeightTooHigh'; maxWeightKg: number }
  | { kind: 'negativeClimb' };

export interface OutOfChart {
  kind: 'outOfChart';
  reason: OutOfChartReason;
}

export function createOutOfChart(reason: OutOfChartReason): OutOfChart {
  return { kind: 'outOfChart', reason };
}

export function describeOutOfChart(reason: OutOfChartReason, units: Units): string {
  switch (reason.kind) {
    case 'oatTooLow':
      return `Colder than ${formatTemperature(CHART_RANGE.minOatC)}, where the charts end`;
    case 'oatTooHigh':
      return `Hotter than ISA +${CHART_RANGE.maxIsaDeviationC}: the limit at ${formatAltitude(reason.pressureAltitudeFt)} is ${formatTemperature(reason.maxOatC, 'down')}`;
    case 'pressureAltitudeTooHigh':
      return `Higher than ${formatAltitude(reason.maxPressureAltitudeFt)}, where the chart ends`;
    case 'densityAltitudeTooHigh':
      return `Density altitude is above ${formatAltitude(CHART_RANGE.maxDensityAltitudeFt)}`;
    case 'climbWeightTooHigh':
      return `The climb chart ends at ${formatWeight(reason.maxWeightKg, units, 'down')}, corrected for density`;
    case 'negativeClimb':
      return 'No climb at this weight and these conditions';
  }
}
