import { useMemo, useState } from 'react';
import { searchClients, selectSearchableClients } from '@/domain/client-selectors';
import { useAppSelector } from './useWorkspace';

export function useClientSearch() {
  const allClients = useAppSelector(selectSearchableClients);
  const [query, setQuery] = useState('');
  const clients = useMemo(() => searchClients(allClients, query), [allClients, query]);
  return { clients, hasClients: allClients.length > 0, query, setQuery };
}
