import type { EquipmentItem } from '../records/helicopter';
import weightBalanceData from './data/weightBalance.json';

/** The flight manual gives no lateral arm for these items. */
export type EquipmentPreset = Omit<EquipmentItem, 'id' | 'armLatM' | 'fitted'>;

export const EQUIPMENT_PRESETS: EquipmentPreset[] = weightBalanceData.equipmentPresets.items;
