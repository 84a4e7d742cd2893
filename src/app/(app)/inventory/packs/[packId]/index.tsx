export { PackDetailScreen as default } from '@/features/equipment';
