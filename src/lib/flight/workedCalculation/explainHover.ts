import { compact } from 'es-toolkit';
import type { HoverLimitType } from '../../records/flight';
import { DISPLAY_UNITS } from '../../units/displayUnits';
import { formatWeight } from '../../units/format';
import { describeWeightMargin } from '../describeResults';
import type { FlightEvaluation } from '../evaluateFlight';
import { getHoverWeightLabel, HOVER_RESULT_NAMES } from '../hoverLimitTypes';
import { MARGIN_THRESHOLDS } from '../limitStatus';
import { explainConditionsLookup } from './explainLookup';
import { listCorrectionLines, qualifyLowerBound, type WorkedStep } from './workedStep';

export function explainHover(
  { helicopter: { units }, flight, performance }: FlightEvaluation,
  limitType: HoverLimitType,
): WorkedStep[] {
  const hover = performance.results[HOVER_RESULT_NAMES[limitType]];
  if (hover.kind === 'outOfChart') {
    return [];
  }
  const { chartWeight, corrections } = hover;
  const unit = DISPLAY_UNITS[units].weight;
  const formatLimit = (weightKg: number) => formatWeight(weightKg, units, 'down');
  return [
    ...chartWeight.lookups.map(lookup =>
      explainConditionsLookup(lookup, {
        title: `Read the ${lookup.table.kind} chart`,
        unit,
        rounding: 'down',
      }),
    ),
    {
      title: 'Take the lower limit',
      lines: compact([
        {
          label: 'Chart weight',
          value: qualifyLowerBound(chartWeight, formatLimit(chartWeight.value)),
        },
        ...listCorrectionLines(corrections, unit),
        corrections.length > 0 && {
          label: 'Chart limit, corrected',
          value: qualifyLowerBound(chartWeight, formatLimit(hover.chartLimitKg)),
        },
        { label: 'Gross weight limit', value: formatLimit(hover.maxGrossWeightKg) },
        {
          label: hover.governingLimit === 'chart' ? 'The chart governs' : 'Gross weight governs',
          value: qualifyLowerBound(hover, formatLimit(hover.value)),
          isOutcome: true,
        },
      ]),
      notes: compact([
        chartWeight.lookups.length > 1 &&
          'The IGE chart’s weight axis has ended. A weight that hovers OGE also hovers IGE, so the OGE chart weight is used.',
      ]),
    },
    {
      title: 'Compare with your weight',
      lines: [
        {
          label: getHoverWeightLabel(flight, limitType),
          value: formatWeight(hover.weightKg, units),
        },
        { label: 'Margin', value: describeWeightMargin(hover.marginKg, units), isOutcome: true },
      ],
      notes: [
        `Amber means within ${formatWeight(MARGIN_THRESHOLDS.hoverWeightKg.cautionBelow, units)} of the chart’s limit. That threshold is Hoverline’s, not the manual’s.`,
      ],
    },
  ];
}
