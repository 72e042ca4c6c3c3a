import type { Attachment } from '../services/mailService';
import type { PageSize, PdfRequest, PdfResult, PdfService } from '../services/pdfService';
import type { Services } from '../services/services';
import { createOutputDirectory } from './outputDirectory';

/** Android abandons its conversion after the same time, so a retry does not overlap it. */
export const PDF_TIMEOUT_MS = 30_000;

const MIME_TYPES = { pdf: 'application/pdf', csv: 'text/csv', json: 'application/json' } as const;

/** baseName comes from createBaseName, and format is also the file's extension. */
export type ExportFile =
  | { format: 'csv' | 'json'; baseName: string; text: string }
  | { format: 'pdf'; baseName: string; html: string; pageSize: PageSize };

type WriteResult =
  { kind: 'written'; attachments: Attachment[] } | { kind: 'failed'; step: 'files' | 'pdf' };

function createPdfWithTimeout(pdf: PdfService, request: PdfRequest): Promise<PdfResult> {
  return new Promise(resolve => {
    const timer = setTimeout(() => resolve({ kind: 'failed' }), PDF_TIMEOUT_MS);
    pdf.createPdf(request).then(result => {
      clearTimeout(timer);
      resolve(result);
    });
  });
}

/** Writes exportFiles, one at a time, to a new output directory. Never rejects. */
export async function writeAttachments(
  { files, pdf }: Pick<Services, 'files' | 'pdf'>,
  exportFiles: ExportFile[],
): Promise<WriteResult> {
  try {
    const outputDirectory = await createOutputDirectory(files);
    const attachments: Attachment[] = [];
    for (const file of exportFiles) {
      const path = `${outputDirectory}/${file.baseName}.${file.format}`;
      if (file.format === 'pdf') {
        const request = { html: file.html, pageSize: file.pageSize, outputPath: path };
        const result = await createPdfWithTimeout(pdf, request);
        if (result.kind === 'failed') {
          return { kind: 'failed', step: 'pdf' };
        }
      } else {
        await files.writeTextFile(path, file.text);
      }
      attachments.push({ path, mimeType: MIME_TYPES[file.format] });
    }
    return { kind: 'written', attachments };
  } catch {
    return { kind: 'failed', step: 'files' };
  }
}
