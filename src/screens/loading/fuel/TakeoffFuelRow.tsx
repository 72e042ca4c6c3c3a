import { Button, type ButtonProps } from '../../../components/Button';
import { runWithRetry } from '../../../lib/store/runWithRetry';
import { updateSettings } from '../../../lib/store/settingsActions';
import { useAppState, useAppStore } from '../../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../../lib/store/workingCopyActions';
import { formatQuantity } from '../../../lib/units/format';
import { getFuelUnits } from '../../../lib/weightBalance/fuelUnits';
import { FUEL_FIELD_ID } from '../fieldIds';
import type { LoadFieldLinks } from '../LoadField';
import { MaxLoadHint } from '../MaxLoadHint';
import { FuelField } from './FuelField';

const MEASURES = ['weight', 'volume', 'percent'] as const;

interface TakeoffFuelRowProps extends LoadFieldLinks {
  refuelAction: ButtonProps | null;
}

export function TakeoffFuelRow({ refuelAction, ...fieldLinks }: TakeoffFuelRowProps) {
  const store = useAppStore();
  const { helicopter, flight } = useFlightEvaluation();
  const fuelUnits = getFuelUnits(helicopter);
  const unit = fuelUnits[useAppState(state => state.settings.fuelMeasure)];
  const options = MEASURES.map(measure => ({ value: measure, unit: fuelUnits[measure] }));
  const conversions = options
    .filter(option => option.unit !== unit)
    .map(option => formatQuantity(flight.fuelTakeoffKg, option.unit, 'down'));

  return (
    <FuelField
      {...fieldLinks}
      fieldId={FUEL_FIELD_ID}
      label="Take-off fuel"
      caption={conversions.join(' · ')}
      value={flight.fuelTakeoffKg}
      getChanges={fuelKg => ({ fuelTakeoffKg: fuelKg ?? 0 })}
      options={options}
      unit={unit}
      onMeasureChange={fuelMeasure =>
        runWithRetry(store, () => updateSettings(store, { fuelMeasure }))
      }
      footer={
        <>
          <MaxLoadHint
            target={{ kind: 'fuel' }}
            unit={unit}
            onApply={fuelTakeoffKg => editActiveFlight(store, { fuelTakeoffKg }, [FUEL_FIELD_ID])}
          />
          {refuelAction && <Button {...refuelAction} />}
        </>
      }
    />
  );
}
