import { useState, type ReactNode } from 'react';
import type { ButtonProps } from '../../components/Button';
import { useFlightSwitch } from '../../components/flight/useFlightSwitch';
import { createNextRotation } from '../../lib/flight/nextRotation';
import type { Flight } from '../../lib/records/flight';
import { addFlight } from '../../lib/store/flightActions';
import { useAppState, useAppStore } from '../../lib/store/useAppStore';
import { useFlightEvaluation } from '../../lib/store/useFlightEvaluation';
import { editActiveFlight } from '../../lib/store/workingCopyActions';
import { formatQuantity } from '../../lib/units/format';
import { getFuelUnits } from '../../lib/weightBalance/fuelUnits';
import { FUEL_FIELD_ID } from './fieldIds';

export interface RotationActions {
  nextRotationAction: ButtonProps;
  /** Restores the previous take-off fuel. Null unless a new rotation still has the landing fuel. */
  refuelAction: ButtonProps | null;
}

/** The screen must render unsavedEditsDialog. */
export function useNextRotation(): RotationActions & { unsavedEditsDialog: ReactNode } {
  const store = useAppStore();
  const { helicopter, flight } = useFlightEvaluation();
  const fuelMeasure = useAppState(state => state.settings.fuelMeasure);
  const { requestSwitch, unsavedEditsDialog } = useFlightSwitch();
  const [rotation, setRotation] = useState<{ previous: Flight; next: Flight } | null>(null);

  async function addNextRotation(): Promise<void> {
    const previous = store.getState().savedFlight;
    if (!previous) {
      throw new Error('addNextRotation requires an active flight');
    }
    const next = createNextRotation(previous, new Date());
    await addFlight(store, next);
    setRotation({ previous, next });
  }

  function createRefuelAction(): ButtonProps | null {
    if (rotation?.next.id !== flight.id || rotation.next.fuelTakeoffKg !== flight.fuelTakeoffKg) {
      return null;
    }
    const { fuelTakeoffKg } = rotation.previous;
    if (fuelTakeoffKg === flight.fuelTakeoffKg) {
      return null;
    }
    return {
      label: `Refuel to ${formatQuantity(fuelTakeoffKg, getFuelUnits(helicopter)[fuelMeasure], 'down')}`,
      onPress: () => editActiveFlight(store, { fuelTakeoffKg }, [FUEL_FIELD_ID]),
    };
  }

  return {
    nextRotationAction: {
      label: 'Next rotation',
      icon: 'autorenew',
      onPress: () => requestSwitch(addNextRotation),
    },
    refuelAction: createRefuelAction(),
    unsavedEditsDialog,
  };
}
