export { ItemEditorScreen as default } from '@/features/equipment';
