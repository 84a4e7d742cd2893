import { useState } from 'react';
import { NEW_CLIENT_VALUES } from '@/domain/client-form';
import { getRequestTitle } from '@/domain/requests';
import { useServices } from '@/hooks/useServices';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { RequestRecord } from '@/services/api/generated';
import type { ValuesOf } from '@/services/api/records';
import { selectRecord } from '@/store/record-selectors';
import { draftCreate, draftUpdate, type MutationDraft } from '@/sync/mutation-drafts';

interface RequestConversion {
  eventValues: Partial<ValuesOf<'event'>>;
  /** The request's contact, which becomes a client only if the saved event refers to it. */
  newClient: { id: string; name: string };
  /** The mutations that are saved with the event, so that abandoning the editor writes nothing. */
  createRelatedDrafts: (
    eventId: string,
    clientId: string,
  ) => { before: MutationDraft[]; after: MutationDraft[] };
}

function createConversion(
  request: RequestRecord,
  initialClientId: string,
  newClientId: string,
): RequestConversion {
  const { contactName: name, phone, email } = request;
  const clientValues = { ...NEW_CLIENT_VALUES, name, phone, email };
  return {
    eventValues: {
      requestId: request.id,
      clientId: initialClientId || newClientId,
      title: getRequestTitle(request),
      date: request.wishedDate ?? '',
      internalNotes: request.message,
    },
    newClient: { id: newClientId, name },
    createRelatedDrafts: (eventId, clientId) => ({
      before: clientId === newClientId ? [draftCreate('client', newClientId, clientValues)] : [],
      after: [draftUpdate('request', request, { status: 'converted', eventId })],
    }),
  };
}

/** Undefined unless the editor was opened from a request. An empty `clientId` means a new client. */
export function useRequestConversion(
  requestId: string | undefined,
  clientId: string,
): RequestConversion | undefined {
  const { generateId } = useServices();
  const { store } = useWorkspace();
  const [conversion] = useState(() => {
    const request = selectRecord(store.getState(), 'request', requestId);
    return request && createConversion(request, clientId, generateId());
  });
  return conversion;
}
