import type { AirIntake } from '../records/helicopter';

/** The tables are not verified for other engines, so the type is never named without its engine. */
export const AIRCRAFT_TYPE = 'AS350 B3 · Arriel 2B1';

export const FLIGHT_MANUAL = {
  title: 'AS350 B3 Arriel 2B1 flight manual',
  shortRevision: 'RN7/RN8',
  revision: 'EASA edition of 10/01/2025, volume 1 at RN7, volume 2 at RN8',
};

export const AIR_INTAKE_LABELS: Record<AirIntake, string> = {
  standard: 'Standard intake',
  sandFilter: 'Sand filter',
};
