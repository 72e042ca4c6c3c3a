import { z } from 'zod';
import { FUEL_TANK } from '../aircraft/stations';
import { createRangeSchema, idSchema, unitsSchema, weightSchema } from './fieldSchemas';
import { FUEL_DENSITY_RANGE_KG_PER_L } from './ranges';

const mapViewportSchema = z.object({
  latitudeDeg: z.number(),
  longitudeDeg: z.number(),
  zoom: z.number(),
});

const pilotSchema = z.object({ weightKg: weightSchema, occupantName: z.string().optional() });

export const settingsSchema = z.object({
  /** The default for new helicopters, as is fuelDensityKgPerL. */
  units: unitsSchema,
  fuelDensityKgPerL: createRangeSchema(FUEL_DENSITY_RANGE_KG_PER_L),
  recipientEmail: z.string(),
  disclaimerAcceptedVersion: z.string(),
  colorScheme: z.enum(['system', 'light', 'dark']),
  activeHelicopterId: idSchema.nullable(),
  activeFlightId: idSchema.nullable(),
  /** The pilot of the last saved flight, with whom a new flight starts. */
  lastPilot: pilotSchema.nullable(),
  /** The measures in which Loading takes the take-off fuel and the burn. */
  fuelMeasure: z.enum(['weight', 'volume', 'percent']),
  burnMeasure: z.enum(['weight', 'volume', 'minutes']),
  mapViewport: mapViewportSchema.nullable(),
  hasRequestedLocationPermission: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;
export type MapViewport = z.infer<typeof mapViewportSchema>;
export type Pilot = z.infer<typeof pilotSchema>;

export const DEFAULT_SETTINGS: Settings = {
  units: 'metric',
  fuelDensityKgPerL: FUEL_TANK.defaultDensityKgPerL,
  recipientEmail: '',
  disclaimerAcceptedVersion: '',
  colorScheme: 'system',
  activeHelicopterId: null,
  activeFlightId: null,
  lastPilot: null,
  fuelMeasure: 'weight',
  burnMeasure: 'weight',
  mapViewport: null,
  hasRequestedLocationPermission: false,
};
