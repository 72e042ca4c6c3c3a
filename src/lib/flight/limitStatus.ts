import { isBelow } from '../units/rounding';

/** Shown as green, amber, red and grey. unknown means that an input is missing or unconfirmed. */
export type LimitStatus = 'within' | 'caution' | 'exceeded' | 'unknown';

interface MarginThresholds {
  cautionBelow: number;
  exceededBelow: number;
}

/** These thresholds are the app's, not the flight manual's. */
export const MARGIN_THRESHOLDS = {
  hoverWeightKg: { cautionBelow: 50, exceededBelow: 0 },
  ceilingFt: { cautionBelow: 500, exceededBelow: 0 },
  climbFpm: { cautionBelow: 500, exceededBelow: 100 },
  reserveMin: { cautionBelow: 30, exceededBelow: 20 },
} satisfies Record<string, MarginThresholds>;

export function getMarginStatus(margin: number, thresholds: MarginThresholds): LimitStatus {
  if (isBelow(margin, thresholds.exceededBelow)) {
    return 'exceeded';
  }
  return isBelow(margin, thresholds.cautionBelow) ? 'caution' : 'within';
}

/** A margin that rests on an unconfirmed input may be amber or red, but never green. */
export function getUnconfirmedStatus(status: LimitStatus): LimitStatus {
  return status === 'within' ? 'unknown' : status;
}
