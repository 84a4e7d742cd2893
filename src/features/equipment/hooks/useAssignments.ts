import { useMemo } from 'react';
import { calculateReservedQuantities } from '@/domain/equipment-clashes';
import { calculateDemand, selectEquipmentTables } from '@/domain/equipment-demand';
import { useEventChildren } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';
import type { EventRecord } from '@/services/api/generated';
import { draftCreate } from '@/sync/mutation-drafts';
import type { Availability } from '../utils/availability';
import { draftLinkChanges, sumQuantities, type Quantities } from '../utils/quantity-links';

export function useAssignments(event: EventRecord) {
  const { generateId } = useServices();
  const { outbox } = useWorkspace();
  const tables = useAppSelector(selectEquipmentTables);
  const assignments = useEventChildren('assignment', event.id);
  const reserved = useMemo(() => calculateReservedQuantities(tables, event), [tables, event]);

  function createAssignmentValues(targetId: string, quantity: number) {
    const isPack = tables.contentsByPackId.has(targetId);
    return {
      eventId: event.id,
      itemId: isPack ? null : targetId,
      packId: isPack ? targetId : null,
      quantity,
    };
  }

  /** The availability at the event's time if it were assigned `quantities`. */
  function calculateAvailability(quantities: Quantities): Availability {
    const plannedAssignments = Object.entries(quantities)
      .filter(([, quantity]) => quantity > 0)
      .map(([targetId, quantity]) => createAssignmentValues(targetId, quantity));
    return { reserved, demand: calculateDemand(tables, event.id, plannedAssignments) };
  }

  function saveQuantities(changedQuantities: Quantities): Promise<void> {
    return outbox.enqueueMutations(
      draftLinkChanges({
        entityType: 'assignment',
        links: assignments,
        changedQuantities,
        draftLink: (targetId, quantity) =>
          draftCreate('assignment', generateId(), createAssignmentValues(targetId, quantity)),
      }),
    );
  }

  return { quantities: sumQuantities(assignments), calculateAvailability, saveQuantities };
}
