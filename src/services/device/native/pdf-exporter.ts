import { printToFileAsync } from 'expo-print';
import { PAGE_MARGIN_POINTS, type PdfExporter } from '../pdf-exporter';
import { nativeShareSheet } from './share-sheet';

const PAPER_SIZES_POINTS = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

/** Only iOS reads this option. Android reads the document's `@page` rule. */
const MARGINS = {
  top: PAGE_MARGIN_POINTS,
  right: PAGE_MARGIN_POINTS,
  bottom: PAGE_MARGIN_POINTS,
  left: PAGE_MARGIN_POINTS,
};

export const nativePdfExporter: PdfExporter = {
  async sharePdf({ html, fileName, paperSize }) {
    const { uri } = await printToFileAsync({
      html,
      margins: MARGINS,
      ...PAPER_SIZES_POINTS[paperSize],
    });
    await nativeShareSheet.shareFile(uri, fileName);
  },
};
