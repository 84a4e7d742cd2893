import type { EventStatus } from '@/domain/event-status';
import type { Confirmation } from '@/hooks/useConfirm';

const FORWARD_ONLY_MESSAGE = "An event can't move back to an earlier step.";

/** By the status that the event moves to. */
export const STATUS_CONFIRMATIONS: Record<EventStatus, Confirmation> = {
  inquiry: {
    title: 'Reopen this event?',
    message: 'It starts again as an inquiry.',
    confirmLabel: 'Reopen',
  },
  quoted: { title: 'Mark as quoted?', message: FORWARD_ONLY_MESSAGE, confirmLabel: 'Mark quoted' },
  confirmed: {
    title: 'Mark as confirmed?',
    message: FORWARD_ONLY_MESSAGE,
    confirmLabel: 'Mark confirmed',
  },
  completed: {
    title: 'Mark as completed?',
    message: FORWARD_ONLY_MESSAGE,
    confirmLabel: 'Mark completed',
  },
  cancelled: {
    title: 'Cancel this event?',
    message: 'It frees the date and the equipment. You can reopen it later.',
    confirmLabel: 'Cancel event',
    cancelLabel: 'Keep event',
    isDestructive: true,
  },
};
