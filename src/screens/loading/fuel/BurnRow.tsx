import { compact } from 'es-toolkit';
import { Button, type ButtonProps } from '../../../components/Button';
import { runWithRetry } from '../../../lib/store/runWithRetry';
import { updateSettings } from '../../../lib/store/settingsActions';
import { useAppState, useAppStore } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { BURN_FIELD_ID } from '../../../lib/store/useLegFuelAction';
import { DISPLAY_UNITS } from '../../../lib/units/displayUnits';
import { formatQuantity } from '../../../lib/units/format';
import { getFuelMinuteUnit, getFuelUnits } from '../../../lib/weightBalance/fuelUnits';
import type { LoadFieldLinks } from '../LoadField';
import { FuelField } from './FuelField';

const MEASURES = ['weight', 'volume', 'minutes'] as const;

interface BurnRowProps extends LoadFieldLinks {
  legFuelAction: ButtonProps | null;
}

/** Minutes are converted at the planning rate, and are not offered while it is out of chart. */
export function BurnRow({ legFuelAction, ...fieldLinks }: BurnRowProps) {
  const store = useAppStore();
  const { helicopter, flight, fuelPlan } = useFlightEvaluation();
  const { weight, volume } = getFuelUnits(helicopter);
  const rateKgPerH = fuelPlan.kind === 'plan' ? fuelPlan.planningRateKgPerH : null;
  const minutes = rateKgPerH === null ? null : getFuelMinuteUnit(rateKgPerH);
  const burnUnits = { weight, volume, minutes };
  const unit = burnUnits[useAppState(state => state.settings.burnMeasure)] ?? weight;
  const options = compact(
    MEASURES.map(measure => burnUnits[measure] && { value: measure, unit: burnUnits[measure] }),
  );

  function describeBurn(): string {
    if (rateKgPerH === null || minutes === null) {
      return 'Fuel rate is out of chart';
    }
    const conversion =
      unit === minutes
        ? formatQuantity(flight.fuelBurnKg, weight, 'up')
        : formatQuantity(flight.fuelBurnKg, minutes, 'down');
    return `${conversion} at ${formatQuantity(rateKgPerH, DISPLAY_UNITS[helicopter.units].fuelRate, 'up')}`;
  }

  return (
    <FuelField
      {...fieldLinks}
      fieldId={BURN_FIELD_ID}
      label="Planned burn"
      caption={describeBurn()}
      value={flight.fuelBurnKg}
      getChanges={burnKg => ({
        fuelBurnKg: burnKg ?? 0,
        fuelBurnMin: burnKg && unit === minutes ? burnKg / unit.factor : null,
      })}
      options={options}
      unit={unit}
      onMeasureChange={burnMeasure =>
        runWithRetry(store, () => updateSettings(store, { burnMeasure }))
      }
      footer={legFuelAction && <Button {...legFuelAction} />}
    />
  );
}
