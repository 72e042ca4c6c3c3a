import { compact } from 'es-toolkit';
import { formatAltitude, formatConditions, formatNumber } from '../units/format';
import { HOVER_LABELS } from './checkHover';
import { describeWeightMargin, formatClimbRate } from './describeResults';
import type { FlightEvaluation } from './evaluateFlight';
import type { HoverResult } from './evaluateHover';
import { getMarginStatus, MARGIN_THRESHOLDS, type LimitStatus } from './limitStatus';

interface MarginDescription {
  status: LimitStatus;
  message: string;
}

/** Describes the chart's own limit. The gross weight limit has its own violation. */
function describeHoverMargin(
  { helicopter, flight, findings }: FlightEvaluation,
  kind: keyof typeof HOVER_LABELS,
  hover: HoverResult,
): MarginDescription | null {
  if (hover.kind === 'outOfChart' || findings.some(finding => finding.kind === kind)) {
    return null;
  }
  const chartMarginKg = hover.chartLimitKg - hover.weightKg;
  if (getMarginStatus(chartMarginKg, MARGIN_THRESHOLDS.hoverWeightKg) !== hover.status) {
    return null;
  }
  const margin = describeWeightMargin(hover.marginKg, helicopter.units);
  return {
    status: hover.status,
    message: `${HOVER_LABELS[kind]}: ${margin} at ${formatConditions(flight)}`,
  };
}

/** A low OGE weight margin implies a low ceiling, so only one of the two is described. */
function describeCeilingMargin({
  flight,
  performance,
}: FlightEvaluation): MarginDescription | null {
  const { ogeMaxKg, ogeCeilingFt } = performance.results;
  if (
    ogeCeilingFt.kind !== 'value' ||
    ogeMaxKg.kind === 'outOfChart' ||
    ogeMaxKg.status !== 'within'
  ) {
    return null;
  }
  const message = `OGE ceiling: ${formatAltitude(ogeCeilingFt.marginFt)} above ${formatConditions(flight)}`;
  return { status: ogeCeilingFt.status, message };
}

function describeClimbMargin({ flight, performance }: FlightEvaluation): MarginDescription | null {
  const climb = performance.results.rocFpm;
  if (climb.kind === 'outOfChart') {
    return null;
  }
  return {
    status: climb.status,
    message: `Climb: ${formatClimbRate(climb.value)} ft/min at ${formatConditions(flight)}`,
  };
}

/** A landing without fuel has its own violation. */
export function describeFuelMargin({ fuelPlan }: FlightEvaluation): MarginDescription | null {
  if (fuelPlan.kind === 'outOfChart' || fuelPlan.reserveMin === 0) {
    return null;
  }
  return {
    status: fuelPlan.status,
    message: `Fuel: ${formatNumber(fuelPlan.reserveMin, 0, 'down')} min left at landing`,
  };
}

/** Returns the red and amber margins that no finding already reports. */
export function describeLowMargins(evaluation: FlightEvaluation): MarginDescription[] {
  const { igeMaxKg, ogeMaxKg } = evaluation.performance.results;
  return compact([
    describeHoverMargin(evaluation, 'ogeHover', ogeMaxKg),
    describeHoverMargin(evaluation, 'igeHover', igeMaxKg),
    describeCeilingMargin(evaluation),
    describeClimbMargin(evaluation),
    describeFuelMargin(evaluation),
  ]).filter(margin => margin.status !== 'within');
}
