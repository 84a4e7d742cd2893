import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View, type ListRenderItemInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '@/components/ui/Card';
import { SheetFrame, SheetHeader } from './SheetFrame';

interface ListSheetProps<Item> {
  title: string;
  onClose: () => void;
  /** Pinned above the list, such as a search field. */
  header?: ReactNode;
  /** Pinned below the list, such as a Save button. */
  footer?: ReactNode;
  items: Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  emptyView?: ReactElement;
  isDismissible?: boolean;
  /** False when the rows draw their own. */
  hasDividers?: boolean;
}

/** A tall sheet for a picker of any length. Render it only while it is open. */
export function ListSheet<Item>(props: ListSheetProps<Item>) {
  const { title, onClose, header, footer, items, getKey, renderItem, emptyView, isDismissible } =
    props;
  const { hasDividers = true } = props;
  const insets = useSafeAreaInsets();
  return (
    <SheetFrame isTall onClose={onClose} isDismissible={isDismissible}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        className="flex-1"
        style={{ paddingBottom: insets.bottom }}
      >
        <View className="gap-3 px-4 pb-2">
          <SheetHeader title={title} onClose={onClose} />
          {header}
        </View>
        <BottomSheetFlatList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item }: ListRenderItemInfo<Item>) => renderItem(item)}
          ItemSeparatorComponent={hasDividers ? Divider : undefined}
          ListEmptyComponent={emptyView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        />
        {footer ? (
          <View className="gap-3 border-t border-border bg-surface px-4 py-3">{footer}</View>
        ) : null}
      </View>
    </SheetFrame>
  );
}
