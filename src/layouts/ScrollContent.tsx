import type { PropsWithChildren } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

/** A screen's scrolling body, with the standard padding and gaps and pull to refresh. */
export function ScrollContent({ children }: PropsWithChildren) {
  const refreshProps = useSyncRefresh();
  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow gap-3 p-4"
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}
