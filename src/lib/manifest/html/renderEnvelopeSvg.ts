import type { EnvelopeChartData } from '../../charts/envelopeChartData';
import {
  createEnvelopeGeometry,
  MARKER_RADII,
  POINT_LABEL_FONT_SIZE,
  type EnvelopeGeometry,
  type EnvelopeMarker,
  type SeriesGeometry,
} from '../../charts/envelopeGeometry';
import type { Point, Size } from '../../charts/geometry';
import { createLinePath } from '../../charts/plot';
import { LIGHT_COLORS } from '../../theme/colors';
import { html, type Markup } from './markup';

/** The geometry is laid out for the screen's type size, and scaled down to that of the page. */
const PRINT_SCALE = 0.75;
const TICK_LABEL_OFFSET = { x: 4, y: 12 };

const { text: ink, textSecondary, outline, surface, error } = LIGHT_COLORS;

/** The stroke keeps the text legible over grid lines. */
function renderLabel(text: string, { x, y }: Point, color = textSecondary): Markup {
  return html`
    <g stroke="${surface}" stroke-width="3" stroke-linejoin="round" paint-order="stroke">
      <text x="${x}" y="${y}" dy="0.35em" fill="${color}">${text}</text>
    </g>
  `;
}

function renderGrid({ plot: { area }, xTicks, yTicks }: EnvelopeGeometry): Markup[] {
  return [
    ...xTicks.map(
      ({ position, label }) => html`
        <path d="M${position} ${area.top}V${area.bottom}" stroke="${outline}" />
        ${renderLabel(label, { x: position, y: area.bottom + TICK_LABEL_OFFSET.y })}
      `,
    ),
    ...yTicks.map(
      ({ position, label }) => html`
        <path d="M${area.left} ${position}H${area.right}" stroke="${outline}" />
        <g text-anchor="end">
          ${renderLabel(label, { x: area.left - TICK_LABEL_OFFSET.x, y: position })}
        </g>
      `,
    ),
  ];
}

function getMarkerColor({ isInside }: EnvelopeMarker): string {
  return isInside ? ink : error;
}

function renderMarker(marker: EnvelopeMarker): Markup {
  const { x, y, fuelState } = marker;
  const color = getMarkerColor(marker);
  const fill = fuelState === 'landing' ? surface : color;
  return html`
    <circle cx="${x}" cy="${y}" r="${MARKER_RADII[fuelState]}" fill="${fill}" stroke="${color}" />
  `;
}

function renderSeries(series: SeriesGeometry): Markup {
  const outlineDashes = series.kind === 'attached' ? '6 4' : 'none';
  return html`
    <g stroke="${ink}" stroke-width="2" stroke-linejoin="round" fill="none">
      <path d="${series.outlinePath}" stroke-dasharray="${outlineDashes}" />
      <path d="${series.reservePath}" stroke-dasharray="3 3" />
      <path d="${series.burnPath}" />
      ${series.markers.map(renderMarker).reverse()}
    </g>
    ${renderLabel(series.limitLabel.text, series.limitLabel.center)}
  `;
}

function renderOgeLimit({ ogeLimit }: EnvelopeGeometry): Markup | null {
  return (
    ogeLimit &&
    html`<path d="${createLinePath(ogeLimit.points)}" stroke="${ink}" />
      ${renderLabel(ogeLimit.label.text, ogeLimit.label.center)}`
  );
}

function renderMarkerLabels({ markerLabels }: EnvelopeGeometry): Markup[] {
  return markerLabels.map(
    ({ text, anchor, center, leaderEnd }) => html`
      ${leaderEnd && html`<path d="${createLinePath([anchor, leaderEnd])}" stroke="${ink}" />`}
      ${renderLabel(text, center, getMarkerColor(anchor))}
    `,
  );
}

/** Draws the geometry of the screen's CG envelope graph, for print in black and white. */
export function renderEnvelopeSvg(data: EnvelopeChartData, { width, height }: Size): Markup {
  const layoutSize = { width: width / PRINT_SCALE, height: height / PRINT_SCALE };
  const geometry = createEnvelopeGeometry(data, layoutSize);
  return html`
    <svg
      width="${width}"
      height="${height}"
      viewBox="0 0 ${layoutSize.width} ${layoutSize.height}"
      font-size="${POINT_LABEL_FONT_SIZE}"
      text-anchor="middle"
      overflow="visible"
    >
      ${renderGrid(geometry)} ${renderOgeLimit(geometry)} ${renderMarkerLabels(geometry)}
      ${geometry.series.map(renderSeries)}
    </svg>
  `;
}
