/** An inclusive range. The record schemas and the input fields share the ranges below. */
export interface Range {
  min: number;
  max: number;
}

export const WEIGHT_RANGE_KG: Range = { min: 0, max: 3000 };
export const ARM_RANGE_M: Range = { min: -5, max: 10 };
export const FUEL_DENSITY_RANGE_KG_PER_L: Range = { min: 0.7, max: 0.9 };
export const FUEL_RATE_RANGE_KG_PER_H: Range = { min: 50, max: 300 };
export const TIME_TO_HOVER_RANGE_MIN: Range = { min: 0, max: 300 };

export const PRESSURE_ALTITUDE_RANGE_FT: Range = { min: -1000, max: 20000 };
export const PRESSURE_ALTITUDE_STEP_FT = 100;
export const OAT_RANGE_C: Range = { min: -40, max: 50 };
export const OAT_STEP_C = 1;

export const LATITUDE_RANGE_DEG: Range = { min: -90, max: 90 };
export const LONGITUDE_RANGE_DEG: Range = { min: -180, max: 180 };
export const TAS_RANGE_KT: Range = { min: 20, max: 160 };
export const WIND_DIRECTION_RANGE_DEG: Range = { min: 0, max: 360 };
export const WIND_SPEED_RANGE_KT: Range = { min: 0, max: 250 };
export const VARIATION_RANGE_DEG: Range = { min: -180, max: 180 };

export const MAX_REGISTRATION_LENGTH = 10;
export const MAX_NAME_LENGTH = 80;
