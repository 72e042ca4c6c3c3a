import type { LimitStatus } from '../../lib/flight/limitStatus';
import type { ColorToken } from '../../lib/theme/colors';
import type { IconName } from '../Icon';

interface StatusAppearance {
  icon: IconName;
  color: ColorToken;
  fill: ColorToken;
  /** What a screen reader says in place of the icon and the colour. */
  accessibilityLabel: string;
}

export const STATUS_APPEARANCES: Record<LimitStatus, StatusAppearance> = {
  within: {
    icon: 'check-circle-outline',
    color: 'success',
    fill: 'successContainer',
    accessibilityLabel: 'OK',
  },
  caution: {
    icon: 'alert-outline',
    color: 'warning',
    fill: 'warningContainer',
    accessibilityLabel: 'Caution',
  },
  exceeded: {
    icon: 'close-octagon-outline',
    color: 'error',
    fill: 'errorContainer',
    accessibilityLabel: 'Warning',
  },
  unknown: {
    icon: 'help-circle-outline',
    color: 'textSecondary',
    fill: 'surfaceVariant',
    accessibilityLabel: 'Note',
  },
};

/** Returns "Caution: 16 kg spare". */
export function getStatusLabel(status: LimitStatus, text: string): string {
  return `${STATUS_APPEARANCES[status].accessibilityLabel}: ${text}`;
}
