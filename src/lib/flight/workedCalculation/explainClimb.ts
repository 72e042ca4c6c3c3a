import { compact } from 'es-toolkit';
import type { AirIntake } from '../../records/helicopter';
import type { DisplayUnit } from '../../units/displayUnits';
import { formatNumber, formatQuantity, formatWeight } from '../../units/format';
import { isAbove } from '../../units/rounding';
import { formatClimbRate } from '../describeResults';
import type { FlightEvaluation } from '../evaluateFlight';
import { explainConditionsLookup, explainLookup } from './explainLookup';
import { listCorrectionLines, qualifyLowerBound, type WorkedStep } from './workedStep';

const CLIMB_RATE_UNIT: DisplayUnit = { symbol: 'ft/min', factor: 1, decimalCount: 0 };
const CLIMB_INDEX_UNIT: DisplayUnit = { symbol: 'index', factor: 1, decimalCount: 3 };
const PRINTED_EXAMPLE_FPM: Record<AirIntake, number> = { standard: 1560, sandFilter: 1330 };

function explainDensityCorrection({
  helicopter: { units },
  weightBalance: { takeoffWeightKg },
  performance: { densityCorrectedWeightKg },
}: FlightEvaluation): WorkedStep {
  return {
    title: 'Correct the weight for air density',
    lines: [
      { label: 'Take-off weight', value: formatWeight(takeoffWeightKg, units) },
      {
        label: 'Density ratio',
        value: `÷ ${formatNumber(takeoffWeightKg / densityCorrectedWeightKg, 4)}`,
      },
      {
        label: 'Climb chart weight',
        value: formatWeight(densityCorrectedWeightKg, units),
        isOutcome: true,
      },
    ],
    notes: [
      'The density ratio compares this air with ISA at sea level. The manual calls the result corrected weight.',
    ],
  };
}

export function explainClimb(evaluation: FlightEvaluation): WorkedStep[] {
  const { helicopter, performance } = evaluation;
  const climb = performance.results.rocFpm;
  if (climb.kind === 'outOfChart') {
    return [];
  }
  const { chartRate } = climb;
  const [indexLookup, rateLookup] = chartRate.lookups;
  const isLighterThanChart =
    rateLookup && isAbove(rateLookup.rowInterval.input, performance.densityCorrectedWeightKg);
  return compact([
    explainDensityCorrection(evaluation),
    indexLookup &&
      explainConditionsLookup(indexLookup, {
        title: 'Enter the first panel with altitude and OAT',
        unit: CLIMB_INDEX_UNIT,
        note: 'The index is where your line crosses to the second panel. The manual does not number it.',
      }),
    rateLookup &&
      explainLookup(
        rateLookup,
        {
          title: 'Cross to the weight in the second panel',
          unit: CLIMB_RATE_UNIT,
          rounding: 'down',
          note: isLighterThanChart
            ? 'You are lighter than the chart’s lightest curve, so that curve is used.'
            : undefined,
        },
        {
          formatRow: weightKg => formatWeight(weightKg, helicopter.units),
          formatColumn: climbIndex => formatNumber(climbIndex, CLIMB_INDEX_UNIT.decimalCount),
        },
      ),
    {
      title: 'Apply corrections and round down',
      lines: [
        {
          label: 'Chart rate',
          value: qualifyLowerBound(
            chartRate,
            formatQuantity(chartRate.value, CLIMB_RATE_UNIT, 'down'),
          ),
        },
        ...listCorrectionLines(climb.corrections, CLIMB_RATE_UNIT),
        {
          label: 'Rate of climb',
          value: qualifyLowerBound(climb, `${formatClimbRate(climb.value)} ft/min`),
          isOutcome: true,
        },
      ],
      notes: [
        `The manual’s example (2,000 kg at 8,000 ft, +15 °C) prints 2,700 kg and ${formatQuantity(PRINTED_EXAMPLE_FPM[helicopter.airIntake], CLIMB_RATE_UNIT)}, a little above its own curves. Hoverline follows the curves.`,
      ],
    },
  ]);
}
