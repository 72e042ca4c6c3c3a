import { z } from 'zod';
import {
  armSchema,
  calendarDateSchema,
  createRangeSchema,
  idSchema,
  nameSchema,
  timestampSchema,
  weightSchema,
} from './fieldSchemas';
import { legDraftSchema, legSchema } from './leg';
import { OAT_RANGE_C, PRESSURE_ALTITUDE_RANGE_FT, TIME_TO_HOVER_RANGE_MIN } from './ranges';

const stationLoadSchema = z.object({
  stationId: idSchema,
  label: z.string(),
  weightKg: weightSchema,
  armLongM: armSchema,
  armLatM: armSchema,
  /** When true, the station's current arms replace the stored arms, for as long as it exists. */
  hasDefaultArms: z.boolean(),
  occupantName: z.string().optional(),
});

export const flightSchema = z.object({
  id: idSchema,
  name: nameSchema,
  date: calendarDateSchema,
  helicopterId: idSchema,
  /** A station without an entry is empty. */
  stations: z
    .array(stationLoadSchema)
    .refine(loads => new Set(loads.map(load => load.stationId)).size === loads.length, {
      message: 'A station is listed twice',
    }),
  /** Equipment item id to fitted. Other items follow the helicopter. */
  equipmentOverrides: z.record(idSchema, z.boolean()),
  hookLoadKg: weightSchema,
  fuelTakeoffKg: weightSchema,
  fuelBurnKg: weightSchema,
  /** Set when the burn was entered as a time. Each edit then recalculates fuelBurnKg from it. */
  fuelBurnMin: z.number().nonnegative().nullable(),
  pressureAltitudeFt: createRangeSchema(PRESSURE_ALTITUDE_RANGE_FT),
  oatC: createRangeSchema(OAT_RANGE_C),
  hasConfirmedConditions: z.boolean(),
  timeToHoverMin: createRangeSchema(TIME_TO_HOVER_RANGE_MIN),
  hoverLimitType: z.enum(['oge', 'ige']),
  cruiseMode: z.enum(['fast', 'recommended']),
  hasHighElectricalLoad: z.boolean(),
  isSandFilterOperating: z.boolean(),
  isHeatingOn: z.boolean(),
  leg: legSchema.nullable(),
  /** Holds the E6B's entries while leg is null. Only the planning rate reads it. */
  legDraft: legDraftSchema.nullable(),
  /** The status as saved. getFlightStatus also accounts for later changes to the helicopter. */
  status: z.enum(['draft', 'checked', 'sent']),
  /** The helicopter's updatedAt when the check passed. */
  checkedHelicopterUpdatedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type StationLoad = z.infer<typeof stationLoadSchema>;
export type Flight = z.infer<typeof flightSchema>;
export type FlightDetails = Pick<Flight, 'name' | 'date'>;
export type FlightStatus = Flight['status'];
export type CruiseMode = Flight['cruiseMode'];
export type HoverLimitType = Flight['hoverLimitType'];

export const FLIGHT_DEFAULTS = {
  stations: [],
  equipmentOverrides: {},
  hookLoadKg: 0,
  fuelTakeoffKg: 0,
  fuelBurnKg: 0,
  fuelBurnMin: null,
  pressureAltitudeFt: 0,
  oatC: 15,
  hasConfirmedConditions: false,
  timeToHoverMin: 0,
  hoverLimitType: 'oge',
  cruiseMode: 'fast',
  hasHighElectricalLoad: false,
  isSandFilterOperating: false,
  isHeatingOn: false,
  leg: null,
  legDraft: null,
  status: 'draft',
  checkedHelicopterUpdatedAt: null,
} satisfies Partial<Flight>;

/** Returns a draft with details. The conditions of another day must be confirmed again. */
export function applyFlightDetails(flight: Flight, details: FlightDetails): Flight {
  const hasConfirmedConditions = flight.hasConfirmedConditions && flight.date === details.date;
  return { ...flight, ...details, hasConfirmedConditions, status: 'draft' };
}
