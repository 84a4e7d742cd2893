export { InventoryScreen as default } from '@/features/equipment';
