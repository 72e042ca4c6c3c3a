import type { ForecastService } from '../../src/lib/services/forecastService';
import type { Position } from '../../src/lib/services/locationService';
import { simulateLatency, type CommonBehavior } from './behavior';

export interface FakeForecast extends ForecastService {
  behavior: CommonBehavior;
  conditions: { pressureAltitudeFt: number; oatC: number };
  calls: Position[];
}

export function createFakeForecast(options: { behavior?: CommonBehavior } = {}): FakeForecast {
  const forecast: FakeForecast = {
    behavior: options.behavior ?? 'succeed',
    conditions: { pressureAltitudeFt: 2000, oatC: 15 },
    calls: [],

    async getForecast(position) {
      const { behavior } = forecast;
      forecast.calls.push(position);
      await simulateLatency(behavior);
      if (behavior === 'fail') {
        throw new Error('The forecast provider is unreachable: behavior=fail');
      }
      return behavior === 'refuse'
        ? { kind: 'refused' }
        : { kind: 'forecast', ...forecast.conditions };
    },
  };
  return forecast;
}
