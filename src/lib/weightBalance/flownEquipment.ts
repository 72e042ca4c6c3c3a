import type { Flight } from '../records/flight';
import type { EquipmentItem, Helicopter } from '../records/helicopter';

export interface FlownEquipment {
  item: EquipmentItem;
  /** The flight's override, else item.fitted. */
  isFitted: boolean;
  /** Relative to the basic empty weight: negative when an item of the weighing is removed. */
  weightChangeKg: number;
}

function getWeightChangeKg(item: EquipmentItem, isFitted: boolean): number {
  if (item.isInEmptyWeight) {
    return isFitted ? 0 : -item.weightKg;
  }
  return isFitted ? item.weightKg : 0;
}

export function getFlownEquipment(helicopter: Helicopter, flight: Flight): FlownEquipment[] {
  return helicopter.equipment.map(item => {
    const isFitted = flight.equipmentOverrides[item.id] ?? item.fitted;
    return { item, isFitted, weightChangeKg: getWeightChangeKg(item, isFitted) };
  });
}
