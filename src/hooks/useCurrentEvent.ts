import { createContext } from 'react';
import type { EventRecord } from '@/services/api/generated';
import { useRequiredContext } from './useRequiredContext';

export const CurrentEventContext = createContext<EventRecord | undefined>(undefined);

/** The event whose tab is showing. The layout above handles a deleted event. */
export function useCurrentEvent(): EventRecord {
  return useRequiredContext(CurrentEventContext, 'EventDetailLayout');
}
