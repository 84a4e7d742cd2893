import { useState } from 'react';
import { useWorkspace } from './useWorkspace';

/** The pull-to-refresh props of a list. */
export function useSyncRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const workspace = useWorkspace();
  const [refreshing, setRefreshing] = useState(false);

  function syncNow() {
    setRefreshing(true);
    void workspace.sync().then(() => setRefreshing(false));
  }

  return { refreshing, onRefresh: syncNow };
}
