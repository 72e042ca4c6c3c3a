import { createContext, useContext } from 'react';
import type { FlightCache } from './flightCache';

export const FlightCacheContext = createContext<FlightCache | null>(null);

export function useFlightCache(): FlightCache {
  const flightCache = useContext(FlightCacheContext);
  if (!flightCache) {
    throw new Error('useFlightCache was called outside FlightCacheContext');
  }
  return flightCache;
}
