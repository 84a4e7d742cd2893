export { PackEditorScreen as default } from '@/features/equipment';
