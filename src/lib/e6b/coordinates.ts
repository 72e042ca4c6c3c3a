/** A WGS 84 position. North and east are positive. */
export interface Coordinates {
  latitudeDeg: number;
  longitudeDeg: number;
}
