import type { ExportMessage } from '../export/sendFiles';
import { PAGE_SIZES } from './html/pageStyle';
import { renderManifestHtml } from './html/renderManifestHtml';
import type { Manifest } from './manifest';
import {
  describePreparation,
  formatContent,
  formatFlightIdentity,
  formatVerdict,
  getManifestBaseName,
  STATUS_LABELS,
} from './manifestText';
import { renderManifestCsv } from './renderManifestCsv';

function createBody(manifest: Manifest): string {
  const paragraphs = [
    [`Load manifest for ${formatFlightIdentity(manifest)}`],
    [
      formatVerdict(manifest),
      ...manifest.notices.map(({ status, message }) => `${STATUS_LABELS[status]}: ${message}`),
    ],
    [
      ...manifest.crew.map(({ label, content }) => `${label}: ${formatContent(content)}`),
      ...manifest.states.map(
        ({ label, weight, cgLong }) =>
          `${label}: ${formatContent(weight.actual)}, CG ${formatContent(cgLong.actual)}`,
      ),
    ],
    [`The manifest is attached as PDF and CSV. ${describePreparation(manifest)}`],
  ];
  return paragraphs.map(lines => lines.join('\n')).join('\n\n');
}

export function createManifestMessage(manifest: Manifest): ExportMessage {
  const baseName = getManifestBaseName(manifest);
  const pageSize = PAGE_SIZES[manifest.units];
  return {
    subject: `Load manifest ${formatFlightIdentity(manifest)} · ${formatVerdict(manifest)}`,
    body: createBody(manifest),
    files: [
      { format: 'pdf', baseName, html: renderManifestHtml(manifest), pageSize },
      { format: 'csv', baseName, text: renderManifestCsv(manifest) },
    ],
  };
}
