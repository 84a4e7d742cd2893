export { ImportExportScreen as default } from '@/features/imports';
