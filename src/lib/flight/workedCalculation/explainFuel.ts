import { describeOutOfChart } from '../../performance/outOfChart';
import type { Units } from '../../records/fieldSchemas';
import type { Flight } from '../../records/flight';
import { DISPLAY_UNITS, type DisplayUnit } from '../../units/displayUnits';
import { formatConditions, formatNumber, formatQuantity, formatWeight } from '../../units/format';
import { getLandingFuelKg } from '../../weightBalance/loadProfile';
import type { FlightEvaluation } from '../evaluateFlight';
import { getLegDraft } from '../legDraft';
import { MARGIN_THRESHOLDS } from '../limitStatus';
import { explainConditionsLookup } from './explainLookup';
import { listCorrectionLines, type WorkedStep } from './workedStep';

/** Returns the fuel rate unit with one decimal, which a correction of 1% needs. */
export function getPreciseFuelRateUnit(units: Units): DisplayUnit {
  return { ...DISPLAY_UNITS[units].fuelRate, decimalCount: 1 };
}

function describePlanningRate(flight: Flight): string {
  const { fuelKgPerH, cruiseAltitudeFt } = getLegDraft(flight);
  if (fuelKgPerH !== undefined) {
    return 'The planning rate is the one that you typed on the E6B.';
  }
  const cruise = formatConditions({ pressureAltitudeFt: cruiseAltitudeFt, oatC: flight.oatC });
  return `The planning rate is this chart, corrected, at the cruise altitude set on the E6B (${cruise}). The rate at a high hover site would understate a low leg.`;
}

function explainReserve({ helicopter: { units }, flight, fuelPlan }: FlightEvaluation): WorkedStep {
  const title = 'Find the reserve at landing';
  if (fuelPlan.kind === 'outOfChart') {
    return {
      title,
      notes: [describePlanningRate(flight), `${describeOutOfChart(fuelPlan.reason, units)}.`],
    };
  }
  const { cautionBelow, exceededBelow } = MARGIN_THRESHOLDS.reserveMin;
  return {
    title,
    lines: [
      { label: 'Landing fuel', value: formatWeight(getLandingFuelKg(flight), units, 'down') },
      {
        label: 'Planning rate',
        value: `÷ ${formatQuantity(fuelPlan.planningRateKgPerH, getPreciseFuelRateUnit(units))}`,
      },
      {
        label: 'Reserve',
        value: `${formatNumber(fuelPlan.reserveMin, 0, 'down')} min`,
        isOutcome: true,
      },
    ],
    notes: [
      describePlanningRate(flight),
      `Amber is under ${cautionBelow} min and red under ${exceededBelow} min. Those thresholds are Hoverline’s, not the manual’s.`,
    ],
  };
}

export function explainFuel(evaluation: FlightEvaluation): WorkedStep[] {
  const consumption = evaluation.performance.results.fuelKgPerH;
  if (consumption.kind === 'outOfChart') {
    return [];
  }
  const { units } = evaluation.helicopter;
  const unit = getPreciseFuelRateUnit(units);
  return [
    ...consumption.chartRate.lookups.map(lookup =>
      explainConditionsLookup(lookup, { title: 'Read the cruise chart', unit, rounding: 'up' }),
    ),
    {
      title: 'Apply corrections and round up',
      lines: [
        { label: 'Chart rate', value: formatQuantity(consumption.chartRate.value, unit, 'up') },
        ...listCorrectionLines(consumption.corrections, unit),
        {
          label: 'Fuel consumption',
          value: formatQuantity(consumption.value, DISPLAY_UNITS[units].fuelRate, 'up'),
          isOutcome: true,
        },
      ],
    },
    explainReserve(evaluation),
  ];
}
