import type { Units } from '../records/fieldSchemas';
import type { Flight } from '../records/flight';
import { formatConditions, formatWeight } from '../units/format';
import { isAbove } from '../units/rounding';
import type { HoverResult } from './evaluateHover';
import type { PerfResult } from './evaluatePerformance';
import { createCaution, createViolation, type Finding } from './finding';

export const HOVER_LABELS = { igeHover: 'IGE hover', ogeHover: 'OGE hover' };

/** The OGE limit blocks only with a hook load, since a departure in ground effect is legal. */
export function checkHover(results: PerfResult, flight: Flight, units: Units): Finding[] {
  // The gross weight limit is left to checkEnvelope.
  const checkChartLimit = (kind: keyof typeof HOVER_LABELS, hover: HoverResult): Finding[] => {
    if (hover.kind === 'outOfChart' || !isAbove(hover.weightKg, hover.chartLimitKg)) {
      return [];
    }
    const excess = formatWeight(hover.weightKg - hover.chartLimitKg, units, 'up');
    return [
      createViolation(kind, `${HOVER_LABELS[kind]}: ${excess} over at ${formatConditions(flight)}`),
    ];
  };

  return checkChartLimit('igeHover', results.igeMaxKg).concat(
    flight.hookLoadKg > 0 ? checkChartLimit('ogeHover', results.ogeMaxKg) : [],
    flight.isHeatingOn
      ? [createCaution('heatingOn', 'Heating is forbidden at take-off power: turn it off to hover')]
      : [],
  );
}
