import { z } from 'zod';
import { createRangeSchema } from './fieldSchemas';
import {
  FUEL_RATE_RANGE_KG_PER_H,
  LATITUDE_RANGE_DEG,
  LONGITUDE_RANGE_DEG,
  PRESSURE_ALTITUDE_RANGE_FT,
  TAS_RANGE_KT,
  VARIATION_RANGE_DEG,
  WIND_DIRECTION_RANGE_DEG,
  WIND_SPEED_RANGE_KT,
} from './ranges';

const legResultSchema = z.object({
  trueTrackDeg: z.number(),
  distanceNm: z.number(),
  /** Positive to the right. */
  wcaDeg: z.number(),
  trueHeadingDeg: z.number(),
  magHeadingDeg: z.number(),
  groundSpeedKt: z.number(),
  eteMin: z.number(),
  fuelKg: z.number(),
});

export const legSchema = z.object({
  fromLat: createRangeSchema(LATITUDE_RANGE_DEG),
  fromLon: createRangeSchema(LONGITUDE_RANGE_DEG),
  fromName: z.string().optional(),
  toLat: createRangeSchema(LATITUDE_RANGE_DEG),
  toLon: createRangeSchema(LONGITUDE_RANGE_DEG),
  toName: z.string().optional(),
  tasKt: createRangeSchema(TAS_RANGE_KT),
  /** Degrees true. */
  windFromDeg: createRangeSchema(WIND_DIRECTION_RANGE_DEG),
  windKt: createRangeSchema(WIND_SPEED_RANGE_KT),
  /** East is positive. */
  variationDeg: createRangeSchema(VARIATION_RANGE_DEG),
  isVariationManual: z.boolean(),
  cruiseAltitudeFt: createRangeSchema(PRESSURE_ALTITUDE_RANGE_FT),
  /** Replaces the fuel table as the planning rate. */
  fuelKgPerH: createRangeSchema(FUEL_RATE_RANGE_KG_PER_H).optional(),
  /** Written on save for exports, null when the leg has no solution. Screens recalculate it. */
  results: legResultSchema.nullable(),
});

/** The entries of a leg that may lack either point. */
export const legDraftSchema = legSchema
  .omit({ results: true })
  .partial({ fromLat: true, fromLon: true, toLat: true, toLon: true });

export type Leg = z.infer<typeof legSchema>;
export type LegDraft = z.infer<typeof legDraftSchema>;
export type LegResult = z.infer<typeof legResultSchema>;
