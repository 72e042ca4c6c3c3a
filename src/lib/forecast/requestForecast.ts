import { TimeoutError, withTimeout } from 'es-toolkit';
import type { Conditions } from '../performance/atmosphere';
import { snapConditions } from '../performance/snapConditions';
import { flightSchema } from '../records/flight';
import type { ForecastReply, ForecastService } from '../services/forecastService';
import type { LocationService } from '../services/locationService';

export const FORECAST_TIMEOUT_MS = 8000;

export type ForecastFailure =
  'locationDenied' | 'noPosition' | 'refused' | 'unreachable' | 'outOfRange' | 'timeout';

export type ForecastResult =
  { kind: 'forecast'; conditions: Conditions } | { kind: ForecastFailure };

const conditionsSchema = flightSchema.pick({ pressureAltitudeFt: true, oatC: true });

function readReply(reply: ForecastReply): ForecastResult {
  if (reply.kind === 'refused') {
    return reply;
  }
  const { data: conditions } = conditionsSchema.safeParse(reply);
  return conditions
    ? { kind: 'forecast', conditions: snapConditions(conditions, 'up') }
    : { kind: 'outOfRange' };
}

/**
 * Returns the forecast at the device's position, rounded up to the sliders' steps. It never
 * rejects. The timeout starts after the position fix, so that it excludes the permission prompt.
 */
export async function requestForecast(
  location: LocationService,
  forecast: ForecastService,
): Promise<ForecastResult> {
  const fix = await location.getPosition();
  if (fix.kind !== 'position') {
    return { kind: fix.kind === 'denied' ? 'locationDenied' : 'noPosition' };
  }
  try {
    return readReply(
      await withTimeout(() => forecast.getForecast(fix.position), FORECAST_TIMEOUT_MS),
    );
  } catch (error) {
    return { kind: error instanceof TimeoutError ? 'timeout' : 'unreachable' };
  }
}
