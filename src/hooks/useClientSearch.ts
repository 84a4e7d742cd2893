import { useMemo, useState } from 'react';
import { getClientSearchText, selectClientsInNameOrder } from '@/domain/client-selectors';
import { filterByQuery } from '@/utils/search';
import { useAppSelector } from './useWorkspace';

export function useClientSearch() {
  const allClients = useAppSelector(selectClientsInNameOrder);
  const [query, setQuery] = useState('');
  const clients = useMemo(
    () => filterByQuery(allClients, query, getClientSearchText),
    [allClients, query],
  );
  return { clients, hasClients: allClients.length > 0, query, setQuery };
}
