import type { Position } from './locationService';

export type ForecastReply =
  { kind: 'forecast'; pressureAltitudeFt: number; oatC: number } | { kind: 'refused' };

export interface ForecastService {
  /** Rejects when the provider is unreachable. The caller validates the reply and applies a timeout. */
  getForecast(position: Position): Promise<ForecastReply>;
}
