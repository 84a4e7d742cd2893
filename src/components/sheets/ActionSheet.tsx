import { ListCard } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from './Sheet';

export interface SheetAction {
  label: string;
  description?: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  title: string;
  actions: SheetAction[];
  onClose: () => void;
}

/** A menu that closes when an action is chosen. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <ListCard>
        {actions.map(({ label, description, icon, isDestructive, onPress }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={description}
            titleColor={isDestructive ? 'danger' : 'foreground'}
            leading={<IconTile icon={icon} tone={isDestructive ? 'danger' : 'info'} />}
            trailing={null}
            onPress={() => {
              onClose();
              onPress();
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
