import type { Flight, HoverLimitType } from '../records/flight';

export const HOVER_RESULT_NAMES = { ige: 'igeMaxKg', oge: 'ogeMaxKg' } as const;

/** Names the weight that limitType is compared with. A hook load counts for OGE only. */
export function getHoverWeightLabel({ hookLoadKg }: Flight, limitType: HoverLimitType): string {
  if (hookLoadKg === 0) {
    return 'Take-off weight';
  }
  return limitType === 'oge' ? 'Take-off, with hook load' : 'Take-off, without hook load';
}
