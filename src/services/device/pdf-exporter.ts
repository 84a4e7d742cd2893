/** The page margin of every document. Its HTML must set the same value in an `@page` rule. */
export const PAGE_MARGIN_POINTS = 42;

export interface PdfDocument {
  html: string;
  fileName: string;
  paperSize: 'a4' | 'letter';
}

export interface PdfExporter {
  /** Renders the document on the phone, and opens the share sheet with the PDF. */
  sharePdf(document: PdfDocument): Promise<void>;
}
