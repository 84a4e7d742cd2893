import { useCallback } from 'react';
import { useServices } from './useServices';

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export const DISCARD_CHANGES_CONFIRMATION: Confirmation = {
  title: 'Discard your changes?',
  message: "What you typed hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

export function useConfirm(): (confirmation: Confirmation) => Promise<boolean> {
  const { dialogs } = useServices();
  return useCallback(
    async ({ confirmLabel: label, isDestructive, ...request }) =>
      (await dialogs.show({ ...request, actions: [{ label, isDestructive }] })) !== undefined,
    [dialogs],
  );
}
