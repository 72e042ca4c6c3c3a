import type { IconName } from '../Icon';

/** The screens that work on the active flight. Each name is both its route and its title. */
export const FLIGHT_SCREEN_NAMES = ['Loading', 'Performance', 'E6B', 'Manifest'] as const;

export type FlightScreenName = (typeof FLIGHT_SCREEN_NAMES)[number];

export const FLIGHT_SCREEN_ICONS: Record<FlightScreenName, IconName> = {
  Loading: 'scale-balance',
  Performance: 'speedometer',
  E6B: 'compass-outline',
  Manifest: 'file-document-outline',
};
