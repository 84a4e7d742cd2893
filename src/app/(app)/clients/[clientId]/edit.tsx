export { ClientEditorScreen as default } from '@/features/clients';
