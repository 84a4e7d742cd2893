import type { PdfDocument, PdfExporter } from '@/services/device/pdf-exporter';

export class FakePdfExporter implements PdfExporter {
  readonly sharedDocuments: PdfDocument[] = [];

  async sharePdf(document: PdfDocument): Promise<void> {
    this.sharedDocuments.push(document);
  }
}
