import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { ReorderableList } from '@/components/ui/ReorderableList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { DetailLayout } from '@/layouts/DetailLayout';
import type { DashboardCardKey } from '@/services/api/generated';
import { navigateBack } from '@/utils/navigation';
import { ALL_CARD_KEYS, DASHBOARD_CARDS } from '../constants/dashboard-cards';
import { useCardKeys } from '../hooks/useCardKeys';

function getCardTitle(cardKey: DashboardCardKey): string {
  return DASHBOARD_CARDS[cardKey].title;
}

function CardOption({ cardKey, children }: { cardKey: DashboardCardKey; children: ReactNode }) {
  const { title, description, icon, tone } = DASHBOARD_CARDS[cardKey];
  return (
    <Card className="pl-3 pr-1">
      <ListRow
        title={title}
        subtitle={description}
        leading={<IconTile icon={icon} tone={tone} />}
        actions={<View className="-ml-3 flex-row items-center">{children}</View>}
      />
    </Card>
  );
}

/** Saves each change as it is made. */
export function DashboardEditorScreen() {
  const { cardKeys, saveCardKeys } = useCardKeys();
  const hiddenKeys = ALL_CARD_KEYS.filter((key) => !cardKeys.includes(key));

  const renderShownCard = (cardKey: DashboardCardKey, dragHandle: ReactNode) => (
    <CardOption cardKey={cardKey}>
      <IconButton
        icon="remove-circle-outline"
        color="danger"
        label={`Remove ${getCardTitle(cardKey)}`}
        onPress={() => void saveCardKeys(cardKeys.filter((key) => key !== cardKey))}
      />
      {dragHandle}
    </CardOption>
  );

  const hiddenCards = (
    <>
      <SectionHeader title="More cards" />
      {hiddenKeys.map((cardKey) => (
        <CardOption key={cardKey} cardKey={cardKey}>
          <IconButton
            icon="add-circle"
            color="info"
            label={`Add ${getCardTitle(cardKey)}`}
            onPress={() => void saveCardKeys([...cardKeys, cardKey])}
          />
        </CardOption>
      ))}
    </>
  );

  return (
    <DetailLayout title="Edit Home" action={<TextButton label="Done" onPress={navigateBack} />}>
      <ReorderableList
        items={cardKeys}
        getKey={(cardKey) => cardKey}
        getLabel={getCardTitle}
        renderItem={renderShownCard}
        onReorder={saveCardKeys}
        header={
          <Text color="secondary">
            Choose your cards and drag them into order. Your colleagues keep their own.
          </Text>
        }
        footer={hiddenKeys.length > 0 ? hiddenCards : undefined}
      />
    </DetailLayout>
  );
}
