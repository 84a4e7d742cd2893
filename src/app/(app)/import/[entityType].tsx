export { SpreadsheetImportScreen as default } from '@/features/imports';
