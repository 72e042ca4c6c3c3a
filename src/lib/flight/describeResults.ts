import { describeOutOfChart, type OutOfChart } from '../performance/outOfChart';
import type { Units } from '../records/fieldSchemas';
import { DISPLAY_UNITS } from '../units/displayUnits';
import {
  formatAltitude,
  formatNumber,
  formatQuantity,
  formatTemperature,
  formatValue,
  formatWeight,
} from '../units/format';
import { isBelow, roundToStep } from '../units/rounding';
import { describeReserve } from './describeReserve';
import type { FlightEvaluation } from './evaluateFlight';
import type { HoverLimit, HoverResult } from './evaluateHover';
import type { PerfResult } from './evaluatePerformance';
import { MARGIN_THRESHOLDS, type LimitStatus } from './limitStatus';

export const DENSITY_ALTITUDE_DISPLAY_STEP_FT = 10;
const CLIMB_DISPLAY_STEP_FPM = 10;

export type ResultName = keyof PerfResult;

export const RESULT_LABELS: Record<ResultName, string> = {
  igeMaxKg: 'IGE max weight',
  ogeMaxKg: 'OGE max weight',
  ogeCeilingFt: 'OGE ceiling',
  correctedWeightKg: 'Corrected weight',
  rocFpm: 'Rate of climb',
  fuelKgPerH: 'Fuel consumption',
};

export const RESULT_NAMES = Object.keys(RESULT_LABELS) as ResultName[];

/** A performance result, rounded and worded for display. */
export interface ResultDescription {
  /** Null when there is no figure. marginText then says so and note gives the reason. */
  figure: { text: string; unit: string; isLowerBound: boolean } | null;
  note: string;
  status: LimitStatus;
  marginText: string;
}

function describeMissingResult({ reason }: OutOfChart, units: Units): ResultDescription {
  return {
    figure: null,
    note: describeOutOfChart(reason, units),
    status: 'exceeded',
    marginText: 'Out of chart',
  };
}

/** Returns "16 kg spare" or "47 kg over", rounded to the safe side. */
export function describeWeightMargin(marginKg: number, units: Units, spareWord = 'spare'): string {
  return isBelow(marginKg, 0)
    ? `${formatWeight(-marginKg, units, 'up')} over`
    : `${formatWeight(marginKg, units, 'down')} ${spareWord}`;
}

function describeGoverningLimit(hover: HoverLimit, units: Units): string {
  if (hover.governingLimit === 'chart') {
    return hover.corrections.length > 0 ? 'Chart limit, corrected' : 'Chart limit';
  }
  const bound = hover.chartWeight.kind === 'lowerBound' ? '≥' : '';
  return `Gross limit · chart ${bound}${formatValue(hover.chartLimitKg, DISPLAY_UNITS[units].weight, 'down')}`;
}

function describeHover(hover: HoverResult, units: Units): ResultDescription {
  if (hover.kind === 'outOfChart') {
    return describeMissingResult(hover, units);
  }
  const unit = DISPLAY_UNITS[units].weight;
  return {
    figure: {
      text: formatValue(hover.value, unit, 'down'),
      unit: unit.symbol,
      isLowerBound: hover.kind === 'lowerBound',
    },
    note: describeGoverningLimit(hover, units),
    status: hover.status,
    marginText: describeWeightMargin(hover.marginKg, units),
  };
}

function describeCeiling({ helicopter, flight, performance }: FlightEvaluation): ResultDescription {
  const ceiling = performance.results.ogeCeilingFt;
  if (ceiling.kind === 'outOfChart') {
    return describeMissingResult(ceiling, helicopter.units);
  }
  const temperature = formatTemperature(flight.oatC);
  if (ceiling.kind === 'noHover') {
    return {
      figure: null,
      note: `Too heavy at 0 ft, ${temperature}`,
      status: 'exceeded',
      marginText: 'No OGE hover',
    };
  }
  const isLowerBound = ceiling.kind === 'lowerBound';
  const margin = formatAltitude(Math.abs(ceiling.marginFt));
  return {
    figure: { text: formatNumber(ceiling.value), unit: 'ft', isLowerBound },
    note: isLowerBound ? `Chart ends, at ${temperature}` : `At ${temperature}`,
    status: ceiling.status,
    marginText: `${margin} ${ceiling.marginFt < 0 ? 'below' : 'above'}`,
  };
}

function describeCorrectedWeight({
  helicopter: { units },
  performance,
}: FlightEvaluation): ResultDescription {
  const weight = performance.results.correctedWeightKg;
  if (weight.kind === 'outOfChart') {
    return describeMissingResult(weight, units);
  }
  const unit = DISPLAY_UNITS[units].weight;
  return {
    figure: { text: formatValue(weight.value, unit), unit: unit.symbol, isLowerBound: false },
    note: `Climb chart ${formatWeight(performance.densityCorrectedWeightKg, units)}`,
    status: weight.status,
    marginText: `${describeWeightMargin(weight.marginKg, units, 'under')} OGE`,
  };
}

export function formatClimbRate(rocFpm: number): string {
  return formatNumber(roundToStep(rocFpm, CLIMB_DISPLAY_STEP_FPM, 'down'));
}

function describeClimb({ helicopter, performance }: FlightEvaluation): ResultDescription {
  const climb = performance.results.rocFpm;
  if (climb.kind === 'outOfChart') {
    return describeMissingResult(climb, helicopter.units);
  }
  const { cautionBelow, exceededBelow } = MARGIN_THRESHOLDS.climbFpm;
  const thresholdFpm = climb.status === 'exceeded' ? exceededBelow : cautionBelow;
  return {
    figure: {
      text: formatClimbRate(climb.value),
      unit: 'ft/min',
      isLowerBound: climb.kind === 'lowerBound',
    },
    note: `At Vy ${formatNumber(performance.vyKt)} kt`,
    status: climb.status,
    marginText: `${climb.status === 'within' ? 'Over' : 'Under'} ${thresholdFpm} ft/min`,
  };
}

function describeFuelConsumption(evaluation: FlightEvaluation): ResultDescription {
  const { performance, fuelPlan } = evaluation;
  const { units } = evaluation.helicopter;
  const consumption = performance.results.fuelKgPerH;
  if (consumption.kind === 'outOfChart') {
    return describeMissingResult(consumption, units);
  }
  const unit = DISPLAY_UNITS[units].fuelRate;
  const figure = {
    text: formatValue(consumption.value, unit, 'up'),
    unit: unit.symbol,
    isLowerBound: false,
  };
  const { status, text: marginText } = describeReserve(evaluation);
  const note =
    fuelPlan.kind === 'outOfChart'
      ? describeOutOfChart(fuelPlan.reason, units)
      : `Planning ${formatQuantity(fuelPlan.planningRateKgPerH, unit, 'up')}`;
  return { figure, note, status, marginText };
}

export function describeResults(
  evaluation: FlightEvaluation,
): Record<ResultName, ResultDescription> {
  const { igeMaxKg, ogeMaxKg } = evaluation.performance.results;
  const { units } = evaluation.helicopter;
  return {
    igeMaxKg: describeHover(igeMaxKg, units),
    ogeMaxKg: describeHover(ogeMaxKg, units),
    ogeCeilingFt: describeCeiling(evaluation),
    correctedWeightKg: describeCorrectedWeight(evaluation),
    rocFpm: describeClimb(evaluation),
    fuelKgPerH: describeFuelConsumption(evaluation),
  };
}
