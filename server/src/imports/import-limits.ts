export const MAX_FILE_BYTES = 10 * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
export const MAX_COLUMN_COUNT = 500;
export const MAX_UNPACKED_WORKBOOK_BYTES = 64 * 1024 * 1024;
