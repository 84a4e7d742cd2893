import { useState } from 'react';
import { useSaveMutations } from '@/hooks/useSaveMutations';
import { useAppSelector } from '@/hooks/useWorkspace';
import type { DashboardCardKey } from '@/services/api/generated';
import { draftUpdate } from '@/sync/mutation-drafts';
import { ALL_CARD_KEYS } from '../constants/dashboard-cards';
import { selectOwnLayout } from '../utils/card-selectors';

/** The user's cards in display order, and the function that saves a new order or selection. */
export function useCardKeys() {
  const layout = useAppSelector(selectOwnLayout);
  const saveMutations = useSaveMutations();
  // Held until the write is on disk, so that a quick second change builds on the first.
  const [pendingKeys, setPendingKeys] = useState<DashboardCardKey[]>();
  const storedKeys = pendingKeys ?? layout?.cards ?? ALL_CARD_KEYS;

  async function saveCardKeys(cards: DashboardCardKey[]): Promise<void> {
    if (!layout) return;
    setPendingKeys(cards);
    await saveMutations([
      draftUpdate('dashboardLayout', { ...layout, cards: storedKeys }, { cards }),
    ]);
    setPendingKeys((keys) => (keys === cards ? undefined : keys));
  }

  // A newer version of the app, on another phone, may have stored a key that this one lacks.
  return { cardKeys: storedKeys.filter((key) => ALL_CARD_KEYS.includes(key)), saveCardKeys };
}
