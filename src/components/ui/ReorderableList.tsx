import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import DraggableFlatList, {
  ScaleDecorator,
  type RenderItemParams,
} from 'react-native-draggable-flatlist';
import { RefreshControl } from 'react-native-gesture-handler';
import type { SheetAction } from '@/components/sheets/ActionSheet';
import { useServices } from '@/hooks/useServices';
import { DragHandle } from './DragHandle';

/** Without it, the list's pan gesture takes every touch from scrolling. */
const ACTIVATION_DISTANCE = 8;

const MOVES = [
  { label: 'Move up', icon: 'arrow-up', offset: -1 },
  { label: 'Move down', icon: 'arrow-down', offset: 1 },
] as const;

interface ReorderableListProps<Item> {
  items: Item[];
  getKey: (item: Item) => string;
  /** Names the item in its handle's label and menu. */
  getLabel: (item: Item) => string;
  /** The row must contain `dragHandle`. */
  renderItem: (item: Item, dragHandle: ReactElement) => ReactNode;
  /** Shown above an item, and hidden while that item is dragged. */
  renderDivider?: (item: Item) => ReactNode;
  /** The list shows the new order until the returned promise settles, then `items` again. */
  onReorder: (items: Item[]) => Promise<unknown> | void;
  header?: ReactElement;
  footer?: ReactElement;
  refreshProps?: { refreshing: boolean; onRefresh: () => void };
}

/** A screen's scrolling body whose rows can be reordered. */
export function ReorderableList<Item>(props: ReorderableListProps<Item>) {
  const { getKey, getLabel, renderItem, renderDivider, onReorder, refreshProps } = props;
  const { haptics } = useServices();
  const [pendingItems, setPendingItems] = useState<Item[]>();
  const [isDragging, setIsDragging] = useState(false);
  const items = pendingItems ?? props.items;

  async function moveItem(fromIndex: number, toIndex: number) {
    if (fromIndex === toIndex) return;
    const reorderedItems = [...items];
    reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
    setPendingItems(reorderedItems);
    try {
      await onReorder(reorderedItems);
    } finally {
      // A later move may still be saving.
      setPendingItems((current) => (current === reorderedItems ? undefined : current));
    }
  }

  function listMoveActions(index: number): SheetAction[] {
    return MOVES.filter(({ offset }) => index + offset >= 0 && index + offset < items.length).map(
      ({ label, icon, offset }) => ({
        label,
        icon,
        onPress: () => void moveItem(index, index + offset),
      }),
    );
  }

  function renderRow({ item, drag, isActive }: RenderItemParams<Item>) {
    const dragHandle = (
      <DragHandle
        itemLabel={getLabel(item)}
        moveActions={listMoveActions(items.indexOf(item))}
        onDragStart={drag}
      />
    );
    return (
      <View className="px-4 pb-3">
        <View style={{ opacity: isActive ? 0 : 1 }}>{renderDivider?.(item)}</View>
        <ScaleDecorator activeScale={1.03}>{renderItem(item, dragHandle)}</ScaleDecorator>
      </View>
    );
  }

  return (
    <DraggableFlatList
      data={items}
      keyExtractor={getKey}
      renderItem={renderRow}
      activationDistance={ACTIVATION_DISTANCE}
      onDragBegin={() => {
        setIsDragging(true);
        haptics.playImpact();
      }}
      onPlaceholderIndexChange={() => haptics.playSelection()}
      onRelease={() => setIsDragging(false)}
      onDragEnd={({ from, to }) => void moveItem(from, to)}
      containerStyle={{ flex: 1 }}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingVertical: 16 }}
      ListHeaderComponent={props.header && <View className="gap-3 px-4 pb-3">{props.header}</View>}
      ListFooterComponent={props.footer && <View className="gap-3 px-4">{props.footer}</View>}
      // On Android, dragging a row down would otherwise also pull to refresh.
      refreshControl={refreshProps && <RefreshControl enabled={!isDragging} {...refreshProps} />}
    />
  );
}
