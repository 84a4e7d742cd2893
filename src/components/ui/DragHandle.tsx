import { Pressable } from 'react-native';
import { ActionSheet, type SheetAction } from '@/components/sheets/ActionSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { Icon } from './Icon';

const DRAG_DELAY_MS = 160;

interface DragHandleProps {
  itemLabel: string;
  /** Move up and Move down, where they are possible. */
  moveActions: SheetAction[];
  onDragStart: () => void;
}

/** Holding it drags the row. A tap, or a screen reader's actions, move the row by one. */
export function DragHandle({ itemLabel, moveActions, onDragStart }: DragHandleProps) {
  const menu = useDisclosure();
  return (
    <>
      <Pressable
        role="button"
        aria-label={`Reorder ${itemLabel}`}
        disabled={moveActions.length === 0}
        accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
        }
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={onDragStart}
        onPress={menu.open}
        className="min-h-11 w-11 items-center justify-center self-stretch active:opacity-60"
      >
        <Icon name="reorder-two-outline" size={24} />
      </Pressable>
      {menu.isOpen && <ActionSheet title={itemLabel} actions={moveActions} onClose={menu.close} />}
    </>
  );
}
