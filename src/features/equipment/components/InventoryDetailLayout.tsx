import { router } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { UnsyncedBadge } from '@/components/records/UnsyncedBadge';
import { ActionSheet } from '@/components/sheets/ActionSheet';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/useDisclosure';
import { DetailLayout } from '@/layouts/DetailLayout';
import { ScrollContent } from '@/layouts/ScrollContent';
import {
  useDeleteFromInventory,
  type InventoryEntityType,
  type InventoryRecord,
} from '../hooks/useDeleteFromInventory';

const ENTITY_LABELS = {
  equipmentItem: { title: 'Item', noun: 'item', path: '/inventory/items' },
  pack: { title: 'Pack', noun: 'pack', path: '/inventory/packs' },
};

type InventoryDetailLayoutProps = PropsWithChildren<{
  entityType: InventoryEntityType;
  record: InventoryRecord;
  tile: ReactNode;
  subtitle: string;
  /** Shown in the top card, under the name. */
  figures?: ReactNode;
}>;

/** What the item and pack screens share: the top card, and the menu that edits and deletes. */
export function InventoryDetailLayout(props: InventoryDetailLayoutProps) {
  const { entityType, record, tile, subtitle, figures, children } = props;
  const { title, noun, path } = ENTITY_LABELS[entityType];
  const menu = useDisclosure();
  const deleteRecord = useDeleteFromInventory(entityType);

  return (
    <DetailLayout
      title={title}
      action={
        <IconButton icon="ellipsis-horizontal" label={`${title} actions`} onPress={menu.open} />
      }
    >
      <ScrollContent>
        <Card className="gap-3 p-4">
          <View className="flex-row items-center gap-3">
            {tile}
            <View className="flex-1 items-start">
              <Text variant="title">{record.name}</Text>
              <Text color="secondary">{subtitle}</Text>
              <UnsyncedBadge recordId={record.id} />
            </View>
          </View>
          {figures}
        </Card>
        {children}
      </ScrollContent>
      {menu.isOpen && (
        <ActionSheet
          title={record.name}
          onClose={menu.close}
          actions={[
            {
              label: `Edit ${noun}`,
              icon: 'create-outline',
              onPress: () => router.push(`${path}/${record.id}/edit`),
            },
            {
              label: `Delete ${noun}`,
              icon: 'trash-outline',
              isDestructive: true,
              onPress: () => void deleteRecord(record),
            },
          ]}
        />
      )}
    </DetailLayout>
  );
}
