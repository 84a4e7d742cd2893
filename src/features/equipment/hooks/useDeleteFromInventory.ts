import { selectEquipmentTables } from '@/domain/equipment-demand';
import { selectEventsInDateOrder } from '@/domain/event-selectors';
import { useConfirm } from '@/hooks/useConfirm';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { PackRecord } from '@/services/api/generated';
import { draftDelete } from '@/sync/mutation-drafts';
import { navigateBack } from '@/utils/navigation';
import { showToast } from '@/utils/toast';
import { describeRemovedLinks, findEventUsages } from '../utils/equipment-usage';
import { findPacksContaining, selectPackSummaries } from '../utils/inventory-selectors';

export type InventoryEntityType = 'equipmentItem' | 'pack';

export type InventoryRecord = Pick<PackRecord, 'id' | 'name'>;

export function useDeleteFromInventory(entityType: InventoryEntityType) {
  const { store } = useWorkspace();
  const confirmAction = useConfirm();
  const saveMutations = useSaveMutations();
  const isPack = entityType === 'pack';

  return async ({ id, name }: InventoryRecord): Promise<void> => {
    const state = store.getState();
    const packs = findPacksContaining(selectPackSummaries(state), id);
    const usages = findEventUsages(selectEquipmentTables(state), selectEventsInDateOrder(state), id);
    const removedLinks = describeRemovedLinks(
      packs.map(({ pack }) => pack.name),
      usages.map(({ event }) => event.title).reverse(),
    );
    const isConfirmed = await confirmAction({
      title: `Delete ${name}?`,
      message: isPack ? `${removedLinks} Its items stay in your inventory.` : removedLinks,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    // The server deletes the links, so a refused delete leaves them intact.
    if (isConfirmed && (await saveMutations([draftDelete(entityType, id)]))) {
      navigateBack();
      showToast(isPack ? 'Pack deleted' : 'Item deleted');
    }
  };
}
