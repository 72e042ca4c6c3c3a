/** A calculated value against a reference value. It passes when error is at most tolerance. */
export interface Comparison {
  error: number;
  tolerance: number;
}
