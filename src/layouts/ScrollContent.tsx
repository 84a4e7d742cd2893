import type { PropsWithChildren, Ref } from 'react';
import { RefreshControl, ScrollView } from 'react-native';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

/** A screen's scrolling body, with the standard padding and gaps and pull to refresh. */
export function ScrollContent({ ref, children }: PropsWithChildren<{ ref?: Ref<ScrollView> }>) {
  const refreshProps = useSyncRefresh();
  return (
    <ScrollView
      ref={ref}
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
