export interface Position {
  latitudeDeg: number;
  longitudeDeg: number;
}

export type PositionResult =
  { kind: 'position'; position: Position } | { kind: 'denied' | 'timeout' | 'unavailable' };

/** Neither method rejects. */
export interface LocationService {
  /** Call only after a first getPosition: before it, iOS prompts and Android reports a denial. */
  hasPermission(): Promise<boolean>;
  /** Requests permission if necessary, then returns one position fix. Always settles. */
  getPosition(): Promise<PositionResult>;
}
