import type { PdfDocument, PdfExporter } from '@/services/device/pdf-exporter';

export class FakePdfExporter implements PdfExporter {
  readonly sharedDocuments: PdfDocument[] = [];

  async sharePdf(document: PdfDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}

/** Opens the document in a new tab, which the browser can print to a PDF. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf({ html }) {
    open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
