import { clamp, range } from 'es-toolkit';
import type { Conditions } from '../performance/atmosphere';
import { SLIDER_SCALES, type ConditionName } from '../performance/snapConditions';
import type { Units } from '../records/fieldSchemas';
import type { HoverLimitType } from '../records/flight';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatSignedNumber } from '../units/format';
import { describeWeightMargin } from './describeResults';
import type { FlightEvaluation } from './evaluateFlight';
import { evaluateHover, type HoverResult } from './evaluateHover';
import type { LimitStatus } from './limitStatus';

const ROW_COUNT = 5;
const GRID_STEPS: Conditions = { pressureAltitudeFt: 1000, oatC: 5 };

interface CellMargin {
  /** unknown means out of chart. */
  status: LimitStatus;
  /** "16 kg spare" or "47 kg over". */
  marginText: string;
  /** "+16" or "−47", in the helicopter's weight unit. */
  signedMarginText: string;
}

export interface PayloadCell extends CellMargin {
  conditions: Conditions;
  isCurrent: boolean;
}

interface PayloadTable {
  oatsC: number[];
  /** Highest altitude first, as on the charts. */
  rows: { pressureAltitudeFt: number; cells: PayloadCell[] }[];
}

/** Returns count ascending values that include current, centred on it as far as the slider allows. */
function listGridValues(name: ConditionName, current: number, count: number): number[] {
  const { min, max } = SLIDER_SCALES[name];
  const step = GRID_STEPS[name];
  const firstOffset = clamp(
    -Math.floor((count - 1) / 2),
    Math.ceil((min - current) / step),
    Math.floor((max - current) / step) - (count - 1),
  );
  return range(firstOffset, firstOffset + count).map(offset => current + offset * step);
}

function describeMargin(hover: HoverResult, units: Units): CellMargin {
  if (hover.kind === 'outOfChart') {
    return { status: 'unknown', marginText: 'Out of chart', signedMarginText: '—' };
  }
  const margin = hover.marginKg / DISPLAY_UNITS[units].weight.factor;
  return {
    status: hover.status,
    marginText: describeWeightMargin(hover.marginKg, units),
    signedMarginText: formatSignedNumber(margin, 0, 'down'),
  };
}

/** Evaluates the flight's hover limit on a grid of conditions around its own. */
export function createPayloadTable(
  { helicopter, flight, weightBalance }: FlightEvaluation,
  limitType: HoverLimitType,
  columnCount: number,
): PayloadTable {
  const altitudesFt = listGridValues('pressureAltitudeFt', flight.pressureAltitudeFt, ROW_COUNT);
  const oatsC = listGridValues('oatC', flight.oatC, columnCount);
  const createCell = (conditions: Conditions): PayloadCell => ({
    conditions,
    ...describeMargin(
      evaluateHover(helicopter, { ...flight, ...conditions }, weightBalance)[limitType],
      helicopter.units,
    ),
    isCurrent:
      conditions.pressureAltitudeFt === flight.pressureAltitudeFt &&
      conditions.oatC === flight.oatC,
  });
  return {
    oatsC,
    rows: altitudesFt.reverse().map(pressureAltitudeFt => ({
      pressureAltitudeFt,
      cells: oatsC.map(oatC => createCell({ pressureAltitudeFt, oatC })),
    })),
  };
}
