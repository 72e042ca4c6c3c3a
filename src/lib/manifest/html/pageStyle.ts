import type { Units } from '../../records/fieldSchemas';
import { PAGE_DIMENSIONS, PAGE_MARGIN_PT, type PageSize } from '../../services/pdfService';
import { LIGHT_COLORS } from '../../theme/colors';
import type { Manifest } from '../manifest';
import { getManifestBaseName, getVerdict } from '../manifestText';
import type { Markup } from './markup';

export const PAGE_SIZES: Record<Units, PageSize> = { metric: 'a4', imperial: 'letter' };

const PX_PER_PT = 4 / 3;

const { text, textSecondary, outline, background, success, warning, error } = LIGHT_COLORS;

/** Lengths are whole pixels, because fractional ones have hung the iOS renderer. */
const CONTENT_RULES = `
* { box-sizing: border-box; margin: 0; }
body { color: ${text}; font: 10px/13px -apple-system, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
header { display: flex; align-items: center; justify-content: space-between;
  padding-bottom: 6px; border-bottom: 2px solid; }
h1 { font-size: 20px; line-height: 24px; padding-right: 16px; }
h1 span { font-weight: normal; }
h2, .kicker { font-size: 10px; font-weight: bold; letter-spacing: 1px; text-transform: uppercase; }
h2 { padding-bottom: 2px; border-bottom: 1px solid; page-break-after: avoid; }
small { color: ${textSecondary}; font-size: 9px; line-height: 11px; font-weight: normal; }
section { margin-top: 9px; }
svg { vertical-align: top; }

table { width: 100%; border-collapse: collapse; }
th, td { padding: 1px 4px; border-bottom: 1px solid ${outline}; text-align: right; white-space: nowrap; }
td { padding-bottom: 0; }
th { color: ${textSecondary}; font-size: 9px; font-weight: normal; }
.text { text-align: left; white-space: normal; }
.label, .outcome { text-align: left; }
.outcome { padding-left: 12px; }
.total { background: ${background}; font-weight: bold; }
.total td { border-top: 1px double ${text}; }
.tag { padding: 0 3px; border: 1px solid; border-radius: 3px; font-size: 8px; font-weight: bold; white-space: nowrap; }

.verdict { flex: none; max-width: 260px; padding: 4px 12px; border: 2px solid; border-radius: 4px; text-align: center; }
.verdict b { display: block; font-size: 15px; line-height: 18px; letter-spacing: 1px; }
.notices { margin-top: 6px; padding: 3px 6px; border: 1px solid; border-left-width: 4px; }
.notices p { display: flex; }
.notices .status { flex: none; min-width: 64px; padding-right: 8px; }
.status { font-weight: bold; white-space: nowrap; }
.status svg { margin: 1px 3px 0 0; }
.within { color: ${success}; }
.caution { color: ${warning}; }
.exceeded { color: ${error}; }
.unknown { color: ${textSecondary}; }
.not-checked { border-color: ${error}; background: ${error}; color: white; }

.entries { display: flex; flex-wrap: wrap; justify-content: space-between; }
.entries > p { padding: 3px 4px 0; }
.entries small, .stacked small { display: block; }
.columns { display: flex; }
.columns > :first-child { flex: 1; margin-right: 16px; }
.columns > svg { flex: none; margin-top: 4px; }
.sidebar { width: 150px; }
.footnotes { padding: 2px 4px 0; }
.results { margin-top: 3px; border-top: 1px solid ${outline}; }
.leg .entries { display: grid; grid-template-columns: repeat(8, auto); }

.signatures { display: flex; justify-content: space-between; margin: 28px 0 6px; }
.signatures p { width: 340px; padding-top: 2px; border-top: 1px solid; }
footer { margin-top: 9px; padding-top: 4px; border-top: 2px solid; }
footer > small { display: block; font-size: 8px; line-height: 10px; }
tr, footer, .columns, .states, .leg { page-break-inside: avoid; }
`;

/**
 * The fixed body width gives both platforms the same line breaks. Only Chromium prints the page
 * margin boxes. Their content needs no CSS escaping, since it matches [A-Za-z0-9 _-].
 */
export function renderPageStyle(manifest: Manifest): Markup {
  const { widthPt } = PAGE_DIMENSIONS[PAGE_SIZES[manifest.units]];
  const bodyWidthPx = Math.floor((widthPt - 2 * PAGE_MARGIN_PT) * PX_PER_PT);
  const pageRules = `
body { width: ${bodyWidthPx}px; }
@page { color: ${textSecondary}; font: 8px Arial, sans-serif;
  @bottom-left { content: '${getManifestBaseName(manifest)} - ${getVerdict(manifest).message}'; }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); }
}`;
  return { source: `<style>${CONTENT_RULES}${pageRules}</style>` };
}
