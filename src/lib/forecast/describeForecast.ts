import type { Connectivity } from '../services/connectivityService';
import { formatConditions } from '../units/format';
import { FORECAST_TIMEOUT_MS, type ForecastFailure, type ForecastResult } from './requestForecast';

const FAILURE_MESSAGES: Record<ForecastFailure, string> = {
  locationDenied: 'The forecast needs your position: allow location in the phone’s settings',
  noPosition: 'Your position could not be found',
  refused: 'The weather service refused the request',
  unreachable: 'The weather service could not be reached',
  outOfRange: 'The forecast is outside the sliders’ range',
  timeout: `No forecast arrived within ${FORECAST_TIMEOUT_MS / 1000} seconds`,
};

const CONNECTIVITY_REASONS: Record<Connectivity, string | undefined> = {
  online: undefined,
  offline: 'No connection',
  unknown: 'Checking connection',
};

export function describeForecastResult(result: ForecastResult): string {
  return result.kind === 'forecast'
    ? `Set to ${formatConditions(result.conditions)}, the forecast at your position.`
    : `${FAILURE_MESSAGES[result.kind]}. The sliders are unchanged.`;
}

/** Returns why no forecast can be requested, or undefined when one can. */
export function getForecastUnavailableReason(
  hasService: boolean,
  connectivity: Connectivity,
): string | undefined {
  return hasService ? CONNECTIVITY_REASONS[connectivity] : 'No weather service';
}
