import { Button } from '../../components/Button';
import { FlightNumberField } from '../../components/flight/FlightNumberField';
import type { FlightEvaluation } from '../../lib/flight/evaluateFlight';
import { TIME_TO_HOVER_RANGE_MIN } from '../../lib/records/ranges';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { formatWeight } from '../../lib/units/format';
import type { NumberFormat } from '../../lib/units/numberInput';
import { isBelow, roundToDecimals } from '../../lib/units/rounding';

const FIELD_ID = 'timeToHoverMin';

const TIME_FORMAT: NumberFormat = {
  unit: { symbol: 'min', factor: 1 },
  range: TIME_TO_HOVER_RANGE_MIN,
  maxDecimalCount: 1,
  ambiguousMark: 'decimal',
  emptyValue: 0,
};

/** Rounds down, which credits less fuel. Returns null without a solved leg that fits the field. */
function getLegTimeMin({ leg }: FlightEvaluation): number | null {
  return leg?.kind === 'solved' && leg.results.eteMin <= TIME_TO_HOVER_RANGE_MIN.max
    ? roundToDecimals(leg.results.eteMin, TIME_FORMAT.maxDecimalCount, 'down')
    : null;
}

function describeFuelToHover({ helicopter, flight, performance }: FlightEvaluation): string {
  if (flight.timeToHoverMin === 0) {
    return 'Fuel burned on the way lowers the corrected weight and raises the OGE ceiling.';
  }
  const fuel = formatWeight(performance.fuelToHoverKg, helicopter.units);
  return isBelow(performance.fuelToHoverKg, flight.fuelBurnKg)
    ? `${fuel} of fuel is burned on the way.`
    : `Only the planned burn on Loading is counted: ${fuel}.`;
}

export function TimeToHoverField() {
  const store = useAppStore();
  const evaluation = useFlightEvaluation();
  const invalidFieldIds = Object.keys(useAppState(state => state.workingCopy.invalidEntries));
  const { timeToHoverMin } = evaluation.flight;
  // An invalid entry in another field may have left the leg stale.
  const legTimeMin = invalidFieldIds.some(fieldId => fieldId !== FIELD_ID)
    ? null
    : getLegTimeMin(evaluation);
  const hasInvalidEntry = invalidFieldIds.length > 0;
  const canUseLegTime = legTimeMin !== null && (hasInvalidEntry || legTimeMin !== timeToHoverMin);

  return (
    <FlightNumberField
      fieldId={FIELD_ID}
      label="Time to hover point"
      layout="row"
      format={TIME_FORMAT}
      value={timeToHoverMin}
      getChanges={value => ({ timeToHoverMin: value ?? 0 })}
      hint={hasInvalidEntry ? undefined : describeFuelToHover(evaluation)}
      footer={
        canUseLegTime && (
          <Button
            icon="compass-outline"
            label={`Use the leg’s ETE, ${legTimeMin} min`}
            onPress={() => editActiveFlight(store, { timeToHoverMin: legTimeMin }, [FIELD_ID])}
          />
        )
      }
    />
  );
}
