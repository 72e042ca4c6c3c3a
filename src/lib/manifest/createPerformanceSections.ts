import { compact } from 'es-toolkit';
import { getActivePenalties } from '../aircraft/penalties';
import { describeBurnProblem } from '../flight/describeReserve';
import {
  DENSITY_ALTITUDE_DISPLAY_STEP_FT,
  describeResults,
  RESULT_LABELS,
  RESULT_NAMES,
} from '../flight/describeResults';
import type { FlightEvaluation } from '../flight/evaluateFlight';
import { getLegDraft } from '../flight/legDraft';
import { getUnconfirmedStatus } from '../flight/limitStatus';
import { CRUISE_MODE_LABELS } from '../performance/fuelConsumption';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatNumber, formatSignedNumber, formatWeight, MINUS_SIGN } from '../units/format';
import { roundToStep } from '../units/rounding';
import type { Entry, Manifest, ResultRow } from './manifest';
import {
  createFixedUnit,
  createMeasurement,
  createSignedMeasurement,
  FEET,
  MINUTES,
} from './measurement';

const CELSIUS = createFixedUnit('°C');

function createConditionEntries({ flight, performance }: FlightEvaluation): Entry[] {
  const confirmationNote = flight.hasConfirmedConditions ? undefined : 'Not confirmed';
  const densityAltitudeFt = roundToStep(
    performance.densityAltitudeFt,
    DENSITY_ALTITUDE_DISPLAY_STEP_FT,
  );
  return [
    {
      label: 'Pressure altitude',
      content: createMeasurement(flight.pressureAltitudeFt, FEET),
      note: confirmationNote ?? (flight.pressureAltitudeFt < 0 ? 'Charts read at 0 ft' : undefined),
    },
    {
      label: 'OAT',
      content: createSignedMeasurement(flight.oatC, CELSIUS),
      note: confirmationNote,
    },
    {
      label: 'ISA deviation',
      content: createSignedMeasurement(performance.isaDeviationC, CELSIUS),
    },
    { label: 'Density altitude', content: createMeasurement(densityAltitudeFt, FEET) },
    { label: 'Time to hover point', content: createMeasurement(flight.timeToHoverMin, MINUTES) },
    { label: 'Cruise', content: CRUISE_MODE_LABELS[flight.cruiseMode] },
  ];
}

function createCorrectionEntries({ helicopter, flight }: FlightEvaluation): Entry[] {
  const describeHoverLoss = (weightKg: number) =>
    `hover ${formatWeight(-weightKg, helicopter.units)}`;
  const entries = getActivePenalties(helicopter, flight).map(penalty => ({
    label: penalty.label,
    content: compact([
      penalty.hoverWeightKg > 0 && describeHoverLoss(penalty.hoverWeightKg),
      `climb ${formatNumber(-penalty.climbFpm)} ft/min`,
      `fuel ${formatSignedNumber(penalty.fuelPercent[flight.cruiseMode])}%`,
    ]).join(', '),
  }));
  if (helicopter.hoverReserveKg > 0) {
    entries.push({ label: 'Hover reserve', content: describeHoverLoss(helicopter.hoverReserveKg) });
  }
  return entries.length > 0 ? entries : [{ label: 'Corrections', content: 'None' }];
}

/** The inverse of formatNumber. */
function parseFormattedNumber(text: string): number {
  return Number(text.replace(MINUS_SIGN, '-').replace(/,/g, ''));
}

function createResultRows(evaluation: FlightEvaluation): ResultRow[] {
  const { hasConfirmedConditions, hookLoadKg } = evaluation.flight;
  const descriptions = describeResults(evaluation);
  return RESULT_NAMES.map(name => {
    const { figure, status, marginText, note } = descriptions[name];
    return {
      label: RESULT_LABELS[name],
      figure: figure && { ...figure, value: parseFormattedNumber(figure.text) },
      status: hasConfirmedConditions ? status : getUnconfirmedStatus(status),
      marginText,
      note: name === 'igeMaxKg' && hookLoadKg > 0 ? `Load released · ${note}` : note,
    };
  });
}

function createFuelEntries(evaluation: FlightEvaluation): Entry[] {
  const { helicopter, flight, fuelPlan } = evaluation;
  const { weight, density, fuelRate } = DISPLAY_UNITS[helicopter.units];
  const entries: Entry[] = [
    { label: 'Density', content: createMeasurement(helicopter.fuelDensityKgPerL, density) },
    { label: 'Planned burn', content: createMeasurement(flight.fuelBurnKg, weight, 'up') },
  ];
  if (fuelPlan.kind === 'outOfChart') {
    return [...entries, { label: 'Planning rate', content: 'Out of chart' }];
  }
  return [
    ...entries,
    {
      label: 'Planning rate',
      content: createMeasurement(fuelPlan.planningRateKgPerH, fuelRate, 'up'),
      note: getLegDraft(flight).fuelKgPerH === undefined ? undefined : 'Entered by the pilot',
    },
    { label: 'Endurance', content: createMeasurement(fuelPlan.enduranceMin, MINUTES, 'down') },
    {
      label: 'Left at landing',
      content: createMeasurement(fuelPlan.reserveMin, MINUTES, 'down'),
      note: describeBurnProblem(evaluation),
    },
  ];
}

export function createPerformanceSections(
  evaluation: FlightEvaluation,
): Pick<Manifest, 'conditions' | 'corrections' | 'results' | 'fuel'> {
  return {
    conditions: createConditionEntries(evaluation),
    corrections: createCorrectionEntries(evaluation),
    results: createResultRows(evaluation),
    fuel: createFuelEntries(evaluation),
  };
}
