export { EventEquipmentScreen as default } from '@/features/equipment';
