export { EventEquipmentScreen } from './screens/EventEquipmentScreen';
export { InventoryScreen } from './screens/InventoryScreen';
export { ItemDetailScreen } from './screens/ItemDetailScreen';
export { ItemEditorScreen } from './screens/ItemEditorScreen';
export { PackDetailScreen } from './screens/PackDetailScreen';
export { PackEditorScreen } from './screens/PackEditorScreen';
export { PackingListScreen } from './screens/PackingListScreen';
export { SubRentalEditorScreen } from './screens/SubRentalEditorScreen';
