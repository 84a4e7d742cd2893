export { PlaylistImportScreen as default } from '@/features/imports';
