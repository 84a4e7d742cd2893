import { searchMusic, type CatalogueTrack } from '@/services/api/generated';
import { useServerSearch, type ServerSearch } from './useServerSearch';
import { useWorkspace } from './useWorkspace';

export function useCatalogueSearch(query: string): ServerSearch<CatalogueTrack> {
  const { client } = useWorkspace();
  return useServerSearch(query, async (q, signal) => {
    const { data } = await searchMusic({ client, query: { q }, signal });
    return data;
  });
}
