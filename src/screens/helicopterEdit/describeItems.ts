import { compact } from 'es-toolkit';
import type { EquipmentPreset } from '../../lib/aircraft/equipmentPresets';
import type { Units } from '../../lib/records/fieldSchemas';
import type { CustomStation } from '../../lib/records/helicopter';
import { formatArm, formatLateralArm, formatWeight } from '../../lib/units/format';
import { getEquipmentWeightFormat } from '../../lib/units/numberFormats';
import { formatNumberInput } from '../../lib/units/numberInput';

/** Returns "14.62 kg · 2.380 m · 0.900 L · in the weighing". */
export function describeEquipment(
  { weightKg, armLongM, armLatM = 0, isInEmptyWeight }: EquipmentPreset & { armLatM?: number },
  units: Units,
): string {
  const weightFormat = getEquipmentWeightFormat(units);
  return compact([
    `${formatNumberInput(weightKg, weightFormat)} ${weightFormat.unit.symbol}`,
    formatArm(armLongM, units),
    armLatM !== 0 && formatLateralArm(armLatM, units),
    isInEmptyWeight && 'in the weighing',
  ]).join(' · ');
}

/** Returns "3.200 m · 1.300 L · max 90 kg". */
export function describeStation(
  { armLongM, armLatM, maxWeightKg }: CustomStation,
  units: Units,
): string {
  return compact([
    formatArm(armLongM, units),
    armLatM !== 0 && formatLateralArm(armLatM, units),
    maxWeightKg !== null && `max ${formatWeight(maxWeightKg, units, 'down')}`,
  ]).join(' · ');
}

/** Returns a caution when itemName names one side and armLatM is not on it, else null. */
export function describeSideMismatch(itemName: string, armLatM: number): string | null {
  const isNamedLeft = /\b(left|LH)\b/i.test(itemName);
  const isNamedRight = /\b(right|RH)\b/i.test(itemName);
  const isOnNamedSide = isNamedLeft ? armLatM < 0 : armLatM > 0;
  return isNamedLeft === isNamedRight || isOnNamedSide
    ? null
    : `This arm is not on the ${isNamedLeft ? 'left' : 'right'}: check the figure and its side`;
}
