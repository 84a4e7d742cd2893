export { ItemDetailScreen as default } from '@/features/equipment';
