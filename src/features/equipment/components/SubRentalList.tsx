import { router } from 'expo-router';
import { View } from 'react-native';
import { UnsyncedIcon } from '@/components/records/UnsyncedBadge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { calculateTotalMarginCents } from '@/domain/sub-rental-margin';
import { useFormatter } from '@/hooks/useFormatter';
import { useEventChildren, useRecord } from '@/hooks/useRecords';
import type { SubRentalRecord } from '@/services/api/generated';
import { sortByKey } from '@/utils/collections';
import { normaliseText } from '@/utils/search';
import { formatNumber, joinDetails } from '@/utils/text';
import { SUB_RENTAL_STYLE } from '../constants/equipment-styles';
import { PricingFigures } from './PricingFigures';

function SubRentalCard({ subRental }: { subRental: SubRentalRecord }) {
  const { id, itemId, description, quantity, supplier } = subRental;
  const item = useRecord('equipmentItem', itemId);
  return (
    <Card className="px-4 pb-3">
      <ListRow
        title={`${formatNumber(quantity)} × ${description}`}
        subtitle={joinDetails([supplier, item && `In place of your ${item.name}`])}
        leading={<IconTile {...SUB_RENTAL_STYLE} />}
        trailing={
          <>
            <UnsyncedIcon recordId={id} />
            <Icon name="chevron-forward" size={18} />
          </>
        }
        onPress={() => router.push(`/sub-rentals/${id}/edit`)}
      />
      <PricingFigures pricing={subRental} />
    </Card>
  );
}

export function SubRentalList({ eventId }: { eventId: string }) {
  const { formatAmount } = useFormatter();
  const subRentals = sortByKey(
    useEventChildren('subRental', eventId),
    ({ id, description }) => `${normaliseText(description)} ${id}`,
  );
  const totalMarginCents = calculateTotalMarginCents(subRentals);

  if (subRentals.length === 0) {
    return (
      <Card>
        <Text color="secondary">Renting something in? Add it to keep an eye on your margin.</Text>
      </Card>
    );
  }
  return (
    <>
      {subRentals.map((subRental) => (
        <SubRentalCard key={subRental.id} subRental={subRental} />
      ))}
      {subRentals.length > 1 && (
        <View accessible className="flex-row flex-wrap justify-between gap-3 px-4">
          <Text weight="medium" color="secondary">
            Total margin
          </Text>
          <Text weight="bold" color={totalMarginCents < 0 ? 'danger' : 'foreground'}>
            {formatAmount(totalMarginCents)}
          </Text>
        </View>
      )}
    </>
  );
}
