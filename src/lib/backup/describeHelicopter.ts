import { isEqual, uniq } from 'es-toolkit';
import type { Helicopter } from '../records/helicopter';
import { formatArm, formatWeight } from '../units/format';

type ComparedField = Exclude<keyof Helicopter, 'id' | 'createdAt' | 'updatedAt'>;

const FIELD_LABELS: Record<ComparedField, string> = {
  registration: 'registration',
  basicEmptyWeightKg: 'empty weight',
  basicEmptyArmLongM: 'arm',
  basicEmptyArmLatM: 'lateral arm',
  weighingDate: 'weighing date',
  hasIncreasedGrossWeight: 'gross weight',
  airIntake: 'air intake',
  frontSeatLayout: 'seats',
  rearSeatLayout: 'seats',
  cargoHook: 'cargo hook',
  cargoHookArmLongM: 'cargo hook',
  hoverReserveKg: 'hover reserve',
  equipment: 'equipment',
  customStations: 'stations',
  fuelDensityKgPerL: 'fuel density',
  units: 'units',
};

const COMPARED_FIELDS = Object.keys(FIELD_LABELS) as ComparedField[];

function formatWeighing({ basicEmptyWeightKg, basicEmptyArmLongM, units }: Helicopter): string {
  return `${formatWeight(basicEmptyWeightKg, units)} at ${formatArm(basicEmptyArmLongM, units)}`;
}

/** Returns lines that identify a file's helicopter and say how it differs from the stored one. */
export function describeHelicopter(
  helicopter: Helicopter,
  storedHelicopter: Helicopter = helicopter,
): string[] {
  const lines = [`${helicopter.registration} · ${formatWeighing(helicopter)}`];
  if (formatWeighing(storedHelicopter) !== formatWeighing(helicopter)) {
    lines.push(`On this phone: ${formatWeighing(storedHelicopter)}`);
  }
  const labels = COMPARED_FIELDS.filter(
    field => !isEqual(helicopter[field], storedHelicopter[field]),
  ).map(field => FIELD_LABELS[field]);
  if (labels.length > 0) {
    lines.push(`Differs in ${uniq(labels).join(', ')}`);
  }
  return lines;
}
