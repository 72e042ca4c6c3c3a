import { evaluateFlight } from '../../src/lib/flight/evaluateFlight';
import { createManifest } from '../../src/lib/manifest/createManifest';
import type { Manifest } from '../../src/lib/manifest/manifest';
import type { SentManifest } from '../../src/lib/records/sentManifest';
import { buildFlight, buildHelicopter } from './buildRecords';

export function buildManifest(helicopter = buildHelicopter(), flight = buildFlight()): Manifest {
  return createManifest(evaluateFlight(helicopter, flight), new Date('2027-01-04T09:15:00.000Z'));
}

/** Defaults to the manifest of buildFlight() on buildHelicopter(). */
export function buildSentManifest(overrides: Partial<SentManifest> = {}): SentManifest {
  return {
    id: 'manifest-1',
    flightId: 'flight-1',
    sentAt: '2027-01-04T09:16:00.000Z',
    manifest: overrides.manifest ?? buildManifest(),
    ...overrides,
  };
}
