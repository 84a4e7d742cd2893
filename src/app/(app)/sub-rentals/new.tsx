export { SubRentalEditorScreen as default } from '@/features/equipment';
