import type { Control } from 'react-hook-form';
import { v4 as createId } from 'uuid';
import { z } from 'zod';
import type { EquipmentPreset } from '../../lib/aircraft/equipmentPresets';
import type { Units } from '../../lib/records/fieldSchemas';
import {
  HELICOPTER_DEFAULTS,
  helicopterSchema,
  type AirIntake,
  type CustomStation,
  type EquipmentItem,
  type Helicopter,
} from '../../lib/records/helicopter';
import type { Settings } from '../../lib/records/settings';
import type { FormValues } from './form/useRecordForm';

/** An empty field is null, because react-hook-form reads undefined as "use the default". */
export interface HelicopterValues extends Omit<
  FormValues<Helicopter>,
  'airIntake' | 'weighingDate'
> {
  airIntake: AirIntake | null;
  weighingDate: string | null;
}

export type EquipmentValues = FormValues<EquipmentItem>;
export type StationValues = FormValues<CustomStation>;

export interface HelicopterSectionProps {
  control: Control<HelicopterValues, unknown, Helicopter>;
  units: Units;
}

/** Omits an empty date, and the hook arm while its field is hidden. */
function omitUnusedValues({ weighingDate, ...values }: HelicopterValues) {
  return {
    ...values,
    ...(weighingDate !== null && { weighingDate }),
    cargoHookArmLongM: values.cargoHook === 'none' ? null : values.cargoHookArmLongM,
  };
}

export const helicopterFormSchema = z.preprocess(omitUnusedValues, helicopterSchema);

export function getHelicopterValues(helicopter: Helicopter): HelicopterValues {
  return { ...helicopter, weighingDate: helicopter.weighingDate ?? null };
}

export function createHelicopterValues({ units, fuelDensityKgPerL }: Settings): HelicopterValues {
  const createdAt = new Date().toISOString();
  return {
    ...HELICOPTER_DEFAULTS,
    id: createId(),
    registration: '',
    basicEmptyWeightKg: null,
    basicEmptyArmLongM: null,
    weighingDate: null,
    airIntake: null,
    units,
    fuelDensityKgPerL,
    createdAt,
    updatedAt: createdAt,
  };
}

export function createEquipmentValues(preset: EquipmentPreset | null): EquipmentValues {
  return {
    id: createId(),
    name: '',
    weightKg: null,
    armLongM: null,
    armLatM: null,
    fitted: true,
    isInEmptyWeight: false,
    ...preset,
  };
}

export function createStationValues(): StationValues {
  return { id: createId(), label: '', armLongM: null, armLatM: null, maxWeightKg: null };
}
