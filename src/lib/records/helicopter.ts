import { z } from 'zod';
import {
  armSchema,
  calendarDateSchema,
  createRangeSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  unitsSchema,
  weightSchema,
} from './fieldSchemas';
import { FUEL_DENSITY_RANGE_KG_PER_L, MAX_REGISTRATION_LENGTH } from './ranges';

export const equipmentItemSchema = z.object({
  id: idSchema,
  name: nameSchema,
  weightKg: weightSchema,
  armLongM: armSchema,
  armLatM: armSchema,
  fitted: z.boolean(),
  /** When true, the item adds nothing while fitted and is subtracted when removed. */
  isInEmptyWeight: z.boolean(),
});

export const customStationSchema = z.object({
  id: idSchema,
  label: nameSchema,
  armLongM: armSchema,
  armLatM: armSchema,
  maxWeightKg: weightSchema.nullable(),
});

export const helicopterSchema = z
  .object({
    id: idSchema,
    registration: z
      .string()
      .trim()
      .min(1, 'Enter the registration')
      .max(MAX_REGISTRATION_LENGTH, `Use at most ${MAX_REGISTRATION_LENGTH} characters`),
    basicEmptyWeightKg: weightSchema,
    basicEmptyArmLongM: armSchema,
    basicEmptyArmLatM: armSchema,
    weighingDate: calendarDateSchema.optional(),
    fuelDensityKgPerL: createRangeSchema(FUEL_DENSITY_RANGE_KG_PER_L),
    units: unitsSchema,
    hasIncreasedGrossWeight: z.boolean(),
    airIntake: z.enum(['standard', 'sandFilter'], 'Choose the air intake'),
    frontSeatLayout: z.enum(['single', 'dual']),
    rearSeatLayout: z.enum(['four', 'three']),
    cargoHook: z.enum(['none', 'sling', 'swing']),
    /** From the aircraft's records: the flight manual gives no arm for a hook load. */
    cargoHookArmLongM: armSchema.nullable(),
    hoverReserveKg: weightSchema,
    equipment: z.array(equipmentItemSchema),
    customStations: z.array(customStationSchema),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine(helicopter => helicopter.cargoHook === 'none' || helicopter.cargoHookArmLongM !== null, {
    path: ['cargoHookArmLongM'],
    message: 'Enter the hook arm',
  });

export type EquipmentItem = z.infer<typeof equipmentItemSchema>;
export type CustomStation = z.infer<typeof customStationSchema>;
export type Helicopter = z.infer<typeof helicopterSchema>;
export type AirIntake = Helicopter['airIntake'];

/** airIntake has no default, because a sand filter costs up to 80 kg of hover weight. */
export const HELICOPTER_DEFAULTS = {
  basicEmptyArmLatM: 0,
  hasIncreasedGrossWeight: false,
  frontSeatLayout: 'single',
  rearSeatLayout: 'four',
  cargoHook: 'none',
  cargoHookArmLongM: null,
  hoverReserveKg: 0,
  equipment: [],
  customStations: [],
} satisfies Partial<Helicopter>;
