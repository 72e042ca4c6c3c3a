import { DISPLAY_UNITS } from '../../units/displayUnits';
import type { Entry, LimitCheck, LoadRow, Manifest, ResultRow, StateRow } from '../manifest';
import {
  EDITED_ARM_LABEL,
  formatContent,
  formatLimits,
  formatResultFigure,
  LIMIT_CHECKS,
} from '../manifestText';
import { html, type Markup } from './markup';
import { renderStatus } from './renderStatus';

function renderNote(note: string | undefined) {
  return note !== undefined && html`<small>${note}</small>`;
}

/** Sets entries side by side, each label above its content. */
export function renderEntries(entries: Entry[]): Markup {
  const paragraphs = entries.map(
    ({ label, content, note }) =>
      html`<p><small>${label}</small><b>${formatContent(content)}</b>${renderNote(note)}</p>`,
  );
  return html`<div class="entries">${paragraphs}</div>`;
}

/** Sets entries as running text below a table. */
export function renderFootnotes(entries: Entry[]): Markup {
  const sentences = entries.map(
    ({ label, content }) => html`<small>${label}:</small> ${formatContent(content)}. `,
  );
  return html`<p class="footnotes">${sentences}</p>`;
}

export function renderEntryTable(entries: Entry[]): Markup {
  const rows = entries.map(
    ({ label, content, note }) => html`
      <tr>
        <td class="text stacked">${label}${renderNote(note)}</td>
        <td><b>${formatContent(content)}</b></td>
      </tr>
    `,
  );
  return html`
    <table>
      ${rows}
    </table>
  `;
}

function renderLoadRow(row: LoadRow): Markup {
  const { weight, limit } = row;
  return html`
    <tr class="${row.isTotal && 'total'}">
      <td class="text">${row.label}</td>
      <td class="text">
        ${row.note} ${row.hasEditedArms && html`<span class="tag">${EDITED_ARM_LABEL}</span>`}
      </td>
      <td>${limit?.isExceeded ? renderStatus('exceeded', weight.text) : weight.text}</td>
      <td>${renderNote(limit?.max.text)}</td>
      <td>${row.armLong.text}</td>
      <td>${row.momentLong.text}</td>
      <td>${row.armLat.text}</td>
      <td>${row.momentLat.text}</td>
    </tr>
  `;
}

export function renderLoadTable({ loads, units }: Manifest): Markup {
  const { weight, arm, moment } = DISPLAY_UNITS[units];
  return html`
    <table>
      <thead>
        <tr>
          <th class="text">Item</th>
          <th class="text">Name or note</th>
          <th>Weight, ${weight.symbol}</th>
          <th>Max, ${weight.symbol}</th>
          <th>Arm, ${arm.symbol}</th>
          <th>Moment, ${moment.symbol}</th>
          <th>Lat. arm, ${arm.symbol}</th>
          <th>Lat. moment, ${moment.symbol}</th>
        </tr>
      </thead>
      <tbody>
        ${loads.map(renderLoadRow)}
      </tbody>
    </table>
  `;
}

function renderLimitCell(check: LimitCheck): Markup {
  const { text } = check.actual;
  const value = check.status === 'within' ? html`<b>${text}</b>` : renderStatus(check.status, text);
  return html`<td class="stacked">${value}${renderNote(formatLimits(check))}</td>`;
}

function renderStateRow(row: StateRow): Markup {
  return html`
    <tr>
      <td class="text">${row.label}</td>
      ${LIMIT_CHECKS.map(({ name }) => renderLimitCell(row[name]))}
      <td class="outcome">${renderStatus(row.status, row.statusText)}</td>
    </tr>
  `;
}

export function renderStateTable({ states, units }: Manifest): Markup {
  const headings = LIMIT_CHECKS.map(
    ({ label, quantity }) => html`<th>${label}, ${DISPLAY_UNITS[units][quantity].symbol}</th>`,
  );
  return html`
    <table>
      <thead>
        <tr>
          <th class="label">Value and limits</th>
          ${headings}
          <th></th>
        </tr>
      </thead>
      <tbody>
        ${states.map(renderStateRow)}
      </tbody>
    </table>
  `;
}

function renderResultRow(row: ResultRow): Markup {
  return html`
    <tr>
      <td class="label">${row.label}</td>
      <td><b>${formatResultFigure(row)}</b></td>
      <td class="outcome">${renderStatus(row.status, row.marginText)}</td>
      <td class="text">${renderNote(row.note)}</td>
    </tr>
  `;
}

export function renderResultTable(results: ResultRow[]): Markup {
  return html`
    <table class="results">
      ${results.map(renderResultRow)}
    </table>
  `;
}
