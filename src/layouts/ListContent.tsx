import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { View } from 'react-native';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { useSyncRefresh } from '@/hooks/useSyncRefresh';

function ItemGap() {
  return <View className="h-3" />;
}

/** A screen's body for a list of any length, with room for a floating button. */
export function ListContent<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  const refreshProps = useSyncRefresh();
  return (
    <FlashList
      contentContainerStyle={{
        paddingHorizontal: 16,
        paddingTop: 8,
        paddingBottom: FLOATING_BUTTON_CLEARANCE,
      }}
      ItemSeparatorComponent={ItemGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // Filtering replaces the rows, and the list must not scroll to follow one of them.
      maintainVisibleContentPosition={{ disabled: true }}
      {...refreshProps}
      {...props}
    />
  );
}
