import { selectEquipmentTables } from '@/domain/equipment-demand';
import { selectEventsInDateOrder } from '@/domain/event-selectors';
import { useDeleteRecord } from '@/hooks/useDeleteRecord';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { PackRecord } from '@/services/api/generated';
import { describeRemovedLinks, findEventUsages } from '../utils/equipment-usage';
import { findPacksContaining, selectPackSummaries } from '../utils/inventory-selectors';

export type InventoryEntityType = 'equipmentItem' | 'pack';

export type InventoryRecord = Pick<PackRecord, 'id' | 'name'>;

export function useDeleteFromInventory(entityType: InventoryEntityType) {
  const { store } = useWorkspace();
  const deleteRecord = useDeleteRecord();
  const isPack = entityType === 'pack';

  return ({ id, name }: InventoryRecord): Promise<void> => {
    const state = store.getState();
    const packs = findPacksContaining(selectPackSummaries(state), id);
    const usages = findEventUsages(
      selectEquipmentTables(state),
      selectEventsInDateOrder(state),
      id,
    );
    const removedLinks = describeRemovedLinks(
      packs.map(({ pack }) => pack.name),
      usages.map(({ event }) => event.title).reverse(),
    );
    // The server deletes the links, so a refused delete leaves them intact.
    return deleteRecord({
      entityType,
      recordId: id,
      title: `Delete ${name}?`,
      message: isPack ? `${removedLinks} Its items stay in your inventory.` : removedLinks,
      successMessage: isPack ? 'Pack deleted' : 'Item deleted',
    });
  };
}
