import Mustache from 'mustache';
import type { EventRecord } from '@/services/api/generated';
import type { PdfDocument } from '@/services/device/pdf-exporter';
import type { RootState } from '@/store/store';
import type { Formatter } from '@/utils/formatter';
import { SHEET_TEMPLATE } from '../constants/sheet-template';
import { selectSheetView, type SheetAudience } from './sheet-view';

/** Matches a language tag whose region prints on US Letter paper. */
const LETTER_REGION_PATTERN = /-(US|CA|MX)\b/;

/** A file name holds 255 bytes, and a character takes up to 4. */
const MAX_FILE_TITLE_LENGTH = 55;

export function createSheetDocument(
  state: RootState,
  event: EventRecord,
  audience: SheetAudience,
  formatter: Formatter,
): PdfDocument {
  const fileTitle = Array.from(event.title).slice(0, MAX_FILE_TITLE_LENGTH).join('');
  return {
    html: Mustache.render(SHEET_TEMPLATE, selectSheetView(state, event, audience, formatter)),
    fileName: `${fileTitle} ${event.date}${audience === 'crew' ? ' (crew)' : ''}.pdf`,
    paperSize: LETTER_REGION_PATTERN.test(formatter.region.languageTag) ? 'letter' : 'a4',
  };
}
