export { PackingListScreen as default } from '@/features/equipment';
