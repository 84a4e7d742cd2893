import type { AssignmentRecord, PackItemRecord } from '@/services/api/generated';
import { draftDelete, draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';

/** Quantities by the id of an item or a pack. A missing id and 0 are equivalent. */
export type Quantities = Record<string, number>;

type QuantityLink = AssignmentRecord | PackItemRecord;

/** A pack item's `packId` is its parent, so `itemId` takes precedence. */
function getTargetId(link: QuantityLink): string {
  return link.itemId ?? link.packId ?? '';
}

/** Two devices can link the same target offline. Such links add up. */
export function sumQuantities(links: QuantityLink[]): Quantities {
  const quantities: Quantities = {};
  for (const link of links) {
    const targetId = getTargetId(link);
    quantities[targetId] = (quantities[targetId] ?? 0) + link.quantity;
  }
  return quantities;
}

/** Returns the entries of `quantities` that differ from `initialQuantities`. */
export function pickChangedQuantities(
  initialQuantities: Quantities,
  quantities: Quantities,
): Quantities {
  return Object.fromEntries(
    Object.entries(quantities).filter(
      ([id, quantity]) => quantity !== (initialQuantities[id] ?? 0),
    ),
  );
}

interface LinkChanges {
  entityType: 'assignment' | 'packItem';
  links: QuantityLink[];
  changedQuantities: Quantities;
  draftLink: (targetId: string, quantity: number) => MutationDraft;
}

/** Leaves each changed target with one link, or none at quantity 0. Other links are untouched. */
export function draftLinkChanges({
  entityType,
  links,
  changedQuantities,
  draftLink,
}: LinkChanges): MutationDraft[] {
  return Object.entries(changedQuantities).flatMap(([targetId, quantity]) => {
    const targetLinks = links.filter((link) => getTargetId(link) === targetId);
    const deletions = targetLinks.map((link) => draftDelete(entityType, link.id));
    if (quantity === 0) return deletions;

    const [firstLink] = targetLinks;
    if (!firstLink) return [draftLink(targetId, quantity)];
    return [draftUpdate(entityType, firstLink, { quantity }), ...deletions.slice(1)];
  });
}
