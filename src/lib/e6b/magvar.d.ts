declare module 'magvar' {
  /** The first year of the model's validity. */
  export const MODEL_EPOCH: number;
  /** The first year after the model's validity. */
  export const MODEL_VALID_UNTIL: number;

  /** Returns the declination in degrees, east positive, rounded to 0.01°. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): number;
}
