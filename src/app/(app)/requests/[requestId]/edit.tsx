export { RequestEditorScreen as default } from '@/features/requests';
