import type { LocationService, Position } from '../../src/lib/services/locationService';
import { COMMON_BEHAVIORS, simulateLatency } from './behavior';

/** refuse denies the permission. hang holds the locating state, which the adapter ends by timeout. */
export const LOCATION_BEHAVIORS = [...COMMON_BEHAVIORS, 'timeout'] as const;

export type LocationBehavior = (typeof LOCATION_BEHAVIORS)[number];

export interface FakeLocation extends LocationService {
  behavior: LocationBehavior;
  position: Position;
  calls: (keyof LocationService)[];
}

const SION_AIRPORT: Position = { latitudeDeg: 46.2196, longitudeDeg: 7.3268 };

export function createFakeLocation(options: { behavior?: LocationBehavior } = {}): FakeLocation {
  const location: FakeLocation = {
    behavior: options.behavior ?? 'succeed',
    position: SION_AIRPORT,
    calls: [],

    async hasPermission() {
      location.calls.push('hasPermission');
      return location.behavior !== 'refuse';
    },

    async getPosition() {
      const { behavior } = location;
      location.calls.push('getPosition');
      await simulateLatency(behavior);
      switch (behavior) {
        case 'refuse':
          return { kind: 'denied' };
        case 'fail':
          return { kind: 'unavailable' };
        case 'timeout':
          return { kind: 'timeout' };
        default:
          return { kind: 'position', position: location.position };
      }
    },
  };
  return location;
}
