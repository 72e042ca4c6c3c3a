import { findOgeCeiling, type CeilingReading } from '../../performance/ogeCeiling';
import { DISPLAY_UNITS } from '../../units/displayUnits';
import { formatAltitude, formatTemperature, formatWeight } from '../../units/format';
import type { Correction } from '../corrections';
import type { Ceiling } from '../evaluateCeiling';
import type { FlightEvaluation } from '../evaluateFlight';
import { explainConditionsLookup } from './explainLookup';
import { listCorrectionLines, qualifyLowerBound, type WorkedStep } from './workedStep';

const OAT_CHANGE_C = 10;
/** In the helicopter's weight unit. */
const WEIGHT_CHANGE = 100;

function formatCeiling(reading: CeilingReading): string {
  switch (reading.kind) {
    case 'outOfChart':
      return 'Out of chart';
    case 'noHover':
      return 'No OGE hover';
    default:
      return qualifyLowerBound(reading, formatAltitude(reading.value));
  }
}

/** A correction that lowers the hover limit raises the chart weight that is required. */
function explainRequiredWeight(
  { helicopter: { units }, performance }: FlightEvaluation,
  corrections: Correction[],
): WorkedStep {
  return {
    title: 'Find the weight to carry',
    lines: [
      { label: 'Corrected weight', value: formatWeight(performance.hoverPointWeightKg, units) },
      ...listCorrectionLines(
        corrections.map(({ label, amount }) => ({ label, amount: -amount })),
        DISPLAY_UNITS[units].weight,
      ),
      {
        label: 'Chart weight needed',
        value: formatWeight(performance.requiredChartWeightKg, units),
        isOutcome: true,
      },
    ],
  };
}

function explainSearch({ helicopter, flight }: FlightEvaluation, ceiling: Ceiling): WorkedStep[] {
  const lookups = ceiling.chartWeight.kind === 'outOfChart' ? [] : ceiling.chartWeight.lookups;
  return lookups.map(lookup => ({
    ...explainConditionsLookup(lookup, {
      title: `Follow ${formatTemperature(flight.oatC)} up the OGE chart`,
      unit: DISPLAY_UNITS[helicopter.units].weight,
      note:
        ceiling.kind === 'lowerBound'
          ? 'The chart ends here and still carries that weight, so the real ceiling is not charted.'
          : 'This is the highest altitude, rounded down to 10 ft, at which the chart carries that weight.',
    }),
    lines: [{ label: 'OGE ceiling', value: formatCeiling(ceiling), isOutcome: true }],
  }));
}

/** The ceilings of neighbouring flights, which are not part of the evaluation. */
function explainSensitivity({ helicopter, flight, performance }: FlightEvaluation): WorkedStep {
  const { airIntake, units } = helicopter;
  const weightChangeKg = WEIGHT_CHANGE * DISPLAY_UNITS[units].weight.factor;
  const weightChange = formatWeight(weightChangeKg, units);
  const createLine = (label: string, { addedC = 0, addedKg = 0 }) => ({
    label,
    value: formatCeiling(
      findOgeCeiling({
        airIntake,
        oatC: flight.oatC + addedC,
        weightKg: performance.requiredChartWeightKg + addedKg,
      }),
    ),
  });
  return {
    title: 'See what moves the ceiling',
    lines: [
      createLine(`${OAT_CHANGE_C} °C warmer`, { addedC: OAT_CHANGE_C }),
      createLine(`${OAT_CHANGE_C} °C colder`, { addedC: -OAT_CHANGE_C }),
      createLine(`${weightChange} heavier`, { addedKg: weightChangeKg }),
      createLine(`${weightChange} lighter`, { addedKg: -weightChangeKg }),
    ],
    notes: [
      'Warm air is thinner: the engine gives less power and the rotor needs more. More weight needs more power too.',
      performance.fuelToHoverKg > 0
        ? 'The altitude slider moves the ceiling only through the fuel burned to the hover point.'
        : 'The altitude slider changes your margin to the ceiling, not the ceiling.',
    ],
  };
}

export function explainCeiling(evaluation: FlightEvaluation): WorkedStep[] {
  const { ogeCeilingFt: ceiling, ogeMaxKg: ogeLimit } = evaluation.performance.results;
  if (ceiling.kind === 'outOfChart' || ogeLimit.kind === 'outOfChart') {
    return [];
  }
  const noHoverStep: WorkedStep = {
    title: 'Enter the OGE chart',
    notes: [
      `At ${formatTemperature(evaluation.flight.oatC)} the chart does not carry that weight, even at 0 ft.`,
    ],
  };
  return [
    explainRequiredWeight(evaluation, ogeLimit.corrections),
    ...(ceiling.kind === 'noHover' ? [noHoverStep] : explainSearch(evaluation, ceiling)),
    explainSensitivity(evaluation),
  ];
}
