import type { LimitStatus } from '../../flight/limitStatus';
import { html, type Markup } from './markup';

/** A tick, a triangle, a cross and a question mark. Drawn, because system fonts may lack them. */
const ICON_PATHS: Record<LimitStatus, string> = {
  within: 'M2 11l5 5L18 4',
  caution: 'M10 2l9 16H1zM10 8v3M10 14.5v.1',
  exceeded: 'M3 3l14 14M17 3L3 17',
  unknown: 'M6 6a4 4 0 1 1 4 4v3M10 17.5v.1',
};

/** The icon keeps the status readable in black and white. */
export function renderStatus(status: LimitStatus, text: string): Markup {
  const icon = html`<svg width="10" height="10" viewBox="0 0 20 20">
    <path
      d="${ICON_PATHS[status]}"
      fill="none"
      stroke="currentColor"
      stroke-width="2.5"
      stroke-linecap="round"
      stroke-linejoin="round"
    />
  </svg>`;
  return html`<span class="status ${status}">${icon}${text}</span>`;
}
