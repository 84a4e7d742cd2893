export { EventFilesScreen as default } from '@/features/files';
