import type { Manifest } from '../manifest';
import {
  describeAttachedLimit,
  describePreparation,
  formatFlightIdentity,
  formatVerdict,
  getFlightEntries,
  getVerdict,
  SECTION_TITLES,
  STATUS_LABELS,
} from '../manifestText';
import { html, type Markup } from './markup';
import { renderPageStyle } from './pageStyle';
import { renderEnvelopeSvg } from './renderEnvelopeSvg';
import { renderStatus } from './renderStatus';
import {
  renderEntries,
  renderEntryTable,
  renderFootnotes,
  renderLoadTable,
  renderResultTable,
  renderStateTable,
} from './renderTables';

const CHART_SIZE = { width: 280, height: 160 };

function renderHeader(manifest: Manifest): Markup {
  const { status, message, detail } = getVerdict(manifest);
  return html`
    <header>
      <div>
        <p class="kicker">Load manifest</p>
        <h1>${manifest.registration} <span>· ${manifest.flightName}</span></h1>
      </div>
      <p class="verdict ${manifest.isChecked ? status : 'not-checked'}">
        <b>${message}</b>${detail}
      </p>
    </header>
    ${renderEntries([...getFlightEntries(manifest), ...manifest.helicopter])}
  `;
}

function renderNotices({ notices }: Manifest) {
  const paragraphs = notices.map(
    ({ status, message }) => html`<p>${renderStatus(status, STATUS_LABELS[status])}${message}</p>`,
  );
  return notices.length > 0 && html`<div class="notices">${paragraphs}</div>`;
}

function renderLoads(manifest: Manifest): Markup {
  const equipmentEntries = manifest.equipment.map(({ label, names }) => ({
    label,
    content: names.join('; '),
  }));
  return html`
    <section>
      <h2>${SECTION_TITLES.loads}</h2>
      ${renderLoadTable(manifest)} ${renderFootnotes(equipmentEntries)}
    </section>
  `;
}

function renderStates(manifest: Manifest): Markup {
  return html`
    <section class="states">
      <h2>${SECTION_TITLES.states}</h2>
      <div class="columns">
        ${renderStateTable(manifest)} ${renderEnvelopeSvg(manifest.envelopeChart, CHART_SIZE)}
      </div>
      <p class="footnotes">${describeAttachedLimit(manifest)}</p>
    </section>
  `;
}

function renderPerformance(manifest: Manifest): Markup {
  return html`
    <div class="columns">
      <section>
        <h2>${SECTION_TITLES.performance}</h2>
        ${renderEntries(manifest.conditions)} ${renderResultTable(manifest.results)}
        ${renderFootnotes(manifest.corrections)}
      </section>
      <section class="sidebar">
        <h2>${SECTION_TITLES.fuel}</h2>
        ${renderEntryTable(manifest.fuel)}
      </section>
    </div>
  `;
}

function renderLeg({ leg }: Manifest): Markup {
  return html`
    <section class="leg">
      <h2>${SECTION_TITLES.leg}</h2>
      ${renderEntries(leg)}
    </section>
  `;
}

/** Repeats the flight and its verdict, because the signatures can be on a later page. */
function renderFooter(manifest: Manifest): Markup {
  return html`
    <footer>
      <p>
        ${formatFlightIdentity(manifest)} · <b>${formatVerdict(manifest)}.</b>
        ${describePreparation(manifest)}
      </p>
      <div class="signatures">
        <p><b>Prepared by</b> <small>Name, signature and date</small></p>
        <p><b>Pilot in command</b> <small>Name, signature and date</small></p>
      </div>
      <small>Source: ${manifest.source}</small>
      <small>${manifest.disclaimer}</small>
    </footer>
  `;
}

/** Returns a self-contained document for PdfService: system fonts, no script, no resource. */
export function renderManifestHtml(manifest: Manifest): string {
  const sections = [
    renderHeader(manifest),
    renderNotices(manifest),
    renderLoads(manifest),
    renderStates(manifest),
    renderPerformance(manifest),
    manifest.leg.length > 0 && renderLeg(manifest),
    renderFooter(manifest),
  ];
  const page = html`
    <!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <title>Load manifest ${formatFlightIdentity(manifest)}</title>
        ${renderPageStyle(manifest)}
      </head>
      <body>
        ${sections}
      </body>
    </html>
  `;
  return page.source;
}
