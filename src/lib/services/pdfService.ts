export type PageSize = 'a4' | 'letter';

export const PAGE_DIMENSIONS: Record<PageSize, { widthPt: number; heightPt: number }> = {
  a4: { widthPt: 595, heightPt: 842 },
  letter: { widthPt: 612, heightPt: 792 },
};

export const PAGE_MARGIN_PT = 28;

export interface PdfRequest {
  /** A self-contained document without @page margins: the service applies PAGE_MARGIN_PT. */
  html: string;
  pageSize: PageSize;
  /** A file that does not exist yet, in a directory that does. */
  outputPath: string;
}

export type PdfResult = { kind: 'created' | 'failed' };

export interface PdfService {
  /**
   * Never rejects, but may never settle on iOS. The caller applies a timeout and runs one
   * conversion at a time.
   */
  createPdf(request: PdfRequest): Promise<PdfResult>;
}
