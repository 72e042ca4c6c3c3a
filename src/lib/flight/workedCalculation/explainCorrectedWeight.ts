import { formatNumber, formatQuantity, formatWeight } from '../../units/format';
import { describeWeightMargin } from '../describeResults';
import type { FlightEvaluation } from '../evaluateFlight';
import { getPreciseFuelRateUnit } from './explainFuel';
import type { WorkedStep } from './workedStep';

export function explainCorrectedWeight({
  helicopter: { units },
  flight,
  weightBalance,
  performance,
}: FlightEvaluation): WorkedStep[] {
  const { correctedWeightKg: weight, ogeMaxKg: ogeLimit, fuelKgPerH } = performance.results;
  if (weight.kind === 'outOfChart' || ogeLimit.kind === 'outOfChart') {
    return [];
  }
  return [
    {
      title: 'Find the fuel burned to the hover point',
      lines: [
        { label: 'Time to hover point', value: `${formatNumber(flight.timeToHoverMin, 1)} min` },
        {
          label: 'Fuel consumption',
          value:
            fuelKgPerH.kind === 'outOfChart'
              ? 'Out of chart'
              : formatQuantity(fuelKgPerH.value, getPreciseFuelRateUnit(units)),
        },
        {
          label: 'Fuel burned',
          value: formatWeight(performance.fuelToHoverKg, units),
          isOutcome: true,
        },
      ],
      notes: [
        `Time × consumption, and never more than the planned burn of ${formatWeight(flight.fuelBurnKg, units)}.`,
      ],
    },
    {
      title: 'Subtract it',
      lines: [
        { label: 'Take-off weight', value: formatWeight(weightBalance.takeoffWeightKg, units) },
        { label: 'Fuel burned', value: formatWeight(-performance.fuelToHoverKg, units) },
        { label: 'Corrected weight', value: formatWeight(weight.value, units), isOutcome: true },
      ],
      notes: [
        'This weight sets the OGE ceiling. The IGE and OGE margins use the take-off weight.',
        `The manual’s climb chart uses the same words for another figure: weight ÷ density ratio, here ${formatWeight(performance.densityCorrectedWeightKg, units)}. Rate of climb shows that calculation.`,
      ],
    },
    {
      title: 'Compare with the OGE limit',
      lines: [
        { label: 'OGE max weight', value: formatWeight(ogeLimit.value, units, 'down') },
        { label: 'Margin', value: describeWeightMargin(weight.marginKg, units), isOutcome: true },
      ],
    },
  ];
}
