import { useState } from 'react';
import { useAppSelector, useWorkspace } from '@/hooks/useWorkspace';

export function useOlderEntries() {
  const { activityFeed } = useWorkspace();
  const hasMore = useAppSelector((state) => state.activityFeed.hasMore);
  const [isLoading, setIsLoading] = useState(false);
  const [error, setError] = useState<unknown>();

  function loadOlderEntries() {
    if (!hasMore || isLoading) return;
    setIsLoading(true);
    setError(undefined);
    void activityFeed
      .fetchOlderPage()
      .catch(setError)
      .finally(() => setIsLoading(false));
  }

  return { loadOlderEntries, isLoading, error };
}
