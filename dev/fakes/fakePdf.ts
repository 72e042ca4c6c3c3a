import type { FileService } from '../../src/lib/services/fileService';
import type { PdfRequest, PdfService } from '../../src/lib/services/pdfService';
import { isFailure, simulateLatency, type CommonBehavior } from './behavior';

export interface FakePdf extends PdfService {
  behavior: CommonBehavior;
  calls: PdfRequest[];
}

/** The file that this fake writes at outputPath contains the HTML source. */
export function createFakePdf(options: { files: FileService; behavior?: CommonBehavior }): FakePdf {
  const pdf: FakePdf = {
    behavior: options.behavior ?? 'succeed',
    calls: [],

    async createPdf(request) {
      const { behavior } = pdf;
      pdf.calls.push(request);
      await simulateLatency(behavior);
      if (isFailure(behavior)) {
        return { kind: 'failed' };
      }
      try {
        await options.files.writeTextFile(request.outputPath, request.html);
        return { kind: 'created' };
      } catch {
        return { kind: 'failed' };
      }
    },
  };
  return pdf;
}
