export const FUEL_FIELD_ID = 'fuelTakeoff';
export const HOOK_FIELD_ID = 'hookLoad';

const STATION_PREFIX = 'station:';

export function getStationFieldId({ stationId }: { stationId: string }): string {
  return STATION_PREFIX + stationId;
}

export function isStationFieldId(fieldId: string): boolean {
  return fieldId.startsWith(STATION_PREFIX);
}

/** The inverse of getStationFieldId. */
export function getFieldStationId(fieldId: string): string {
  return fieldId.slice(STATION_PREFIX.length);
}
