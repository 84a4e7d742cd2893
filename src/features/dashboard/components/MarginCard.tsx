import { useState } from 'react';
import { View } from 'react-native';
import { AmountText } from '@/components/records/AmountText';
import { MarginRow } from '@/components/records/MarginRow';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useWorkspace';
import { getMonth } from '@/utils/dates';
import { formatCount } from '@/utils/text';
import { selectMarginsFromMonth } from '../utils/card-selectors';
import { CardSection, EmptyRow, PREVIEW_ROW_COUNT, type CardProps } from './CardSection';

const ADDED_ROW_COUNT = 10;

export function MarginCard({ title, today }: CardProps) {
  const { margins, totalCents, lossCount } = useAppSelector((state) =>
    selectMarginsFromMonth(state, getMonth(today)),
  );
  const [rowCount, setRowCount] = useState(PREVIEW_ROW_COUNT);
  return (
    <CardSection title={title} linkLabel="Details" href="/finance">
      <ListCard>
        {margins.length === 0 ? (
          <EmptyRow
            icon="swap-horizontal"
            title="No sub-rentals coming up"
            subtitle="Add one in an event's Equipment tab."
          />
        ) : (
          <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-3">
            <View>
              <Text variant="caption" color="secondary">
                This month and later
              </Text>
              <AmountText cents={totalCents} variant="title" />
            </View>
            {lossCount > 0 && (
              <Badge tone="danger" label={`${formatCount(lossCount, 'event')} at a loss`} />
            )}
          </View>
        )}
        {margins.slice(0, rowCount).map((margin) => (
          <MarginRow key={margin.event.id} margin={margin} />
        ))}
        {margins.length > rowCount && (
          <Button
            variant="plain"
            label="Show more"
            onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
          />
        )}
      </ListCard>
    </CardSection>
  );
}
