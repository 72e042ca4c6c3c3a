import { capitalize, isEqual, pick } from 'es-toolkit';
import { DEFAULT_SETTINGS, type Settings } from '../records/settings';
import { DISPLAY_UNITS } from '../units/displayUnits';
import { formatQuantity } from '../units/format';

/** What the user sets on the Settings screen. */
const PREFERENCE_FIELDS = ['units', 'fuelDensityKgPerL', 'recipientEmail', 'colorScheme'] as const;

/** Remembered from Loading. They move with the preferences. */
const MEASURE_FIELDS = ['fuelMeasure', 'burnMeasure'] as const;

export function haveSamePreferences(settings: Settings, otherSettings: Settings): boolean {
  return isEqual(pick(settings, PREFERENCE_FIELDS), pick(otherSettings, PREFERENCE_FIELDS));
}

/** Settings have no updatedAt, so a file's replace them by default only on an unused installation. */
export function isUnusedInstallation(settings: Settings): boolean {
  return settings.activeHelicopterId === null && haveSamePreferences(settings, DEFAULT_SETTINGS);
}

/** The disclaimer's acceptance and the location permission belong to the phone, and never move. */
export function mergeSettings(
  settings: Settings,
  fileSettings: Settings,
  shouldReplacePreferences: boolean,
): Settings {
  return {
    ...settings,
    ...(shouldReplacePreferences && pick(fileSettings, [...PREFERENCE_FIELDS, ...MEASURE_FIELDS])),
    lastPilot: settings.lastPilot ?? fileSettings.lastPilot,
    mapViewport: settings.mapViewport ?? fileSettings.mapViewport,
  };
}

export function describePreferences(settings: Settings): string {
  return [
    capitalize(settings.units),
    formatQuantity(settings.fuelDensityKgPerL, DISPLAY_UNITS[settings.units].density),
    settings.recipientEmail || 'no recipient',
    `${settings.colorScheme} appearance`,
  ].join(', ');
}
